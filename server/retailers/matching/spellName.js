import { remembering } from '../../../core/remember.js';
import { respell } from './respell.js';
import { tokenise } from './words.js';

// Loading a catalogue reads each name three times.
const MAX_REMEMBERED = 30_000;
// Some shops cut a long name short, often in the middle of a word.
const CUT_SHORT = /(?:\.\.\.|…)$/;

/** A product name's `tokens` in standard spelling, and the printed words that were `respelled`. */
export const spellName = remembering((name) => {
  const cutAt = CUT_SHORT.test(name) ? name.lastIndexOf(' ') + 1 : name.length;
  const printed = tokenise(name.slice(0, cutAt));
  const tokens = respell(printed);
  const respelled = printed.filter((word) => !tokens.includes(word));
  // The size comes last, so a name that is cut there has lost no words.
  return { tokens, respelled, isCutShort: /^[a-z]/i.test(name.slice(cutAt)) };
}, MAX_REMEMBERED);
