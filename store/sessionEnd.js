import { setAlarms } from '../api/alarms';
import { ACCOUNT_DELETED } from '../core/accountDeleted.js';
import { heldOver, writeCache } from './deviceCache';
import { formsRecovered, selectUnsavedForms, unsavedFormsSlice } from './unsavedForms';

const nameFor = (userId) => `unsavedForms.${userId}`;

async function recoverForms(store, userId) {
  const name = nameFor(userId);
  const { [name]: forms } = await heldOver.read([name], userId);
  if (!forms || store.getState().session.userId !== userId) return;
  store.dispatch(formsRecovered(forms));
  await writeCache(unsavedFormsSlice.name, userId, selectUnsavedForms(store.getState()));
  await heldOver.remove(name);
}

async function follow(store, before, { session }) {
  const { status, userId } = before.session;
  if (session.status === 'signedIn') return recoverForms(store, session.userId);
  if (status !== 'signedIn') return;
  const forGood = !session.endReason || session.endReason === ACCOUNT_DELETED;
  if (forGood) return Promise.all([heldOver.clear(), setAlarms([])]);

  const forms = selectUnsavedForms(before);
  if (Object.keys(forms).length > 0) await heldOver.write(nameFor(userId), userId, forms);
}

/**
 * When the server ends a session, unsaved forms wait on the device for that user's next sign-in,
 * and timers still ring. Signing out, or deleting the account, removes both. Returns the function
 * that stops it.
 */
export function followSessionEnds(store) {
  let last = store.getState();
  return store.subscribe(() => {
    const before = last;
    last = store.getState();
    // A full or broken device must not get in the way of signing in or out.
    if (last.session.status !== before.session.status) follow(store, before, last).catch(() => {});
  });
}
