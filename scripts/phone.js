import { networkInterfaces } from 'node:os';
import { runScript } from './lib/runScript.js';
import { progress, runTool } from './lib/run.js';

// On this port the app finds the API by itself, on the computer that serves its JavaScript.
const PORT_THE_APP_ASSUMES = 3000;

const networkAddress = () =>
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';

await runScript(async () => {
  progress('Starting the API, open to this network…');
  const { serve } = await import('../server/commands/serve.js');
  const { port, stop } = await serve({
    forTrying: true,
    forExpoGo: true,
    env: { ...process.env, HOST: process.env.HOST || '0.0.0.0' },
  });

  const env = { EXPO_NO_TELEMETRY: '1' };
  if (port !== PORT_THE_APP_ASSUMES && !process.env.EXPO_PUBLIC_API_URL) {
    env.EXPO_PUBLIC_API_URL = `http://${networkAddress()}:${port}`;
    console.log(`The app will call the API at ${env.EXPO_PUBLIC_API_URL}`);
  }

  progress("Starting Expo's development server. Scan its code with a phone on this network…");
  await runTool('expo', ['start', ...process.argv.slice(2)], { env }).finally(stop);
});
