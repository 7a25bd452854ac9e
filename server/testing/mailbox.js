import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. Pass `url` to startTestServer as `smtpUrl`. It takes any password
 * and notes it in `logins`, and refuses mail while `refusing` is set.
 */
export async function startMailbox({ startTls = false } = {}) {
  const messages = [];
  const logins = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: startTls ? [] : ['STARTTLS'],
    logger: false,
    disableReverseLookup: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure });
      done(null, { user: username });
    },
    onMailFrom: (_from, _session, done) => done(mailbox.refusing && new Error('Try again later')),
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailbox = {
    refusing: false,
    logins,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    /** The code in the latest message to that address. */
    codeFor: (email) =>
      /code is (\d+)/.exec(messages.findLast(({ to }) => to.includes(email)).raw)[1],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
