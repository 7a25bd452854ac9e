import { useEffect } from 'react';
import { sendNotedSignOuts } from '../../api/signOuts';
import { onResume } from '../hooks/useRefresh';

// A server that was away comes back without any sign of it on the device.
const RETRY_MS = 30000;

/** While mounted, keeps trying to tell the server of sign-outs that didn't reach it. */
export function useNotedSignOuts() {
  useEffect(() => {
    sendNotedSignOuts();
    const timer = setInterval(sendNotedSignOuts, RETRY_MS);
    const stopWatching = onResume(sendNotedSignOuts);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
}
