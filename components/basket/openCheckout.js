import { openBrowserAsync } from 'expo-web-browser';
import { notify } from '../feedback/notices';

/** Opens the supermarket's checkout. Closing it confirms nothing: only the order's status does. */
export const openCheckout = (url) =>
  openBrowserAsync(url).catch(() =>
    notify("The checkout didn't open. Tap Resume checkout.", { tone: 'error' }),
  );
