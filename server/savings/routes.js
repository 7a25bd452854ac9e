import { openBasketOf } from '../../core/basket/week.js';
import { daysOfWeek } from '../../core/calendar.js';
import { weekSchema } from '../../core/validation/basket.js';
import {
  equivalentsQuerySchema,
  offersQuerySchema,
  savingSchema,
} from '../../core/validation/savings.js';
import { basketJson } from '../baskets/present.js';
import { readWeek } from '../baskets/readWeek.js';
import { findBasket, findWeekBaskets } from '../baskets/store.js';
import { idempotencyHeaders, idParams, wholeList } from '../http/schemas.js';
import { settleOrders } from '../orders/settle.js';
import { inDays, selectEntries, toEntry } from '../plans/entries.js';
import { assertWeekStart } from '../plans/weeks.js';
import { selectSummary } from '../recipes/rows.js';
import { equivalentsOf } from '../retailers/equivalents.js';
import { linkedPartner } from '../retailers/links.js';
import { productsFor } from '../retailers/shelves.js';
import { offersFor } from './offers.js';
import { findReceipt, standingReceipts } from './receipts.js';
import { takeSaving } from './take.js';
import { undoSaving } from './undo.js';

export default async function savingRoutes(app) {
  const { db } = app;

  function takenFrom(user, records) {
    const draft = openBasketOf(records);
    return draft ? standingReceipts(db, user.id, draft.id) : [];
  }

  /** All that a saving can change, so that the app never shows half of one. */
  async function presentWeek(user, weekStart) {
    const { records, meals, household } = await readWeek(app, user, weekStart);
    const entries = await inDays(
      selectSummary(selectEntries(db, user.id)),
      daysOfWeek(weekStart),
    ).execute();
    return {
      weekStart,
      taken: await takenFrom(user, records),
      planEntries: entries.map((row) => toEntry(row)),
      baskets: records.map((record) => basketJson(record, meals)),
      household,
    };
  }

  app.get(
    '/savings/offers',
    { schema: { summary: 'Ways to bring a week under the limit', querystring: offersQuerySchema } },
    ({ user, query }) => offersFor(app, user, query),
  );

  app.get(
    '/savings',
    { schema: { summary: "A week's savings that can be undone", querystring: weekSchema } },
    async ({ user, query: { weekStart } }) =>
      wholeList(await takenFrom(user, await findWeekBaskets(db, user.id, weekStart))),
  );

  app.post(
    '/savings',
    {
      schema: {
        summary: "Change a week's meals, lines and slot, all or none",
        body: savingSchema,
        headers: idempotencyHeaders,
      },
    },
    async ({ user, body, headers }) => {
      assertWeekStart(user, body.weekStart);
      await settleOrders(app, user);
      await takeSaving(app, user, body, headers['idempotency-key']);
      return presentWeek(user, body.weekStart);
    },
  );

  app.post(
    '/savings/:id/undo',
    { schema: { summary: 'Take a saving back', params: idParams } },
    async ({ user, params }) => {
      const receipt = await findReceipt(db, user.id, params.id);
      await undoSaving(app, user, receipt);
      return presentWeek(user, (await findBasket(db, user.id, receipt.basketId)).weekStart);
    },
  );

  app.get(
    '/equivalents',
    {
      schema: {
        summary: 'The products that are the same thing as one, nearest first',
        querystring: equivalentsQuerySchema,
      },
    },
    async ({ user, query: { productId } }) => {
      const { partner } = await linkedPartner(app, user);
      const product = (await productsFor(partner, [productId])).get(productId);
      return wholeList(product ? await equivalentsOf(partner, product) : []);
    },
  );
}
