import MiniSearch from 'minisearch';
import { aisleOf } from '../matching/factsOf.js';
import { readName } from '../matching/readName.js';
import { respell } from '../matching/respell.js';
import { rightProducts } from '../matching/rightProducts.js';
import { SPELLINGS } from '../matching/vocabulary/spellings.js';
import { phrasesOf, wordsOf } from '../matching/vocabulary/lists.js';
import { classOf, isBreak, tokenise } from '../matching/words.js';

const MAX_QUERY_WORDS = 8;
const MAX_READINGS = 30;
const FILLER = new Set(['and', 'of', 'the', 'in', 'with', 'for']);

/** Each word of another spelling, with the standard words it stands in: "yogurt", "loo", "bean". */
const OTHER_SPELLINGS = Object.entries(SPELLINGS).flatMap(([standard, variants]) => {
  const words = wordsOf(standard);
  const variantWords = new Set(phrasesOf(variants).flat());
  return [...variantWords].filter((word) => !words.includes(word)).map((word) => [word, words]);
});

const swapsOf = (word) =>
  Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );

/** Returns a function from a typed word to the catalogue's words it may mean, likeliest first. */
function spellChecker(index) {
  const meanings = new Map(index.words().map((word) => [word, [word]]));
  for (const [word, standard] of OTHER_SPELLINGS) {
    const stocked = index.withAll(standard).length > 0;
    const isPartOfIt = standard[0].includes(word) || classOf(word) === 'unknown';
    if (stocked && isPartOfIt) meanings.set(word, [...(meanings.get(word) ?? []), standard[0]]);
  }
  const dictionary = new MiniSearch({ fields: ['id'], tokenize: (word) => [word] });
  dictionary.addAll([...meanings.keys()].map((id) => ({ id })));
  const lookUp = (word, options) => dictionary.search(word, options).map(({ id }) => id);
  const popularity = (word) => index.withWord(word).length * (classOf(word) === 'thing' ? 5 : 1);
  const likeliestFirst = (words) =>
    words.flatMap((word) => meanings.get(word)).sort((a, b) => popularity(b) - popularity(a));

  return (typed) => {
    const exact = meanings.get(typed) ?? [];
    const begun = likeliestFirst(lookUp(typed, { prefix: true }));
    // A known word is no typo: a shop without "leek" shouldn't answer with "week".
    const isKnown = classOf(typed) !== 'unknown';
    if (isKnown || typed.length < 4)
      return [...new Set(isKnown || !begun.length ? [...exact, ...begun] : [...begun, ...exact])];
    const swapped = swapsOf(typed).filter((word) => meanings.has(word));
    const near = [...swapped, ...lookUp(typed, { fuzzy: 1 })];
    if (near.length + begun.length === 0 && typed.length > 5)
      near.push(...lookUp(typed, { fuzzy: 2 }));
    return [
      ...new Set([
        ...exact,
        ...begun,
        ...(exact.length + begun.length ? [] : likeliestFirst(near)),
      ]),
    ];
  };
}

/** Lower is better: the words as typed, as the product itself, in a short name. */
function distanceOf(product, readings) {
  const { words, parts } = readName(product.productName);
  const wanted = readings.map((choices) => choices[0]);
  const head = words.findLast((word, at) => parts[at] === 'main' && classOf(word) === 'thing');
  const others = words.filter((word, at) => parts[at] !== 'brand' && !wanted.includes(word));
  return (
    wanted.filter((word) => !words.includes(word)).length * 20 +
    (head && !readings.some((choices) => choices.includes(head)) ? 10 : 0) +
    (aisleOf(product.category) === '<nonfood>' ? 5 : 0) +
    others.reduce((sum, word) => sum + (classOf(word) === 'thing' ? 2 : 0.5), 0)
  );
}

function productsWith(readings, index) {
  const [fewest, ...others] = readings
    .map((choices) => new Set(choices.flatMap(index.withWord)))
    .sort((a, b) => a.size - b.size);
  return [...(fewest ?? [])].filter((product) => others.every((set) => set.has(product)));
}

const byPrice = (a, b) =>
  a.unitPricePence - b.unitPricePence || (a.productId < b.productId ? -1 : 1);

/** Returns `search(query, limit)`: the thing itself first, cheapest first, then whatever mentions it. */
export function productSearch(index, candidates) {
  const readingsOf = spellChecker(index);

  return (query, limit = 30) => {
    const typed = respell(tokenise(query))
      .filter((word) => !isBreak(word) && !FILLER.has(word))
      .slice(0, MAX_QUERY_WORDS);
    const readings = typed.map((word) => readingsOf(word).slice(0, MAX_READINGS));
    const meant = readings.map((choices, at) => choices[0] ?? typed[at]).join(' ');
    const rightFor = (term) => rightProducts(term, candidates(term));
    const right = typed.every((word, at) => readings[at][0] === word)
      ? rightFor(query)
      : rightFor(meant);

    let mentions = productsWith(readings, index);
    // "Organic limes" in a shop with none still finds limes.
    const essential = readings.filter(
      (_, at) => !['plain', 'variant', 'number'].includes(classOf(typed[at])),
    );
    if (mentions.length === 0) mentions = productsWith(essential, index);
    const ranked = mentions
      .map((product) => ({ product, distance: distanceOf(product, readings) }))
      .sort((a, b) => a.distance - b.distance || byPrice(a.product, b.product))
      .map(({ product }) => product);
    return [...new Set([...right.sort(byPrice), ...ranked])].slice(0, limit);
  };
}
