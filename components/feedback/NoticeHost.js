import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSharedState } from '../hooks/useSharedState';
import NoticeStack from './NoticeStack';
import { screensShowingNotices } from './ScreenNotices';

const CLEAR_OF_TABS = 70;

/** Shows the notices when no Screen does, as when the one in view is still loading. */
export default function NoticeHost() {
  const { bottom } = useSafeAreaInsets();
  const shownByScreen = useSharedState(screensShowingNotices) > 0;
  return shownByScreen ? null : <NoticeStack style={{ bottom: bottom + CLEAR_OF_TABS }} />;
}
