import { runScript } from './lib/runScript.js';
import { progress, runTool } from './lib/run.js';

await runScript(async () => {
  progress('Starting the API, open to this network…');
  const { serve } = await import('../server/commands/serve.js');
  const { phoneAddress } = await import('./lib/phoneAddress.js');
  const host = process.env.HOST || '0.0.0.0';
  const { port, stop } = await serve({
    forTrying: true,
    forExpoGo: true,
    env: { ...process.env, HOST: host },
  });

  try {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL || (await phoneAddress({ host, port }));
    console.log(`The app will call the API at ${apiUrl}`);

    progress("Starting Expo's development server. Scan its code with a phone on this network…");
    const env = { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl };
    await runTool('expo', ['start', ...process.argv.slice(2)], { env });
  } finally {
    await stop();
  }
});
