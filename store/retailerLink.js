import { client } from '../api/client';
import { openPartnerSignIn } from '../api/partnerSignIn';
import { selectUser, syncMe, updateMe } from './me';

/** Links through the partner's own sign-in. Resolves to false if the user backs out of it. */
export const linkRetailer = (retailerId, postcode) => async (dispatch, getState) => {
  const returnedTo = await openPartnerSignIn(async (redirectUri) => {
    if (selectUser(getState())?.postcode !== postcode) await dispatch(updateMe({ postcode }));
    const { data } = await client.post('/retailer-links/start', { retailerId, redirectUri });
    return data.signInUrl;
  });
  const { code, state } = returnedTo ? Object.fromEntries(new URL(returnedTo).searchParams) : {};
  if (!code) return false;

  await client.post('/retailer-links', { retailerId, code, state });
  await dispatch(syncMe());
  return true;
};

export const unlinkRetailer = (retailerId) => async (dispatch) => {
  await client.delete(`/retailer-links/${encodeURIComponent(retailerId)}`);
  await dispatch(syncMe());
};
