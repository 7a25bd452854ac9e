import { fork } from 'node:child_process';
import { once } from 'node:events';
import { ApiError } from '../errors.js';

const TIME_LIMIT_MS = 60_000;

async function prepareInProcess(file) {
  const child = fork(new URL('./pictureProcess.js', import.meta.url), [file], {
    execArgv: [],
    serialization: 'advanced',
    timeout: TIME_LIMIT_MS,
  });
  let outcome = {};
  child.once('message', (message) => (outcome = message));
  const [exitCode, signal] = await once(child, 'close');
  if (outcome.picture) return outcome.picture;
  if (outcome.refusal) throw new ApiError(...outcome.refusal);
  throw new Error(`The process that reads pictures ended with ${signal ?? exitCode}`);
}

let lastInLine = Promise.resolve();

/**
 * `preparePicture` for one file at a time, each in a process of its own. In the server's process,
 * every thread that decoded a large picture would keep that memory for good.
 */
export function prepareApart(file) {
  const prepared = lastInLine.then(() => prepareInProcess(file));
  lastInLine = prepared.catch(() => {});
  return prepared;
}
