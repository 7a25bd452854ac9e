import { LRUCache } from 'lru-cache';
import { respell } from './respell.js';
import { tokenise } from './words.js';

// Some shops cut a long name short, often in the middle of a word.
const CUT_SHORT = /\S*(?:\.\.\.|…)$/;
// The size comes last, so a name that is cut there has lost nothing.
const LOST_WORDS = /(?:^| )[a-z]\S*(?:\.\.\.|…)$/i;

function spell(name) {
  const printed = tokenise(name.replace(CUT_SHORT, ''));
  const tokens = respell(printed);
  const respelled = printed.filter((word) => !tokens.includes(word));
  return { tokens, respelled, isCutShort: LOST_WORDS.test(name) };
}

// Loading a catalogue reads each name three times.
const remembered = new LRUCache({
  maxSize: 2_000_000,
  sizeCalculation: (_, name) => name.length + 1,
  memoMethod: spell,
});

/** A product name's `tokens` in standard spelling, and the printed words that were `respelled`. */
export const spellName = (name) => remembered.memo(name);
