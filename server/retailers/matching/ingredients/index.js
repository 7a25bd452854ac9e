/**
 * What a shopper knows about ingredients, apart from any shop. A term that isn't here is still
 * matched, by its own words.
 *
 * An entry's key lists names that mean the same, in terms and on labels. Its fields, which add to
 * those of its group, are all optional:
 *
 *   sold     further phrases it is sold under       allow   words that make no difference here
 *   only     the phrases, in place of the names     second  words that make it second best
 *   instead  phrases to fall back on                refuse  words that rule a product out
 *   least, most  the usual range of pack sizes, in g or ml; outside it a product is second best
 *   tooSmall  the size at or below which a brand's pack is a pet food, sweet or snack
 *   onlyIf   for a word that may mislead, the words or facts of which one must bear it out
 *   or       another ingredient that does as well, as lemons do for lemon juice
 *   isAlsoAFlavour  other products are named after it, as yoghurts are after raspberries
 *   plural   it is sold in the plural, 'always' or 'byWeight', so the singular is a flavour
 *   anyOrder  its words come in any order ("Stock Cubes Chicken")
 *
 * A group's `each` lists ingredients that need nothing of their own.
 */
import { phrasesOf, wordsOf } from '../vocabulary/lists.js';
import { respell } from '../respell.js';
import * as cupboard from './cupboard.js';
import * as dairy from './dairy.js';
import * as drinks from './drinks.js';
import * as meatAndFish from './meatAndFish.js';
import * as produce from './produce.js';
import * as seasonings from './seasonings.js';

const GROUPS = [produce, meatAndFish, dairy, seasonings, cupboard, drinks].flatMap(Object.values);
const VERDICTS = ['allow', 'second', 'refuse'];

const spelledPhrases = (list) => phrasesOf(list).map(respell);
const verdictsOf = (fields) =>
  VERDICTS.flatMap((verdict) => wordsOf(fields[verdict]).map((word) => [word, verdict]));

function ingredientsOf(group) {
  const simple = (group.each?.split(',') ?? []).map((name) => [name, {}]);
  return [...simple, ...Object.entries(group.entries)].map(([key, entry]) => {
    const names = spelledPhrases(key);
    return {
      names,
      phrases: [
        ...(entry.only ? spelledPhrases(entry.only) : names),
        ...spelledPhrases(entry.sold),
      ],
      fallbacks: spelledPhrases(entry.instead),
      verdicts: new Map([...verdictsOf(group), ...verdictsOf(entry)]),
      least: entry.least ?? group.least,
      most: entry.most ?? group.most,
      isAlsoAFlavour: entry.isAlsoAFlavour ?? group.isAlsoAFlavour,
      plural: entry.plural ?? group.plural,
      tooSmall: entry.tooSmall ?? group.tooSmall,
      provisos: Object.entries(entry.onlyIf ?? {}).map(([word, list]) => [word, wordsOf(list)]),
      or: entry.or && wordsOf(entry.or),
      anyOrder: group.anyOrder,
      openNames: group.openNames,
    };
  });
}

export const INGREDIENTS = GROUPS.flatMap(ingredientsOf);

const BY_NAME = new Map(
  INGREDIENTS.flatMap((ingredient) => ingredient.names.map((name) => [name.join(' '), ingredient])),
);

/** The ingredient that goes by exactly these words. */
export const ingredientNamed = (words) => BY_NAME.get(words.join(' '));
