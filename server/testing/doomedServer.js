// A server process that dies by SIGKILL 'before' or 'after' a partner accepts an order.
// It is forked with a test server's config, and reports its address to the parent.
import { buildApp } from '../app.js';
import { openDatabase } from '../database/open.js';
import { switchesFor } from './switches.js';

const [configJson, moment] = process.argv.slice(2);
const config = JSON.parse(configJson);
const db = await openDatabase(config);
const app = await buildApp({ db, config });

for (const partnerId of app.partners.keys()) {
  switchesFor({ app, db }, partnerId).intercept('placeOrder', async (order, placeOrder) => {
    if (moment === 'after') await placeOrder(order);
    process.kill(process.pid, 'SIGKILL');
  });
}

process.on('disconnect', () => process.exit());
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
