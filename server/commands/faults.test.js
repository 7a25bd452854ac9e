// The real command, in processes of its own.
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { addDays } from '../../core/calendar.js';
import { bodyOf, createClient } from '../testing/client.js';
import { PASSWORD } from '../testing/fixtures.js';
import { installation } from '../testing/installation.js';
import { wholeJourney } from '../testing/journey.js';
import { startMailbox } from '../testing/mailbox.js';
import { linkRetailer } from '../testing/shopper.js';
import { buildWeek, findProduct, NEXT_WEEK, planMeal } from '../testing/week.js';

test('no acknowledged write is lost to kill -9', async (t) => {
  const { run } = await installation(t);
  let server = run([]);
  const url = await server.ready();
  const account = { email: 'ada@example.com', password: PASSWORD };
  const { accessToken } = bodyOf(await createClient(url).post('/auth/signup', account));
  let ada = createClient(url, accessToken);
  await linkRetailer(ada, 'tumblewick');
  const [recipe] = bodyOf(await ada.get('/recipes')).items;
  const basketPath = `/baskets/${(await buildWeek(ada)).id}`;
  const { productId } = await findProduct(ada, 'milk');

  const acknowledged = { entryIds: [], packs: 0 };
  let days = 0;
  async function plan() {
    const { id } = await planMeal(ada, recipe, { date: addDays(NEXT_WEEK, ++days) });
    acknowledged.entryIds.push(id);
  }
  async function addPack() {
    bodyOf(await ada.post(`${basketPath}/lines`, { productId, qty: 1 }));
    acknowledged.packs += 1;
  }

  for (const killAfter of [1, 15, 40]) {
    // The kill follows a reply at once, while the other writers are in mid-request.
    let replies = 0;
    async function keepWriting(write) {
      for (;;) {
        await write();
        if (++replies === killAfter) server.stop('SIGKILL');
      }
    }
    await Promise.all(
      [plan, plan, addPack, addPack].map((write) =>
        assert.rejects(keepWriting(write), /fetch failed|terminated/),
      ),
    );
    await server.ended;

    server = run([]);
    ada = createClient(await server.ready(), accessToken);
    const entryIds = bodyOf(await ada.get('/plan-entries')).items.map(({ id }) => id);
    for (const id of acknowledged.entryIds) assert.ok(entryIds.includes(id), `${id} is lost`);
    // Each of the two writers may have had a pack stored whose reply never came.
    const packs = bodyOf(await ada.get(basketPath)).lines[0]?.qty ?? 0;
    assert.ok([0, 1, 2].includes(packs - acknowledged.packs), `${packs} of ${acknowledged.packs}`);
    acknowledged.packs = packs;
  }
});

test('two servers on one database take turns through a whole journey', async (t) => {
  const { dir, run } = await installation(t);
  const mailbox = await startMailbox();
  t.after(mailbox.close);
  const servers = [];
  const urls = [];
  for (const command of ['start', 'serve']) {
    servers.push(run([command], { SMTP_URL: mailbox.url, LOG_LEVEL: 'info' }));
    urls.push(await servers.at(-1).ready());
  }

  const secrets = await wholeJourney(urls, mailbox);
  const endings = [];
  for (const server of servers) endings.push(await server.stop());

  await t.test('and shut down cleanly', async () => {
    for (const { exitCode } of endings) assert.equal(exitCode, 0);
    // SQLite removes its log once the last connection has closed properly.
    assert.doesNotMatch((await readdir(dir)).join(), /-wal/);
  });

  await t.test('and log each request, but no token, password or code', () => {
    for (const { output } of endings) {
      assert.match(output, /"route":"\/baskets\/:id\/submit"/);
      // Times and process ids are left out, since they can hold any six digits.
      const log = output.replace(/"(time|pid|responseTime)":[\d.]+/g, '');
      for (const secret of secrets) assert.ok(!log.includes(secret), `${secret} is in the log`);
    }
  });
});
