import { foldText, singular, termKey } from '../../core/terms.js';

const NO_MATCH = -1;

const straightQuotes = (text) => text.replace(/[“”]/g, '"').replace(/[‘’]/g, "'");

/** Text as typed, folded and in the singular, so that a search in any of those forms finds it. */
function searchable(text) {
  const plain = straightQuotes(text);
  const forms = [plain.toLowerCase(), foldText(plain), termKey(plain)];
  return ` ${[...new Set(forms.join(' ').split(' '))].join(' ')} `;
}

export const searchTextOf = ({ title, chefName }, ingredients) => ({
  title: searchable(title),
  all: searchable([title, chefName ?? '', ...ingredients.map(({ name }) => name)].join(' ')),
});

function toWord(typed) {
  const text = foldText(typed) || typed;
  if (!/^[\p{L}\p{N}]+$/u.test(text)) {
    return { text, startsWordIn: (haystack) => haystack.includes(text) };
  }
  // Letters and digits only, so safe in a pattern. termKey's form has a space before every word.
  const start = new RegExp(` (?:${text}|${singular(text)} )`);
  return { text, startsWordIn: (haystack) => start.test(haystack) };
}

/**
 * Returns `rank(searchText)`: lower is better, and negative is no match. Every typed word must be
 * found. Titles come first, then chefs and ingredients, then the inside of a title's words ("cake"
 * in "cheesecake"). No character has a special meaning.
 */
export function rankerFor(query) {
  const typed = new Set(straightQuotes(query).split(/\s+/).filter(Boolean));
  // People put commas between ingredients.
  const words = [...typed].map((word) => toWord(word.replace(/(?<=\p{L}),$/u, '')));

  return ({ title, all }) => {
    let rank = 0;
    for (const word of words) {
      if (word.startsWordIn(title)) continue;
      if (word.startsWordIn(all)) rank = Math.max(rank, 1);
      else if (title.includes(word.text)) rank = 2;
      else return NO_MATCH;
    }
    return rank;
  };
}
