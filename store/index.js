import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { onTokensChange } from '../api/tokens';
import { forgetUser, restoreSession } from './account';
import { syncWeek } from './basket/actions';
import { followDays } from './basket/followDays';
import { selectOrders, selectWeekStart } from './basket/selectors';
import { keepRecipesOffline, selectKeptSummaries } from './offlineRecipes';
import { persist } from './persistence';
import { planEdits } from './plan';
import { serverApi } from './serverApi';
import { roleChanged, sessionSlice, signedIn } from './session';
import { USER_SLICES } from './userSlices';

const userSlices = USER_SLICES.map(({ slice }) => slice);
const combined = combineSlices(sessionSlice, serverApi, ...userSlices);

const userState = (valueOf) =>
  Object.fromEntries(userSlices.map((slice) => [slice.name, valueOf(slice)]));

function rootReducer(state, action) {
  const next = combined(state, action);
  if (signedIn.match(action)) {
    const { stored } = action.payload;
    return {
      ...next,
      ...userState((slice) => ({ ...slice.getInitialState(), ...stored?.[slice.name] })),
    };
  }
  // Held empty while signed out, so that a late reply or roll-back has nowhere to land.
  if (next.session.status === 'signedOut') {
    return { ...next, ...userState((slice) => slice.getInitialState()) };
  }
  return next;
}

export function createStore() {
  const reactions = createListenerMiddleware();
  reactions.startListening({
    predicate: (_action, now, before) =>
      now.session.status === 'signedIn' && selectKeptSummaries(now) !== selectKeptSummaries(before),
    effect: (_action, { dispatch }) => dispatch(keepRecipesOffline()),
  });
  // Whether a removed meal was eaten, and so what is left of an order, is the server's to say.
  reactions.startListening({
    actionCreator: planEdits.saved,
    effect(_action, { dispatch, getState }) {
      const state = getState();
      if (selectOrders(state).length > 0)
        dispatch(syncWeek(selectWeekStart(state))).catch(() => {});
    },
  });

  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      // These development checks walk every cached recipe on every tap.
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(reactions.middleware)
        .concat(serverApi.middleware),
  });
}

/** Ties a store to the device: its tokens and its cache. Returns the function that unties it. */
export function startStore(store) {
  const stopPersisting = persist(store);
  const stopFollowingDays = followDays(store);
  const stopFollowingTokens = onTokensChange((tokens) =>
    store.dispatch(tokens ? roleChanged(tokens.role) : forgetUser()),
  );
  store.dispatch(restoreSession());

  return () => {
    stopPersisting();
    stopFollowingDays();
    stopFollowingTokens();
  };
}
