import { createRequire } from 'node:module';
import { StartupError } from '../../server/errors.js';

// Expo's QR code gets its address from this library too. It can only be required, not imported.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

const EVERY_INTERFACE = ['0.0.0.0', '::'];

/** The address that a phone calls for an API that listens on `host` and `port`. */
export async function phoneAddress({ host, port }, findNetwork = lanNetwork) {
  if (!EVERY_INTERFACE.includes(host)) {
    return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
  }
  const network = await findNetwork().catch(() => null);
  if (!network || network.internal) {
    throw new StartupError(
      'This computer is on no network that a phone could join. Connect it, or set EXPO_PUBLIC_API_URL.',
    );
  }
  return `http://${network.address}:${port}`;
}
