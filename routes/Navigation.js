import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { dismissNotice, screenChanged } from '../components/feedback/notices';
import { onResume } from '../components/hooks/useRefresh';
import { useResumedLinking } from '../components/supermarket/useLinking';
import SignIn from '../screens/SignIn';
import { syncAccount } from '../store/account';
import { selectSession } from '../store/session';
import { navigationTheme } from '../styles/theme';
import RootStack from './RootStack';

const SETUP_OVER_HOME = { index: 1, routes: [{ name: 'Tabs' }, { name: 'SupermarketSetup' }] };

// Screens have no addresses of their own. Linking is on only for the browser's Back button.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const DOCUMENT_TITLE = { formatter: () => 'Recipe Grocery' };

function SignedIn({ offerSetup }) {
  const dispatch = useDispatch();
  const navigation = useNavigationContainerRef();
  const screenKey = useRef(null);
  useResumedLinking();

  function noteScreen() {
    const { key } = navigation.getCurrentRoute();
    if (screenKey.current && key !== screenKey.current) screenChanged();
    screenKey.current = key;
  }

  useEffect(() => {
    const sync = () => dispatch(syncAccount());
    sync();
    const stopSyncing = onResume(sync);
    return () => {
      stopSyncing();
      dismissNotice();
    };
  }, [dispatch]);

  return (
    <NavigationContainer
      ref={navigation}
      onReady={noteScreen}
      onStateChange={noteScreen}
      theme={navigationTheme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      initialState={offerSetup ? SETUP_OVER_HOME : undefined}
    >
      <RootStack />
    </NavigationContainer>
  );
}

export default function Navigation() {
  const { status, offerSetup } = useSelector(selectSession);
  if (status === 'starting') return null;
  return status === 'signedIn' ? <SignedIn offerSetup={offerSetup} /> : <SignIn />;
}
