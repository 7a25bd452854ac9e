/**
 * The ways in which a near product differs, each as `{text, distance}`: a few plain words for the
 * shopper, and how far it is from what was asked for.
 */
import { singular } from '../../../core/terms.js';

// Phrases that the standard spelling runs together.
const RUN_TOGETHER =
  `self-raising, semi-skimmed, sun-dried, gluten-free, lactose-free, alcohol-free,
  free-range, corn-fed, grass-fed, extra virgin, cold-pressed, long-life, all-butter, bone-in, skin-on,
  in shell, ready to eat, ready-rolled, easy-cook, dry-cured, fast-action, butter bean, kidney bean,
  sea bass, sea bream, five-spice, ice cream, bin bag, kitchen roll, stir-fry, part-baked, sugar snap, guinea fowl`.split(
    /,\s+/,
  );

// Words that lose their last letter as if they were plurals.
const END_IN_S = `maris calvados pois frais madras cassis pastis haggis physalis molasses brussels
  charentais paris christmas`;

const WORDINGS = new Map([
  ...END_IN_S.split(/\s+/).map((word) => [singular(word), word]),
  ...RUN_TOGETHER.map((phrase) => [phrase.replace(/\W/g, ''), phrase]),
  ['raselhanout', 'ras el hanout'],
  ['lambslettuce', "lamb's lettuce"],
  ['corncob', 'corn on the cob'],
  ['lowfat', 'lower fat'],
  ['lowsalt', 'lower salt'],
  ['lowsugar', 'lower sugar'],
  ['firmflesh', 'extra firm'],
  ['birdeye', "bird's-eye"],
  ['concentrate', 'from concentrate'],
  ['jar', 'from a jar'],
  ['flavour', 'flavoured'],
  ['coldwater', 'cold-water'],
  ['<value>', 'value range'],
  ['<snacks>', 'sold as a snack'],
  ['<bakery>', 'from the bakery'],
  ['<chilled>', 'sold chilled'],
  ['<fresh>', 'sold chilled'],
  ['<cupboard>', 'not fresh'],
  ['<drinks>', 'sold as a drink'],
  ['<prepared>', 'ready-made'],
  ['<made>', 'ready-made'],
  ['<liquid>', 'liquid'],
  ['<solid>', 'not liquid'],
]);
// A whole turbot is further from a fillet than a fillet of cod is, and gluten-free macaroni
// further from macaroni than penne is.
const DISTANCES = new Map(Object.entries({ frozen: 2.5, whole: 3.5, glutenfree: 3.5 }));
const FOR_HEALTH = new Set(['lowsalt', 'lowsugar']);
const KEEPS_LONGER = new Set(['dried', 'tinned', 'jar', '<cupboard>']);

/** Words as a shopper writes them: "lowfat" is "lower fat". */
export const inPlainWords = (words) => words.map((word) => WORDINGS.get(word) ?? word).join(' ');

/** The product has a word that the term didn't ask for: "frozen", "dried, not fresh". */
export function alsoSays(word, want) {
  if (want.said.includes('frozen') && word.startsWith('<'))
    return { text: 'not frozen', distance: 3 };
  if (!KEEPS_LONGER.has(word) || want.ruleFor('<cupboard>') !== 'near') {
    return { text: inPlainWords([word]), distance: DISTANCES.get(word) ?? 3 };
  }
  const isDried =
    word === 'dried' || (word !== 'tinned' && want.known.rules.get('dried') === 'near');
  const form = isDried ? 'dried' : word;
  const text = form === '<cupboard>' ? 'not fresh' : `${inPlainWords([form])}, not fresh`;
  return { text, distance: 4, sameAs: 'not fresh' };
}

/** The product lacks describing words of the term: "not white miso". */
export const lacks = (words, want) => ({
  text: `not ${inPlainWords(want.said.filter((word) => words.includes(word) || want.name.includes(word)))}`,
  distance: (words.some((word) => FOR_HEALTH.has(word)) ? 3 : 1) + words.length,
});

/** The product is another food that may do: "grana padano, not parmesan". */
export function standsIn({ name, standsFor }) {
  if (name.join() === standsFor.join()) return { text: 'kind not stated', distance: 2 };
  const wanted = `not ${inPlainWords(standsFor)}`;
  const isPlainer = name.every((word) => standsFor.includes(word));
  return { text: isPlainer ? wanted : `${inPlainWords(name)}, ${wanted}`, distance: 3.25 };
}

/** The product has words that nothing is known of. */
export const unknownWords = (words, isAfterThing) => ({
  text: `labelled “${words.join(' ')}”`,
  distance: (isAfterThing ? 3.5 : 0.5) + words.length,
});

/** A small pack of a fruit that is also sold dried is the dried fruit, whatever its aisle. */
export const smallPack = (want) =>
  want.known.rules.get('dried') === 'near' && want.known.flavour
    ? alsoSays('dried', want)
    : { text: 'unusually small pack', distance: 3 };

export const imitation = (diet) => ({ text: `${diet} alternative`, distance: 5 });
export const otherPacking = (words) => ({ text: `not in ${inPlainWords(words)}`, distance: 1 });
export const withCompanion = (word) => ({ text: `with ${inPlainWords([word])}`, distance: 4 });
export const MIXED = { text: 'in a mix', distance: 3 };
export const CUT_SHORT = { text: 'name cut short by the shop', distance: 4 };
export const LARGE_PACK = { text: 'unusually large pack', distance: 3 };
export const MAY_BE_A_FLAVOUR = { text: 'may be only a flavour', distance: 4.5 };
