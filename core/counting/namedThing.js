import { withoutSize } from '../packSize.js';
import { termKey } from '../terms.js';

// The tables go by a name's ending, so these functions put the thing itself last.

const OPENS_NO_REMARK = /\b(?:bone in|free from|in shell|skin on|shell on)\b ?/g;
const REMARK = / (?:in|(?:made (?:up )?)?(?:with|from)|without|including|on the (?:bone|vine))\b.*/;
const DESCRIBES_AFTERWARDS =
  /(?: (?:\w+less|and|each|loose|single|pack|mix|medley|selection|class \d|minimum|min|large|medium|small|fresh|ripe|only|\d+))+$/;
const PIECE_FIRST =
  /^(clove|stick|stalk|sprig|rasher|slice|ring|fillet|sheet|ball|bulb|head|bunch|handful|part|turn|knob|leg|shoulder|breast|rack|tin|can) (.+)/;
const HOW_MUCH_OF_IT = /\b(lamb|pork) (?:whole|half|boneless|butterflied) (leg|shoulder)/;
const ONE_OF = /(\S+) of (?:an? |the )?(.+)/;

/** "Leg of lamb on the bone" as "lamb leg", and "sprig fresh thyme" as "fresh thyme sprig". */
export function thingLast(key) {
  const named = key
    .replace(OPENS_NO_REMARK, '')
    .trim()
    .replace(REMARK, '')
    .replace(DESCRIBES_AFTERWARDS, '');
  return named
    .replace(ONE_OF.test(named) ? ONE_OF : PIECE_FIRST, '$2 $1')
    .replace(/\bchili\b/, 'chilli');
}

/** The key of what a product is, without its size and remarks: "Lettuce, Round" is "lettuce". */
export function productKey(productName) {
  const [main] = productName.replace(/\(.*?(?:\)|$)/g, '').split(/, | - /);
  return thingLast(termKey(withoutSize(main)).replace(HOW_MUCH_OF_IT, '$1 $2'));
}

/**
 * Of "yuzu or limes", the choice that a product's name answers. The last is tried first, as the
 * whole key, since "fish or chicken stock" ends in the thing.
 */
export function chosenOf(key, nameKey, soldKey) {
  if (!key.includes(' or ')) return key;
  const lastWords = (choice, count) => thingLast(choice).split(' ').slice(-count).join(' ');
  const has = (words) => ` ${nameKey} `.includes(` ${words} `);
  if (has(lastWords(key, 1))) return key;
  // One word of a longer name says little: "Vegetable Bouillon" is no vegetable.
  const isNamed = (choice) =>
    ` ${soldKey}`.endsWith(` ${lastWords(choice, 1)}`) ||
    (choice.includes(' ') && has(lastWords(choice, 2)));
  return key.split(' or ').find(isNamed) ?? key;
}
