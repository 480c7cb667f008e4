import {setTimeout as sleep} from 'node:timers/promises';
import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 7000;
// A server that scans a mail before it acknowledges it can be silent for long.
const SOCKET_TIMEOUT_MS = 2 * 60_000;
// Above the time to connect and be greeted, and below the app's timeout for a request.
const INTERACTIVE_TIMEOUT_MS = 15_000;

/** The statuses of RFC 3463 and RFC 7505 that concern the recipient's mailbox or domain. */
const RECIPIENT_STATUS_PATTERN = /^5\d\d[ -]5\.(1\.([1-46]|10)|2\.1)\b/;
const UNKNOWN_USER_PATTERN = /^55[013][ -](?!5\.7\.)(?!.*(relay|sender|auth)).*(unknown|no such|not exist|not found)/i;

export function createMailer({smtpUrl, mailFrom}, {logger, interactiveTimeoutMs = INTERACTIVE_TIMEOUT_MS}) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  /** @param {{subject: string, text: string, html: string}} message */
  async function send(address, message) {
    try {
      await transport.sendMail({from: mailFrom, to: {address}, ...message});
    } catch (error) {
      logger[isRecipientRefused(error) ? 'warn' : 'error']({err: error}, 'mail was not sent');
      throw error;
    }
  }

  return {
    send,

    /** For a user who waits. It also resolves when the server is slow, since the mail will then probably arrive. */
    sendInteractively: (address, message) =>
      Promise.race([send(address, message), sleep(interactiveTimeoutMs, undefined, {ref: false})]),
  };
}

/**
 * Whether the recipient's address is at fault, so that another try cannot succeed. A server also refuses at RCPT when
 * it will not relay for this sender, which the operator can fix.
 */
export function isRecipientRefused({command, response = ''}) {
  return command === 'RCPT TO' && (RECIPIENT_STATUS_PATTERN.test(response) || UNKNOWN_USER_PATTERN.test(response));
}
