import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

/**
 * Shows a partner's sign-in page, whose address `start(redirectUri)` resolves to. Resolves to
 * the address that the partner sent the user back to, or null if they closed the page.
 */
export async function openPartnerSignIn(start) {
  const redirectUri = createURL('linked');
  const result = await openAuthSessionAsync(await start(redirectUri), redirectUri);
  return result.url ?? null;
}
