import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({smtpUrl, mailFrom}) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    /** @param {{subject: string, text: string, html: string}} message */
    async send(address, message) {
      await transport.sendMail({from: mailFrom, to: {address}, ...message});
    },
  };
}

/** Whether the SMTP server permanently refused the recipient, so that another try cannot succeed. */
export function isRecipientRefused(error) {
  return error.command === 'RCPT TO' && error.responseCode >= 500;
}
