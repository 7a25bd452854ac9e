import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

const WINDOW_NAME = 'partner-sign-in';

const BLOCKED = {
  code: 'popup_blocked',
  message: 'Your browser blocked the sign-in window. Allow pop-ups for this site, then retry.',
};

// In the pop-up that the partner has sent back here, this hands the result to the app's window.
maybeCompleteAuthSession();

export async function openPartnerSignIn(start) {
  // Browsers allow a pop-up only during the tap, so it opens blank and is then sent on by name.
  const popup = window.open('', WINDOW_NAME, 'width=500,height=650');
  if (!popup) throw BLOCKED;
  try {
    const redirectUri = `${window.location.origin}/?linked=1`;
    const signInUrl = await start(redirectUri);
    if (popup.closed) return null;
    const result = await openAuthSessionAsync(signInUrl, redirectUri, { windowName: WINDOW_NAME });
    return result.url ?? null;
  } finally {
    popup.close();
  }
}

/** The pop-up is the only window that a partner sends back. */
export const launchingReturnLink = () => null;
