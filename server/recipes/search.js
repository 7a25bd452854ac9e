import { CHIPS, matchesChip } from '../../core/recipes.js';
import { foldText, singular, termKey } from '../../core/terms.js';
import { spellChecker } from '../retailers/catalogue/spellChecker.js';

// Punctuation parts words. Any other sign, such as % or a bracket, is looked for as it was typed.
const BETWEEN_WORDS = /[\s,.;:!?&+/\-–—…]+/;
const JOINING_WORDS = new Set('a an and n with the of in on for recipe recipes'.split(' '));
const PLAIN_WORD = /^[\p{L}\p{N}]+$/u;

const RANKS = { title: 0, elsewhere: 1, insideTitleWord: 2 };

const straightQuotes = (text) => text.replace(/[“”]/g, '"').replace(/[‘’]/g, "'");

/** Text as typed, folded and in the singular, so that a search in any of those forms finds it. */
function searchable(text) {
  const plain = straightQuotes(text);
  const forms = [plain.toLowerCase(), foldText(plain), termKey(plain)];
  return ` ${[...new Set(forms.join(' ').split(' '))].join(' ')} `;
}

export function searchTextOf(recipe) {
  const { title, chefName, tags, ingredients } = recipe;
  const chips = CHIPS.map(({ id }) => id).filter((chip) => matchesChip(recipe, chip));
  const names = ingredients.map(({ name }) => name);
  return {
    title: searchable(title),
    all: searchable([title, chefName ?? '', ...tags, ...chips, ...names].join(' ')),
  };
}

/** Gives `rank(searchText)` for a word that may be read in any of several ways. */
function wordRanker(readings) {
  const [text] = readings;
  // Letters and digits only, so safe in a pattern. termKey's form has a space before every word.
  const start =
    PLAIN_WORD.test(text) &&
    new RegExp(` (?:${readings.map((word) => `${word}|${singular(word)} `).join('|')})`);
  const isIn = (haystack) => (start ? start.test(haystack) : haystack.includes(text));
  return ({ title, all }) => {
    if (isIn(all)) return isIn(title) ? RANKS.title : RANKS.elsewhere;
    return title.includes(text) ? RANKS.insideTitleWord : null;
  };
}

function spellingOf(entries) {
  const uses = new Map();
  for (const entry of entries) {
    for (const word of entry.searchText.all.split(' ')) {
      if (uses.has(word)) uses.get(word).push(entry);
      else if (PLAIN_WORD.test(word)) uses.set(word, [entry]);
    }
  }
  return spellChecker({ words: () => [...uses.keys()], countOf: (word) => uses.get(word).length });
}

const spellings = new WeakMap();

/** A word as typed or, if no recipe has it, as the words that it may be a slip for. Null for none. */
function rankerForWord(word, entries) {
  const asTyped = wordRanker([word]);
  if (entries.some(({ searchText }) => asTyped(searchText) !== null)) return asTyped;
  if (!PLAIN_WORD.test(word)) return null;
  if (!spellings.has(entries)) spellings.set(entries, spellingOf(entries));
  const meant = spellings.get(entries).corrections(word);
  return meant.length > 0 ? wordRanker(meant) : null;
}

function wordsOf(query) {
  const typed = straightQuotes(query).split(BETWEEN_WORDS).filter(Boolean);
  const words = (typed.length > 0 ? typed : [query]).map((word) => foldText(word) || word);
  const telling = words.filter((word) => !JOINING_WORDS.has(word));
  return new Set(telling.length > 0 ? telling : words);
}

/**
 * Gives `rank(searchText)` for a search among `entries`: lower is better, and null is no match. Every
 * typed word must be found. Titles come first, then chefs, tags and ingredients, then the inside of a
 * title's words ("cake" in "cheesecake").
 */
export function rankerFor(query, entries) {
  const rankers = [];
  for (const word of query ? wordsOf(query) : []) {
    const ranker = rankerForWord(word, entries);
    if (!ranker) return () => null;
    rankers.push(ranker);
  }

  return (searchText) => {
    let worst = RANKS.title;
    for (const rankOf of rankers) {
      const rank = rankOf(searchText);
      if (rank === null) return null;
      worst = Math.max(worst, rank);
    }
    return worst;
  };
}
