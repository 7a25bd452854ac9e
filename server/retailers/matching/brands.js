import { phraseTable } from './phraseTable.js';
import { respell } from './respell.js';
import { MISLEADING_BRANDS, SHOP_LABELS, TELLING_BRANDS } from './vocabulary/brands.js';
import { phrasesOf } from './vocabulary/lists.js';

const brands = (list, fact) => phrasesOf(list).map((words) => [respell(words), fact]);

/** The listed brand at a position in some words, as `{length, value}`. The value is what it tells. */
export const brandAt = phraseTable([
  ...brands(SHOP_LABELS, '<ownlabel>'),
  ...brands(MISLEADING_BRANDS, '<otherbrand>'),
  ...Object.entries(TELLING_BRANDS).flatMap(([fact, list]) => brands(list, fact)),
]);

/** What the listed brands among some words tell: "quorn mince" is vegetarian. */
export const brandFacts = (words) => words.flatMap((_, at) => brandAt(words, at)?.value ?? []);
