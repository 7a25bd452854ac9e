import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { remembering } from './remember.js';

test('an answer is worked out once, null included, until the limit is passed', () => {
  const work = mock.fn((text) => (text === 'none' ? null : text.length));
  const lengthOf = remembering(work, 2);
  assert.deepEqual(['a', 'none', 'a', 'none'].map(lengthOf), [1, null, 1, null]);
  assert.equal(work.mock.callCount(), 2);
  assert.deepEqual(['abc', 'a'].map(lengthOf), [3, 1]);
  assert.equal(work.mock.callCount(), 4);
});
