/** The form in which a thing is bought, where a recipe leaves that to its unit or weighs it cooked. */

const SPOONS = ['tsp', 'tbsp', 'pinch'];

// [a term with no other word, the units that settle it, what it then means]
const FORMS = [
  ['coriander', ['tsp', 'pinch'], 'ground coriander'],
  ['whole coriander', SPOONS, 'coriander seed'],
  ['fennel', ['tsp', 'pinch'], 'fennel seed'],
  ['ginger', ['pinch'], 'ground ginger'],
  ['garlic', ['pinch'], 'garlic granule'],
  ['chilli', ['pinch'], 'chilli flake'],
  ['dried chilli', SPOONS, 'chilli flake'],
  ['clove', ['pinch'], 'ground clove'],
  ['mustard', ['pinch'], 'mustard powder'],
  ['cinnamon', ['piece'], 'cinnamon stick'],
  ['cardamom', ['piece'], 'cardamom pod'],
  ['vanilla', ['piece'], 'vanilla pod'],
  ['vanilla', [...SPOONS, 'ml'], 'vanilla extract'],
  ['coconut', SPOONS, 'desiccated coconut'],
  ['coconut', ['ml', 'l'], 'coconut milk'],
  ['coffee', ['tsp'], 'instant coffee'],
];
const FORM_OF = new Map(
  FORMS.flatMap(([term, units, form]) => units.map((unit) => [`${term} ${unit}`, form])),
);
// Only the fresh thing can be chopped or grated.
const SAYS_FRESH = /\b(?:fresh|chopped|torn|snipped|sliced|grated|minced|lea(?:f|ves)|stalks?)\b/i;

/** The form that `unit` gives a bare term, unless the line's `wording` says fresh. Otherwise null. */
export function formFor(term, unit, wording) {
  const form = FORM_OF.get(`${term} ${unit}`);
  return form && !SAYS_FRESH.test(wording) ? form : null;
}

// How many times heavier each is once cooked.
// prettier-ignore
const SWELLS = new Map(Object.entries({
  rice: 3, basmati: 3, quinoa: 3, barley: 3, couscous: 2.5, bulgur: 2.5, wheat: 2.5, freekeh: 2.5,
  noodle: 2.4, pasta: 2.2, spaghetti: 2.2, linguine: 2.2, tagliatelle: 2.2, macaroni: 2.2,
  penne: 2.2, fusilli: 2.2, orzo: 2.2,
}));
const COOKED = /\b(?:cooked|boiled|steamed|leftover|left over|day old)\b/;
const COOKED_WORDS =
  /\b(?:cooked|boiled|steamed|leftover|left over|day old|cold|cooled|chilled|hot|warm|freshly|plain|and) /g;
const SOLD_COOKED = /\b(?:ready|pre|microwave|microwaveable|pouch|packet|sachet|fried)\b/;

/**
 * For a grain or pasta that `term` or `name` calls cooked: the dry good's `term`, and how much it
 * `swells`. Otherwise null.
 */
export function dryGoodOf(term, name) {
  const swells = SWELLS.get(term.slice(term.lastIndexOf(' ') + 1));
  const said = `${term} ${name}`;
  if (!swells || !COOKED.test(said) || SOLD_COOKED.test(said)) return null;
  return { term: term.replace(COOKED_WORDS, ''), swells };
}
