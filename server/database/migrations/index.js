import * as accounts from './001-accounts.js';
import * as recipes from './002-recipes.js';
import * as plans from './003-plans.js';
import * as media from './004-media.js';
import * as retailers from './005-retailers.js';
import * as baskets from './006-baskets.js';
import * as orders from './007-orders.js';
import * as creationKeys from './008-creation-keys.js';

/** Run in name order. A released migration never changes: add another. */
export const migrations = {
  '001-accounts': accounts,
  '002-recipes': recipes,
  '003-plans': plans,
  '004-media': media,
  '005-retailers': retailers,
  '006-baskets': baskets,
  '007-orders': orders,
  '008-creation-keys': creationKeys,
};
