import { toBaseUnit } from './amounts.js';
import { dryGoodOf, formFor } from './counting/shopForms.js';
import { remembering } from './remember.js';
import { foldText, termKey } from './terms.js';

/** What a cook does to an ingredient, which says nothing about what to buy. */
export const PREPARED = `chopped sliced diced grated shredded peeled halved quartered crushed beaten
  melted softened sifted drained rinsed torn cubed deseeded toasted roughly finely thinly freshly lightly
  coarsely thickly bruised bashed scrubbed cored zested juiced thawed defrosted crumbled snipped whisked
  separated stale optional`;

const PREPARING = new Set(PREPARED.split(/\s+/));
const INSTRUCTS =
  /^(?:\d.*|.+ly|.+[^e]ed|cut|left|broken|to|into|for|plus|at|on|off|room|cold|warm|about|approx|or|such|like|eg|e|see|if|as|from|any|use|only|zest|juice)$/;
// These look like instructions, but name another product.
const SAYS_WHAT_TO_BUY =
  /^(?:tinned|canned|dried|smoked|unsmoked|salted|unsalted|flaked|pitted|unwaxed|(?:semi )?skimmed|curly|belly|granulated|pickled|unsweetened|drained weight)\b/;
const MEAT = /\b(?:beef|lamb|pork|turkey|chicken)$/;
const PURPOSE =
  / (?:for|plus|such as|cut into|(?:at )?room temperature|to (?:taste|serve|garnish|finish|decorate|season|glaze|dust|coat|fry))(?: .*)?$/;
const ONLY_DESCRIBES =
  /^(?:(?:\w+less|\w+[^e ]ed|large|small|medium|ripe|fresh|cold|warm|raw|soft|and)(?: |$))+$/;

const LONE_PEPPER =
  /^(?:(?:\d+|a|of|pinch|some|fresh|large|medium|small|whole|chopped|sliced|diced) )*pepper$/;
const MOST_GRAMS_OF_SEASONING = 40;

const TAP_WATER =
  /^(?:(?:a|of|some|little|very|just|extra|splash|fresh|freshly|plain|tap|filtered|ice|iced|icy|cold|chilled|cool|tepid|luke|lukewarm|warm|warmed|hand|hot|boiling|boiled|simmering|salted|room|temperature|reserved|pasta|cooking|kettle|\d+(?:ml)?) )*water(?: (?:or|from|to|as|if|at) .*)?$/;
const SALT = String.raw`(?:(?:a|of|pinch|some|little|flaky|flaked|fine|coarse|sea|rock|table|kosher|maldon) )*salt(?: flake)?`;
const PEPPER = String.raw`(?:(?:fresh|freshly|coarsely|ground|cracked|milled|black|white) )*pepper`;
const SALT_AND_PEPPER = new RegExp(
  `^(?:(?<salt>${SALT})(?: and| n)? (?<pepper>${PEPPER})|(?<pepperFirst>${PEPPER})(?: and)? (?<saltLast>${SALT}))$`,
);
const MAX_REMEMBERED = 5000;

const keyOf = (text) => (/[\p{L}\p{N}]/u.test(text) ? termKey(text) : '');

function withoutInstructions(key) {
  const words = key.replace(PURPOSE, '').split(' ');
  while (words.length > 1 && (PREPARING.has(words.at(-1)) || words.at(-1) === 'and')) words.pop();
  return words.join(' ');
}

function saysWhatToBuy(remark, thing) {
  if (SAYS_WHAT_TO_BUY.test(remark) || (remark === 'minced' && MEAT.test(thing))) return true;
  return !remark.split(' ').some((word) => PREPARING.has(word) || INSTRUCTS.test(word));
}

/**
 * A term's key without its instructions, and with its other remarks put first: "onion, finely
 * chopped" is "onion", and "mince (lamb)" is "lamb mince".
 */
export const plainTerm = remembering((text) => {
  const parts = text
    .replaceAll('&', ' and ')
    .split(/[,;()]|\s[-–—]\s/)
    .map(keyOf)
    .filter(Boolean);
  if (parts.length === 0) return termKey(text);
  // In "boneless, skinless thighs" the thing comes after the comma.
  const named = parts.findIndex((part) => !ONLY_DESCRIBES.test(part)) + 1 || parts.length;
  const thing = withoutInstructions(parts.slice(0, named).join(' '));
  const remarks = parts.slice(named).filter((remark) => saysWhatToBuy(remark, thing));
  const packing = remarks.filter((remark) => remark.startsWith('in '));
  const kinds = remarks.filter((remark) => !packing.includes(remark)).map(withoutInstructions);
  return [...kinds, thing, ...packing].join(' ');
}, MAX_REMEMBERED);

function pepperFor(text, amount) {
  const { quantity, unit } = toBaseUnit(amount);
  const isVegetable =
    /\bpeppers\b/.test(foldText(text)) ||
    unit === 'piece' ||
    (unit === 'g' && quantity > MOST_GRAMS_OF_SEASONING);
  return isVegetable ? 'bell pepper' : 'black pepper';
}

/**
 * The term that a recipe line is summed, matched and counted under. The amount says which form is
 * meant: "pepper" is the seasoning by the spoon and the vegetable by the piece. It is the recipe's
 * own amount, so that the number of servings can't turn one into the other. `name` is what the cook
 * reads, where that differs from the text searched for.
 */
export function needTerm(text, amount, name = '') {
  const term = plainTerm(text);
  if (LONE_PEPPER.test(term)) return pepperFor(text, amount);
  return formFor(term, amount.unit, `${text} ${name}`) ?? term;
}

function saltAndPepper(term, amount) {
  const found = SALT_AND_PEPPER.exec(term)?.groups;
  if (!found) return null;
  const [salt, pepper] = [found.salt ?? found.saltLast, found.pepper ?? found.pepperFirst];
  // A count of them is of pinches or grinds, never of the vegetable.
  const each = { ...amount, unit: amount.unit === 'piece' ? 'pinch' : amount.unit };
  return [
    { term: salt, name: 'salt', ...each },
    { term: pepper.includes('white') ? 'white pepper' : 'black pepper', name: 'pepper', ...each },
  ];
}

function uncooked(term, name, { quantity, unit }) {
  if (unit === 'piece') return null;
  // The search term may be plain "rice" where only the name says that it is weighed cooked.
  const dry = dryGoodOf(term, plainTerm(name));
  return (
    dry && [{ term: dry.term, name: `${name} (dry amount)`, quantity: quantity / dry.swells, unit }]
  );
}

/**
 * What a recipe line asks the shop for: a list of `{term, name, quantity, unit}`. Tap water asks for
 * nothing, "salt and pepper" for two things, and cooked rice for the dry rice that makes it.
 */
export function shoppingParts({ name, searchTerm, quantity, unit }) {
  const amount = { quantity, unit };
  const term = needTerm(searchTerm || name, amount, name);
  if (TAP_WATER.test(term)) return [];
  return (
    saltAndPepper(term, amount) ??
    uncooked(term, name ?? searchTerm, amount) ?? [{ term, name, ...amount }]
  );
}
