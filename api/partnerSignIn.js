import { createURL, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const returnAddress = () => createURL('linked');

/**
 * Shows a partner's sign-in page, whose address `start(redirectUri)` resolves to. Resolves to
 * the address that the partner sent the user back to, or null if they closed the page.
 */
export async function openPartnerSignIn(start) {
  const redirectUri = returnAddress();
  const result = await openAuthSessionAsync(await start(redirectUri), redirectUri);
  return result.url ?? null;
}

/**
 * The address that a partner sent the user back to, if that is what started the app. React Native's
 * `getInitialURL` misses it when Android restores the closed app first and delivers the link after.
 */
export function launchingReturnLink() {
  const url = getLinkingURL();
  return url?.startsWith(returnAddress()) ? url : null;
}
