import { withoutSize } from '../packSize.js';
import { termKey } from '../terms.js';

// The tables go by a name's ending, so these functions put the thing itself last.

const REMARK = / (?:in|with|without|from|made|including|on the (?:bone|vine)|skin on|bone in)\b.*/;
const DESCRIBES_AFTERWARDS =
  /(?: (?:\w+less|and|each|loose|single|pack|class \d|minimum|min|large|medium|small|fresh|ripe|only|\d+))+$/;
const PIECE_FIRST =
  /^(clove|stick|stalk|sprig|rasher|slice|fillet|sheet|ball|bulb|head|bunch|handful|knob|leg|shoulder|breast|rack|tin|can) (.+)/;
const ONE_OF = /(\S+) of (?:an? |the )?(.+)/;

/** "Leg of lamb on the bone" as "lamb leg", and "sprig fresh thyme" as "fresh thyme sprig". */
export function thingLast(key) {
  const named = key.replace(REMARK, '').replace(DESCRIBES_AFTERWARDS, '');
  return named
    .replace(ONE_OF.test(named) ? ONE_OF : PIECE_FIRST, '$2 $1')
    .replace(/\bchili\b/, 'chilli');
}

/** The key of what a product is, without its size and remarks: "Lettuce, Round" is "lettuce". */
export function productKey(productName) {
  // A size may stand anywhere, and leaves a comma of its own.
  const [main] = productName.replace(/\(.*?\)/g, '').split(/, | - /);
  return thingLast(termKey(withoutSize(main)));
}

/** Of "stock or water", the choice that the product's name answers. */
export function chosenOf(key, nameKey) {
  if (!key.includes(' or ')) return key;
  const nameWords = nameKey.split(' ');
  const isNamed = (choice) => nameWords.includes(thingLast(choice).split(' ').at(-1));
  const choices = key.split(' or ');
  return choices.findLast(isNamed) ?? key;
}
