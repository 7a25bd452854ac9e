import { parsePackSize } from '../../../core/packSize.js';
import { aisleFacts } from '../matching/factsOf.js';
import { readTerm } from '../matching/readTerm.js';
import { respell } from '../matching/respell.js';
import { rightProducts } from '../matching/rightProducts.js';
import { classOf, isBreak, tokenise } from '../matching/words.js';
import { spellChecker } from './spellChecker.js';

const MAX_QUERY_WORDS = 8;
const READINGS_PER_LETTER = 3;
// Shops round the same pack differently: 4 pints is printed as 2.27 or 2.272 litres.
const SIZE_TOLERANCE = 0.03;
const FILLER = new Set(['and', 'of', 'the', 'in', 'with', 'for']);
const DISPENSABLE = new Set(['plain', 'variant', 'number']);

/** Lower is better: the likeliest words, naming the product itself, in a short name. */
function distanceOf(product, readings) {
  const { words, parts, respelled } = product.reading;
  const wanted = readings.map((choices) => choices[0]);
  const head = words.findLast((word, at) => parts[at] === 'main' && classOf(word) === 'thing');
  const others = words.filter((word, at) => parts[at] !== 'brand' && !wanted.includes(word));
  const isAboutIt =
    !head || readings.some((choices) => choices.some((word) => head.endsWith(word)));
  return (
    wanted.filter((word) => !words.includes(word) && !respelled.includes(word)).length * 20 +
    (isAboutIt ? 0 : 10) +
    (aisleFacts(product.category).includes('<nonfood>') ? 5 : 0) +
    others.reduce((sum, word) => sum + (classOf(word) === 'thing' ? 1 : 0.75), 0)
  );
}

/** The products that have one reading of every typed word. */
function productsWith(readings, index) {
  const [fewest = [], ...others] = readings
    .map((choices) => new Set(choices.flatMap(index.withWord)))
    .sort((a, b) => a.size - b.size);
  return [...fewest].filter((product) => others.every((set) => set.has(product)));
}

/** False where the matcher would pass over the last word: a "hot water bottle" is no water. */
const isReadWhole = (term) =>
  readTerm(term).wants.some(({ name, said }) => name.includes(said.at(-1)));

function typedSizeFirst(products, query) {
  const typed = Object.entries(parsePackSize(query) ?? {});
  const isThatSize = ({ packSize }) =>
    typed.every(
      ([measure, size]) =>
        Math.abs(parsePackSize(packSize)?.[measure] / size - 1) <= SIZE_TOLERANCE,
    );
  return [...products.filter(isThatSize), ...products.filter((product) => !isThatSize(product))];
}

const byPrice = (a, b) =>
  a.unitPricePence - b.unitPricePence || (a.productId < b.productId ? -1 : 1);

/** Returns `search(query, limit)`: the thing itself, cheapest first, then whatever mentions it. */
export function productSearch(index, candidates) {
  const { completions, corrections } = spellChecker(index);

  /** The first way of reading the words that finds anything. */
  function find(typed) {
    // "Organic limes" in a shop with none still finds limes, but the last word is the thing itself.
    const isLast = (at) => at === typed.length - 1;
    const essential = typed.filter((word, at) => isLast(at) || !DISPENSABLE.has(classOf(word)));
    for (const [words, read] of [
      [typed, completions],
      [typed, corrections],
      [essential, corrections],
    ]) {
      // A known word with another after it is finished: "cat food" is no Cathedral City.
      const readings = words.map((word, at) =>
        at < words.length - 1 && classOf(word) === 'thing'
          ? [word]
          : read(word).slice(0, word.length * READINGS_PER_LETTER),
      );
      const mentions = new Set(productsWith(readings, index));
      // "Baked beens" is nearer to beer, but only beans come baked.
      const isUsed = (word) => index.withWord(word).some((product) => mentions.has(product));
      if (mentions.size > 0) {
        return {
          readings: readings.map((choices) => choices.filter(isUsed)),
          mentions: [...mentions],
        };
      }
    }
    return { readings: [], mentions: [] };
  }

  return (query, limit = 30) => {
    const typed = respell(tokenise(query))
      .filter((word) => !isBreak(word) && !FILLER.has(word))
      .slice(0, MAX_QUERY_WORDS);
    const { readings, mentions } = find(typed);
    const meant = readings.map((choices) => choices[0]).join(' ');
    const terms = meant === typed.join(' ') ? [query] : [query, meant];
    const right = terms
      .filter(isReadWhole)
      .flatMap((term) => rightProducts(term, candidates(term)).sort(byPrice));
    const ranked = mentions
      .map((product) => ({ product, distance: distanceOf(product, readings) }))
      .sort((a, b) => a.distance - b.distance || byPrice(a.product, b.product))
      .map(({ product }) => product);
    return typedSizeFirst([...new Set([...right, ...ranked])], query).slice(0, limit);
  };
}
