/** Dairy, eggs and what stands in for them. See index.js for what the fields mean. */

const BOX_OF_EGGS = {
  allow: 'white brown golden blue yolk hen',
  refuse: 'mini sliced pot protein',
  plural: 'always',
  tooSmall: 250,
};

// prettier-ignore
export const DAIRY = {
  second: '<cupboard>',
  each: 'buttermilk, clotted cream, fromage frais, quark, kefir, skyr, quail egg, duck egg',
  entries: {
    milk: { allow: 'semiskimmed cow <drinks>', refuse: 'pod', least: 500, onlyIf: { '<solid>': 'semiskimmed whole skimmed' } },
    'whole milk, fullfat milk': { allow: 'cow <drinks>', refuse: 'semiskimmed skimmed' },
    'semiskimmed milk': { allow: '<drinks>' },
    'skimmed milk': { allow: '<drinks>' },
    butter: { allow: 'salted unsalted slightly lightly', second: 'spreadable', least: 150 },
    'unsalted butter': { second: 'spreadable' },
    'salted butter': { allow: 'slightly lightly sea', second: 'spreadable' },
    cream: { only: 'double cream, single cream, whipping cream', instead: 'cream', onlyIf: { cream: 'double single whipping fresh <fresh>' } },
    'double cream': { instead: 'whipping cream' },
    'single cream': { sold: 'pouring cream' },
    'whipping cream': { instead: 'double cream' },
    'soured cream': { allow: 'set' },
    'creme fraiche': {},
    'yoghurt, natural yoghurt, plain yoghurt': { only: 'natural yoghurt, plain yoghurt, greek yoghurt', instead: 'yoghurt', allow: 'set lowfat pot recipe style', second: 'milk' },
    'greek yoghurt, greek style yoghurt': { only: 'greek yoghurt', allow: 'strained pot recipe style', second: 'milk' },
    egg: BOX_OF_EGGS,
    'large egg': { ...BOX_OF_EGGS, instead: 'egg' },
    'egg yolk': { ...BOX_OF_EGGS, only: 'egg', refuse: `${BOX_OF_EGGS.refuse} <liquid>` },
    'egg white': { or: 'egg', allow: 'liquid' },
    custard: { allow: '<cupboard> vanilla tinned', refuse: 'slice' },
    'margarine, baking spread': { sold: 'sunflower spread, baking block', allow: 'imitation vegan' },
  },
};

// prettier-ignore
export const CHEESE = {
  // Cheese in brine states a drained weight, as tins do.
  allow: 'cheese tinned',
  second: 'smoked <cupboard>',
  refuse: 'snack mini <liquid>',
  anyOrder: true,
  each: `ricotta, mascarpone, halloumi, paneer, burrata, brie, camembert, gruyere, emmental, comte, gouda,
    edam, manchego, taleggio, wensleydale, red leicester, double gloucester, roquefort, cottage cheese,
    grana padano`,
  entries: {
    'cheese, hard cheese': { only: 'cheddar', instead: 'cheese', allow: 'white', refuse: 'soft blue cottage' },
    'cheddar, cheddar cheese': { allow: 'white coloured strong', least: 100 },
    'parmesan, parmigiano reggiano, parmigiano': { instead: 'grana padano', allow: 'parmesan parmigiano reggiano grated' },
    'pecorino, pecorino romano': { allow: 'romano' },
    mozzarella: { allow: 'ball buffalo bufala', second: 'pearl' },
    feta: { allow: 'sheep goat milk', instead: 'greek style salad cheese' },
    'cream cheese, soft cheese': { sold: 'philadelphia', allow: 'soft cream white', refuse: 'french blue' },
    'goat cheese': { allow: 'soft log' },
    'blue cheese': { sold: 'stilton, gorgonzola, danish blue', allow: 'blue', refuse: 'white' },
    stilton: { allow: 'blue', refuse: 'white' },
    gorgonzola: { allow: 'dolce piccante blue' },
  },
};

// prettier-ignore
export const PLANT_DAIRY = {
  allow: 'vegan alternative longlife unsweetened sweetened lowsugar <drinks> drink milk',
  entries: {
    'oat milk, oat drink': { second: 'barista' },
    'soya milk, soy milk, soya drink': { second: 'barista' },
    'almond milk, almond drink': { second: 'barista roasted' },
    'vegan milk': { only: 'oat drink, soya drink, almond drink, oat milk, soya milk, almond milk' },
    'vegan butter, vegan spread, vegan margarine': { sold: 'vegan block', allow: 'imitation salted unsalted spreadable buttery sunflower olive', refuse: 'drink milk' },
    'vegan yoghurt, soya yoghurt': { allow: 'soya oat', second: 'coconut', refuse: 'drink' },
    'coconut yoghurt': { only: 'vegan coconut yoghurt', instead: 'coconut yoghurt', refuse: 'drink greek' },
    'vegan cream, soya cream, oat cream': { allow: 'imitation single double soya oat', refuse: 'drink' },
    'vegan cheese': { sold: 'vegan cheddar', allow: 'cheddar cheese flavour style grated', refuse: 'drink' },
  },
};
