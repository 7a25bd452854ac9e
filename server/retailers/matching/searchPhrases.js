import { readTerm } from './readTerm.js';

// Labels often leave these unsaid, so searching for them would hide right products.
const OFTEN_UNSAID = new Set(['dried', 'tinned', 'vegan', 'vegetarian']);

/** The phrases to search a shop for, in standard spelling: "parmesan" adds "parmigiano reggiano". */
export function searchPhrases(term) {
  const phrases = readTerm(term)
    .flatMap((want) => [...want.phrases, ...want.fallbacks])
    .map((words) => words.filter((word) => !OFTEN_UNSAID.has(word)).join(' ') || words.join(' '));
  return [...new Set(phrases)];
}
