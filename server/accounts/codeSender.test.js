import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailbox } from '../testing/mailbox.js';
import { createCodeSender, needsTls } from './codeSender.js';

// This reaches the test's own mailbox, by a name that isn't a loopback address.
const ELSEWHERE = '0.0.0.0';

async function mailerAt(t, host, { query = '', ...options } = {}) {
  const mailbox = await startMailbox(options);
  t.after(mailbox.close);
  const smtpUrl = mailbox.url.replace('127.0.0.1', host) + query;
  const send = createCodeSender({ smtpUrl, mailFrom: 'app@example.com' });
  return { mailbox, send: () => send('sam@example.com', '123456') };
}

test('a password is never sent to a server that offers no STARTTLS', async (t) => {
  for (const query of ['', '?ignoreTLS=true', '?opportunisticTLS=true', '?requireTLS=false']) {
    const { mailbox, send } = await mailerAt(t, `app:secret@${ELSEWHERE}`, { query });
    await assert.rejects(
      send(),
      ({ code, cause }) => code === 'code_not_sent' && /STARTTLS/.test(cause),
    );
    assert.deepEqual([mailbox.logins, mailbox.messages], [[], []]);
  }
});

test('a password is sent once STARTTLS has encrypted the connection', async (t) => {
  const selfSigned = { startTls: true, query: '?tls.rejectUnauthorized=false' };
  const { mailbox, send } = await mailerAt(t, `app:secret@${ELSEWHERE}`, selfSigned);
  await send();
  assert.deepEqual(mailbox.logins, [{ password: 'secret', secure: true }]);
});

test('a server on loopback, or one that takes no password, needs no STARTTLS', async (t) => {
  for (const host of ['app:secret@127.0.0.1', ELSEWHERE]) {
    const { mailbox, send } = await mailerAt(t, host);
    await send();
    assert.equal(mailbox.codeFor('sam@example.com'), '123456');
  }
});

test('only a real loopback name or address counts as one', () => {
  const local = ['localhost', 'LOCALHOST', '127.0.0.1', '127.8.9.10', '[::1]'];
  const remote = ['127.0.0.1.example.com', 'localhost.example.com', '10.0.0.1', '[2001:db8::1]'];
  const needing = [...local, ...remote].filter((host) => needsTls(`smtp://app:secret@${host}:587`));
  assert.deepEqual(needing, remote);
});
