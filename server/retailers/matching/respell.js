import { phraseTable } from './phraseTable.js';
import { phrasesOf, wordsOf } from './vocabulary/lists.js';
import { SPELLINGS } from './vocabulary/spellings.js';

const spellingAt = phraseTable(
  Object.entries(SPELLINGS).flatMap(([standard, variants]) =>
    phrasesOf(variants).map((variant) => [variant, wordsOf(standard)]),
  ),
);

/** The same words in their standard spelling: "chick pea" becomes "chickpea". */
export function respell(words) {
  const respelled = [];
  for (let at = 0; at < words.length;) {
    const found = spellingAt(words, at);
    if (found) respelled.push(...found.value);
    else respelled.push(words[at]);
    at += found?.length ?? 1;
  }
  return respelled;
}
