import assert from 'node:assert/strict';

/** Checks that a reply is the given refusal, with a message that matches `message` if given. */
export function assertRefused(reply, status, code, message = /\w/) {
  assert.deepEqual({ status: reply.status, code: reply.body.code }, { status, code });
  assert.match(reply.body.message, message);
}

export const statusesOf = (replies) => replies.map(({ status }) => status).sort();
