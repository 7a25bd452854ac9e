import MiniSearch from 'minisearch';
import { classOf } from '../matching/words.js';

const SHORTEST_TYPO = 4;
const SHORTEST_DOUBLE_TYPO = 6;

const swapsOf = (word) =>
  Array.from(word.slice(1), (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2));

/** Finds the catalogue's words that a typed word may mean, likeliest first. */
export function spellChecker(index) {
  const dictionary = new MiniSearch({ fields: ['id'], tokenize: (word) => [word] });
  dictionary.addAll(index.words().map((id) => ({ id })));
  const lookUp = (word, options) => dictionary.search(word, options).map(({ id }) => id);
  const popularity = (word) => index.countOf(word) * (classOf(word) === 'thing' ? 5 : 1);
  const likeliestFirst = (words) =>
    [...new Set(words)].sort((a, b) => popularity(b) - popularity(a));

  /** The word itself and the words it begins. */
  function completions(typed) {
    const words = likeliestFirst(lookUp(typed, { prefix: true }));
    const isWhole = words.includes(typed) && classOf(typed) !== 'unknown';
    return isWhole ? [typed, ...words.filter((word) => word !== typed)] : words;
  }

  /** The same, with words a slip away. A known word is no slip: "beef" never finds beer. */
  function corrections(typed) {
    if (classOf(typed) !== 'unknown' || typed.length < SHORTEST_TYPO) return completions(typed);
    const near = [
      ...swapsOf(typed).filter((word) => dictionary.has(word)),
      ...lookUp(typed, { fuzzy: 1, prefix: true }),
    ];
    const mayBeTwoSlips = near.length === 0 && typed.length >= SHORTEST_DOUBLE_TYPO;
    return likeliestFirst(mayBeTwoSlips ? lookUp(typed, { fuzzy: 2 }) : near);
  }

  return { completions, corrections };
}
