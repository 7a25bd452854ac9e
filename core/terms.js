const IRREGULAR_PLURALS = new Map([
  ['leaves', 'leaf'],
  ['bayleaves', 'bayleaf'],
  ['loaves', 'loaf'],
  ['halves', 'half'],
  ['calves', 'calf'],
  ['knives', 'knife'],
  ['geese', 'goose'],
  ['chillies', 'chilli'],
  ['chilies', 'chili'],
  ['octopuses', 'octopus'],
]);

// Singulars in -e whose plural the general endings below would cut too short.
const KEEPS_ITS_E =
  /^(?:cookie|brownie|blondie|smoothie|veggie|calorie|pie|brie|quiche|brioche|ganache|mousse|sloe|aloe|roe)s$/;

const UNSPLIT_LETTERS = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ß: 'ss' };

/** The singular of one lower-case word. A singular comes back as it is. */
export function singular(word) {
  if (word.length < 4 || !word.endsWith('s')) return word;
  if (IRREGULAR_PLURALS.has(word)) return IRREGULAR_PLURALS.get(word);
  if (word.endsWith('ss') || word.endsWith('us')) return word;
  if (KEEPS_ITS_E.test(word)) return word.slice(0, -1);
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:o|ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

/** Lower case, without accents, apostrophes or trade marks: "Crème" and "creme" read the same. */
export function foldText(text) {
  if (/^[ -&(-_a-~]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[™®´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’‘`ʼ]/g, '')
    .replace(/[æœøłđß]/g, (letter) => UNSPLIT_LETTERS[letter]);
}

/** The form under which search terms are compared: "Onions " and "onion" share a key. */
export function termKey(text) {
  // The marks that folding leaves are vowels and voicing, which tell words apart in other scripts.
  const words = foldText(text).match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu);
  if (words) return words.map(singular).join(' ');
  // A term of symbols alone, such as an emoji, still needs a key of its own.
  return Array.from(text.trim(), (symbol) => `u${symbol.codePointAt(0).toString(16)}`).join('');
}
