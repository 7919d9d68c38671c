import {createTransport} from 'nodemailer';
import {BackgroundJob} from '../background-job';
import type {ServerContext} from '../context';
import {
  deleteOutboxEntry,
  findDueOutboxEntry,
  type OutboxEntry,
  postponeOutboxEntry,
} from '../repositories/outbox-repository';
import {findAccountById} from '../repositories/user-repository';
import {issueResetCode} from '../services/password-reset-service';
import {MINUTE_MS, SECOND_MS} from '../time';
import {MAIL_TEMPLATES} from './mail-templates';

/** nodemailer's error. `response` can quote an address, so it is never logged. */
interface SmtpError {
  command?: string;
  responseCode?: number;
  response?: string;
}

const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

async function sendMail(
  context: ServerContext,
  {userId, kind}: OutboxEntry,
): Promise<void> {
  const {database, settings} = context;
  const account = findAccountById(database, userId);
  if (!account) {
    return;
  }
  const templates = MAIL_TEMPLATES[account.user.language];
  const {subject, paragraphs} =
    kind === 'password_reset'
      ? templates.createResetMail(await issueResetCode(context, userId))
      : templates[kind];
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: settings.MAIL_FROM,
    to: {name: '', address: account.email},
    subject,
    text: `${paragraphs.join('\n\n')}\n`,
    headers: {'Auto-Submitted': 'auto-generated'},
  });
}

/**
 * Only the status codes 5.1.1 to 5.1.3 blame the address. Another 5xx reply, such
 * as a denied relay, can end when the operator corrects `SMTP_URL`.
 */
function isRecipientRejected({command, response = ''}: SmtpError): boolean {
  return command === 'RCPT TO' && /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);
}

/** Returns false if the entry must be retried. */
async function attemptDelivery(
  context: ServerContext,
  entry: OutboxEntry,
): Promise<boolean> {
  const {kind, attemptCount, expiresAtMs} = entry;
  if (expiresAtMs <= context.getNowMs()) {
    context.logger.error({kind, attemptCount}, 'Mail expired undelivered');
    return true;
  }
  try {
    await sendMail(context, entry);
    return true;
  } catch (error) {
    const {command, responseCode} = error as SmtpError;
    const isPermanent = isRecipientRejected(error as SmtpError);
    context.logger.warn(
      {err: error, command, responseCode, kind, attemptCount, isPermanent},
      'Mail delivery failed',
    );
    return isPermanent;
  }
}

async function deliverDueMail(
  context: ServerContext,
  signal: AbortSignal,
): Promise<void> {
  const {database, writeQueue} = context;
  while (!signal.aborted) {
    const entry = findDueOutboxEntry(database, context.getNowMs());
    if (!entry) {
      return;
    }
    const isFinished = await attemptDelivery(context, entry);
    const retryDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** entry.attemptCount,
      MAX_RETRY_DELAY_MS,
    );
    await writeQueue.commit(() =>
      isFinished
        ? deleteOutboxEntry(database, entry.id)
        : postponeOutboxEntry(
            database,
            entry.id,
            context.getNowMs() + retryDelayMs,
          ),
    );
  }
}

/** Delivers the outbox at least once. */
export function createMailJob(context: ServerContext): BackgroundJob {
  return new BackgroundJob({
    name: 'mail',
    intervalMs: SECOND_MS,
    logger: context.logger,
    executeTask: signal => deliverDueMail(context, signal),
  });
}
