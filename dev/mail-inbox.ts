import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface ReceivedMail {
  /** The envelope's recipients, separated by commas. */
  to: string;
  from: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export interface MailInbox {
  /** The value for `SMTP_URL`. */
  smtpUrl: string;
  /** Every delivery, oldest first. */
  mails: ReceivedMail[];
  /** Resolves with the oldest mail to `recipient` that no earlier call returned. */
  waitForMail(recipient: string, timeoutMs?: number): Promise<ReceivedMail>;
  /** While false, connections are refused with 421, as in an outage. */
  setAvailable(isAvailable: boolean): void;
  stop(): Promise<void>;
}

/** Starts an SMTP server on the loopback interface that keeps mail in memory. */
export async function startMailInbox(port = 0): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const returnedMails = new Set<ReceivedMail>();
  const events = new EventEmitter();
  let isAcceptingConnections = true;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(
        isAcceptingConnections
          ? null
          : Object.assign(new Error('Service unavailable'), {
              responseCode: 421,
            }),
      ),
    onData: (stream, {envelope}, callback) => {
      simpleParser(stream).then(({from, subject = '', text = ''}) => {
        mails.push({
          to: envelope.rcptTo.map(({address}) => address).join(','),
          from: from?.text ?? '',
          subject,
          text,
          receivedAt: new Date().toISOString(),
        });
        events.emit('mail');
        callback();
      }, callback);
    },
  });
  // A client that drops its connection raises an error event on the server.
  server.on('error', () => undefined);
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    async waitForMail(recipient, timeoutMs = 20_000) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        const mail = mails.find(
          candidate =>
            candidate.to === recipient && !returnedMails.has(candidate),
        );
        if (mail) {
          returnedMails.add(mail);
          return mail;
        }
        await once(events, 'mail', {signal}).catch(() => {
          throw new Error(
            `No mail to ${recipient} arrived within ${timeoutMs} ms`,
          );
        });
      }
    },
    setAvailable(isAvailable) {
      isAcceptingConnections = isAvailable;
    },
    stop: () => new Promise(resolve => server.close(() => resolve())),
  };
}
