import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {DAY_MS, HOUR_MS} from '../../server/time';
import {startTestServer} from '../support/test-server';
import {
  ApiClient,
  SCIENTIST_REQUEST_BODY,
  signUpUser,
  TEST_PASSWORD,
} from './api-client';

let nowMs = Date.UTC(2026, 0, 15);
let server;
let admin;

async function decideRequest(
  user,
  action,
  requestBody = SCIENTIST_REQUEST_BODY,
) {
  const {body} = await user.sendRequest(
    'POST',
    '/scientist-requests',
    requestBody,
  );
  return admin.sendRequest('POST', `/admin/requests/${body.id}/${action}`);
}

function requestReset({email}) {
  return new ApiClient(server).sendRequest('POST', '/auth/reset', {email});
}

async function deliverMails({email}) {
  await server.app.mailJob.run();
  return server.inbox.mails.filter(mail => mail.to.includes(email));
}

beforeAll(async () => {
  server = await startTestServer({getNowMs: () => nowMs});
  admin = await signUpUser(server);
  server.setRole(admin.email, 'admin');
});

afterAll(() => server.stop());

test.each([
  ['en', [/reset code/, /declined/, /approved/]],
  ['fr', [/réinitialisation/, /refusée/, /approuvée/]],
  ['es', [/contraseña/, /rechazada/, /aprobada/]],
  ['ty', [/reset code/, /declined/, /approved/]],
])(
  'writes to a user whose language is %s',
  async (language, expectedSubjects) => {
    const user = await signUpUser(server, {language});
    await requestReset(user);
    await decideRequest(user, 'reject');
    await decideRequest(user, 'approve');

    expect((await deliverMails(user)).map(mail => mail.subject)).toEqual(
      expectedSubjects.map(pattern => expect.stringMatching(pattern)),
    );
  },
);

test('sends once, after an SMTP outage and a restart, with a code that is still valid', async () => {
  const user = await signUpUser(server);
  server.inbox.setAvailable(false);
  expect((await requestReset(user)).status).toBe(204);
  expect((await requestReset(user)).status).toBe(204);
  expect((await decideRequest(user, 'approve')).status).toBe(200);
  expect(await deliverMails(user)).toEqual([]);

  await server.restart();
  server.inbox.setAvailable(true);
  nowMs += HOUR_MS;
  const mails = await deliverMails(user);

  expect(mails).toHaveLength(2);
  const [code] = mails[0].text.match(/\d{8}/);
  const body = {email: user.email, code, password: TEST_PASSWORD};
  expect(
    (await user.sendRequest('POST', '/auth/reset/confirm', body)).status,
  ).toBe(204);
  expect(server.queryDatabase('SELECT * FROM mail_outbox')).toEqual([]);
});

test('drops a reset mail that could not be sent within a day', async () => {
  const user = await signUpUser(server);
  server.inbox.setAvailable(false);
  await requestReset(user);
  await deliverMails(user);
  nowMs += DAY_MS;
  server.inbox.setAvailable(true);

  expect(await deliverMails(user)).toEqual([]);
  expect(server.logLines.join('')).toContain('Mail expired undelivered');
});

test("a user's text reaches no header, recipient or body", async () => {
  const injectedText = 'x\r\nBcc: other@example.org\r\n\r\n<b>Injected</b>';
  const user = await signUpUser(server);
  await decideRequest(user, 'reject', {
    institution: injectedText,
    justification: injectedText,
  });

  const mails = await deliverMails(user);
  expect(mails.map(mail => mail.to)).toEqual([user.email]);
  expect(JSON.stringify(mails)).not.toContain('Injected');
  expect(
    (await requestReset({email: `${user.email}\r\nBcc: other@example.org`}))
      .status,
  ).toBe(422);
  expect(
    (await requestReset({email: `${user.email},other@example.org`})).status,
  ).toBe(422);
});

test.each([
  ['RCPT TO', '5.1.1 Unknown user', 0],
  ['RCPT TO', '5.7.1 Relay access denied', 1],
  ['MAIL FROM', '5.1.1 Unknown sender', 1],
])(
  'when %s gets "550 %s", keeps %i mail queued and logs the cause but no address',
  async (command, reply, expectedCount) => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      [command === 'RCPT TO' ? 'onRcptTo' : 'onMailFrom']: (
        {address},
        _session,
        callback,
      ) => callback(new Error(`${reply} <${address}>`)),
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await server.restart({
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    });
    const user = await signUpUser(server);

    await requestReset(user);
    await server.app.mailJob.run();
    await server.restart();
    await new Promise(resolve => smtpServer.close(resolve));

    expect(
      server.queryDatabase(
        'SELECT * FROM mail_outbox WHERE user_id = ?',
        user.userId,
      ),
    ).toHaveLength(expectedCount);
    expect(server.logLines.join('')).toContain(
      `"command":"${command}","responseCode":550`,
    );
    expect(server.logLines.join('')).not.toContain(user.email);
  },
);
