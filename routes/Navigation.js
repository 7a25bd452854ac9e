import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { dismissNotice, screenChanged } from '../components/feedback/notices';
import { onResume } from '../components/hooks/useRefresh';
import { prefetchFirstRecipes } from '../components/recipe/useRecipePages';
import { useResumedLinking } from '../components/supermarket/useLinking';
import SignIn from '../screens/SignIn';
import { syncAccount } from '../store/account';
import { selectCookingToResume } from '../store/cooking';
import { selectSession } from '../store/session';
import { navigationTheme } from '../styles/theme';
import RootStack from './RootStack';

const overHome = (route) => ({ index: 1, routes: [{ name: 'Tabs' }, route] });

// Screens have no addresses of their own. Linking is on only for the browser's Back button.
const LINKING = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const DOCUMENT_TITLE = { formatter: () => 'Recipe Grocery' };

/** Home, under Supermarket Setup after a sign-in, or under the cooking that a restart cut short. */
function openingScreens(state) {
  if (selectSession(state).offerSetup) return overHome({ name: 'SupermarketSetup' });
  const cooking = selectCookingToResume(state);
  if (!cooking) return undefined;
  const params = { recipeId: cooking.recipe.id, servings: cooking.servings };
  return overHome({ name: 'CookMode', params });
}

function SignedIn() {
  const store = useStore();
  const [initialState] = useState(() => openingScreens(store.getState()));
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
      initialState={initialState}
    >
      <RootStack />
    </NavigationContainer>
  );
}

/** Holds the screens back a tick, so that Home's first request leaves and travels while they load. */
function RecipesFirst({ children }) {
  const dispatch = useDispatch();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    dispatch(prefetchFirstRecipes());
    const timer = setTimeout(() => setAsked(true));
    return () => clearTimeout(timer);
  }, [dispatch]);
  return asked && children;
}

export default function Navigation() {
  const { status } = useSelector(selectSession);
  if (status === 'starting') return null;
  if (status !== 'signedIn') return <SignIn />;
  return (
    <RecipesFirst>
      <SignedIn />
    </RecipesFirst>
  );
}
