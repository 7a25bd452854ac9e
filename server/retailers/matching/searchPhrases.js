import { readTerm } from './readTerm.js';
import { BORNE_OUT_BY } from './vocabulary/descriptions.js';

/** The phrases to search a shop for, in standard spelling: "parmesan" adds "parmigiano reggiano". */
export function searchPhrases(term) {
  const { wants, correctedWants } = readTerm(term);
  const phrases = [...wants, ...correctedWants].flatMap((want) => want.phrases);
  // Labels often leave some words unsaid, so searching for them would hide right products.
  const surelySaid = (words) => words.filter((word) => !Object.hasOwn(BORNE_OUT_BY, word));
  return [...new Set(phrases.map((words) => surelySaid(words).join(' ') || words.join(' ')))];
}
