import {type ReactElement, useEffect, useState} from 'react';
import type {Backend} from '../device-controls';
import {loadFakeApiState} from '../fake-api/persisted-state';
import type {ReceivedMail} from '../mail-inbox';
import {fetchPreviewJson, PREVIEW_ROUTES} from '../preview-routes';

const POLL_INTERVAL_MS = 1500;

async function loadMails(backend: Backend): Promise<ReceivedMail[]> {
  return backend === 'fake'
    ? ((await loadFakeApiState())?.mails ?? [])
    : fetchPreviewJson(PREVIEW_ROUTES.inbox);
}

export function Inbox({backend}: {backend: Backend}): ReactElement {
  // Null while the inbox is unreachable.
  const [mails, setMails] = useState<ReceivedMail[] | null>([]);

  useEffect(() => {
    const refreshMails = (): Promise<void> =>
      loadMails(backend).then(setMails, () => setMails(null));
    refreshMails();
    const timer = setInterval(refreshMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [backend]);

  return (
    <section>
      <h2>Inbox</h2>
      {mails === null && (
        <p role="alert">No answer. Is npm run dev still running?</p>
      )}
      {mails?.length === 0 && (
        <p className="hint">
          Reset codes and decisions on scientist requests arrive here.
        </p>
      )}
      {mails
        ?.map((mail, index) => (
          <details key={index} open={index === mails.length - 1}>
            <summary>
              {mail.subject}{' '}
              <span className="hint">
                to {mail.to}, {new Date(mail.receivedAt).toLocaleTimeString()}
              </span>
            </summary>
            <pre>{mail.text}</pre>
          </details>
        ))
        .reverse()}
    </section>
  );
}
