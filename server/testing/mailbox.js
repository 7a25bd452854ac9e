import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Pass `url` to startTestServer as `smtpUrl`. */
export async function startMailbox() {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messages,
    /** The code in the latest message to that address. */
    codeFor: (email) =>
      /code is (\d+)/.exec(messages.findLast(({ to }) => to.includes(email)).raw)[1],
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
