import { NavigationContext } from '@react-navigation/native';
import { useContext, useLayoutEffect, useSyncExternalStore } from 'react';
import { createSharedState } from '../hooks/useSharedState';
import NoticeStack from './NoticeStack';

/** How many screens are showing the notices: one, or none while the screen in view has no frame. */
export const screensShowingNotices = createSharedState(0);

const count = (by) => screensShowingNotices.set(screensShowingNotices.get() + by);

// `useIsFocused` throws outside a navigator, which is where Sign in is.
function useInView() {
  const navigation = useContext(NavigationContext);
  function subscribe(listener) {
    const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
    return () => stops.forEach((stop) => stop?.());
  }
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Shows the notices while its screen is in view. */
export default function ScreenNotices() {
  const inView = useInView();
  useLayoutEffect(() => {
    if (!inView) return undefined;
    count(1);
    return () => count(-1);
  }, [inView]);

  return inView ? <NoticeStack /> : null;
}
