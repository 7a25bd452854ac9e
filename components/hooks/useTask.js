import { useRef, useState } from 'react';

/**
 * Runs an async `task` one at a time, so a double tap does it once. `run` never rejects: the
 * last failure is in `error` until the next run or `reset`.
 */
export function useTask(task) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await task(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      running.current = false;
    }
  }

  const reset = () => setState(({ busy }) => ({ busy, error: null }));
  return { ...state, run, reset };
}
