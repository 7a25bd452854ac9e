import { client } from '../api/client';
import { isTemporary } from '../api/errors';
import { launchingReturnLink, openPartnerSignIn } from '../api/partnerSignIn';
import { readCache, writeCache } from './deviceCache';
import { selectLink, syncMe } from './me';

// Android may close the app while the partner's page is open, so the device notes what was begun.
const BEGUN = 'begunLink';
const noteBegun = (state, choice) =>
  writeCache(BEGUN, state.session.userId, choice).catch(() => {});

const finishLinking = (choice, returnedTo) => async (dispatch, getState) => {
  const { code, state } = returnedTo ? Object.fromEntries(new URL(returnedTo).searchParams) : {};
  if (!code) return false;

  const before = selectLink(getState());
  try {
    await client.post('/retailer-links', { ...choice, code, state });
  } catch (error) {
    // A code works once, so it is refused when sent again after a lost reply.
    if (!error.repeated) throw error;
    const { link } = await dispatch(syncMe());
    if (link?.retailerId !== choice.retailerId || link.linkedAt === before?.linkedAt) throw error;
    return true;
  }
  await dispatch(syncMe());
  return true;
};

/**
 * Links through the partner's own sign-in, and only then saves the postcode. Resolves to false if
 * the user backs out, which changes nothing.
 */
export const linkRetailer = (retailerId, postcode) => async (dispatch, getState) => {
  const choice = { retailerId, postcode };
  const returnedTo = await openPartnerSignIn(async (redirectUri) => {
    const { data } = await client.post('/retailer-links/start', { ...choice, redirectUri });
    await noteBegun(getState(), choice);
    return data.signInUrl;
  }).finally(() => noteBegun(getState(), null));
  return dispatch(finishLinking(choice, returnedTo));
};

/** Finishes a sign-in whose return link has had to start the app. Resolves to the link it made. */
export const resumeLinking = () => async (dispatch, getState) => {
  const returnedTo = launchingReturnLink();
  if (!returnedTo) return null;
  const { [BEGUN]: choice } = await readCache([BEGUN], getState().session.userId);
  if (!choice) return null;
  try {
    const linked = await dispatch(finishLinking(choice, returnedTo));
    noteBegun(getState(), null);
    return linked ? selectLink(getState()) : null;
  } catch (error) {
    if (!isTemporary(error)) noteBegun(getState(), null);
    throw error;
  }
};

export const unlinkRetailer = (retailerId) => async (dispatch) => {
  await client.delete(`/retailer-links/${encodeURIComponent(retailerId)}`);
  await dispatch(syncMe());
};
