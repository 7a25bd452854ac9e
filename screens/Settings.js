import { useDispatch, useSelector } from 'react-redux';
import EditorSection from '../components/editor/EditorSection';
import Banner from '../components/feedback/Banner';
import Loading from '../components/feedback/Loading';
import { useOnline } from '../components/hooks/useOnline';
import { useRefresh } from '../components/hooks/useRefresh';
import { useTask } from '../components/hooks/useTask';
import Screen from '../components/layout/Screen';
import AccountSection from '../components/settings/AccountSection';
import CookingSection from '../components/settings/CookingSection';
import ShoppingSection from '../components/settings/ShoppingSection';
import { selectUser, syncMe } from '../store/me';

export default function Settings() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const online = useOnline();
  const sync = useTask(() => dispatch(syncMe()));
  useRefresh(sync.run);

  return (
    <Screen scroll>
      {!online && (
        <Banner icon="cloud-off-outline" message="You're offline. Changes need a connection." />
      )}
      {online && sync.error && (
        <Banner
          tone="error"
          message={sync.error.message}
          action={{ label: 'Retry', onPress: sync.run }}
        />
      )}
      {!user && sync.busy && <Loading label="Loading your settings" />}
      {user && <ShoppingSection user={user} />}
      {user && <CookingSection user={user} />}
      <EditorSection />
      <AccountSection user={user} />
    </Screen>
  );
}
