import { remembering } from '../../../core/remember.js';
import { respell } from './respell.js';
import { tokenise } from './words.js';

// Loading a catalogue reads each name three times.
const MAX_REMEMBERED = 30_000;
// Some shops cut a long name short, often in the middle of a word.
const CUT_SHORT = /(?:\.\.\.|…)$/;
// Some print brands in capitals: "GOLDEN FURROW Basmati Rice". One such word may be only "BBQ".
const IN_CAPITALS = /^(?:[^\sa-z\d]+ ){2,5}(?=(?:\d\S* )?[A-Z][a-z])/;

/**
 * A product name's `tokens` in standard spelling, the printed words that were `respelled`, and how
 * many tokens open it `inCapitals`.
 */
export const spellName = remembering((name) => {
  const cutAt = CUT_SHORT.test(name) ? name.lastIndexOf(' ') + 1 : name.length;
  const printed = tokenise(name.slice(0, cutAt));
  const capitals = IN_CAPITALS.exec(name)?.[0];
  const tokens = respell(printed);
  const respelled = printed.filter((word) => !tokens.includes(word));
  // The size comes last, so a name that is cut there has lost no words.
  const isCutShort = /^[a-z]/i.test(name.slice(cutAt));
  const inCapitals = capitals ? respell(tokenise(capitals)).length : 0;
  return { tokens, respelled, inCapitals, isCutShort };
}, MAX_REMEMBERED);
