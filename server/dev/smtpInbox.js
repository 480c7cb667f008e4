import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** An SMTP server on loopback that keeps what it receives in `mails`, as `{to, subject, text, html}`. */
export async function startSmtpInbox({onMail, port = 0} = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({subject, text, html}) => {
          const mail = {to: session.envelope.rcptTo[0].address, subject, text, html};
          mails.push(mail);
          onMail?.(mail);
        })
        .then(() => callback(), callback);
    },
  });
  // A client that is killed while it sends a mail causes this event, which would end the process without a listener.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
