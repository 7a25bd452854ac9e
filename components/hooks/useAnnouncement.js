import { useEffect } from 'react';
import { announce } from '../feedback/announce';

/** Has a phone's screen reader say `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
