import { termKey } from '../../../../core/terms.js';

/** The words of a space-separated list, in the singular. */
export const wordsOf = (list = '') => list.split(/\s+/).filter(Boolean).map(asWord);

/** The phrases of a comma-separated list, each as its words. */
export const phrasesOf = (list = '') =>
  list
    .split(',')
    .map(wordsOf)
    .filter((words) => words.length > 0);

/** An object of space-separated lists, as a map of words. */
export const wordTable = (lists) =>
  new Map(Object.entries(lists).map(([word, list]) => [word, wordsOf(list)]));

// A word in angle brackets is a fact about a product, such as <drinks>, and no part of its name.
const asWord = (word) => (word.startsWith('<') ? word : termKey(word));
