/**
 * What things typically weigh, for counting packs only. Names are term keys (see terms.js), and a
 * term takes the entry for its longest known ending: "red onion" weighs what "onion" does.
 */

// Grams in one piece, for things that shops count as recipes do.
// prettier-ignore
const PIECES = {
  onion: 150, shallot: 35, 'banana shallot': 50, 'echalion shallot': 50, leek: 180, carrot: 80,
  'baby carrot': 20, parsnip: 120, potato: 175, 'baking potato': 250, 'jacket potato': 250,
  'new potato': 40, 'baby potato': 35, 'salad potato': 40, 'sweet potato': 250, turnip: 130,
  beetroot: 100, radish: 12, tomato: 90, 'cherry tomato': 15, 'baby plum tomato': 12,
  'beef tomato': 230, 'sun dried tomato': 8, 'sundried tomato': 8, pepper: 160, 'padron pepper': 10,
  chilli: 15, 'chilli pepper': 15, 'bird eye chilli': 3, 'dried chilli': 1, jalapeno: 20,
  'scotch bonnet': 10, courgette: 200, aubergine: 280, mushroom: 20, 'button mushroom': 10,
  'portobello mushroom': 70, 'flat mushroom': 70, 'brussel sprout': 15, 'pak choi': 120,
  'baby corn': 12, 'corn on the cob': 200, chicory: 90, lemongrass: 12, 'lemon grass': 12,
  apple: 150, 'cooking apple': 250, 'bramley apple': 250, pear: 160, banana: 120, orange: 180,
  lemon: 100, lime: 65, grapefruit: 300, clementine: 75, satsuma: 75, peach: 130, nectarine: 130,
  plum: 65, apricot: 45, 'dried apricot': 8, fig: 50, 'dried fig': 20, date: 10, 'medjool date': 22,
  prune: 10, kiwi: 75, 'kiwi fruit': 75, 'passion fruit': 35, avocado: 170, plantain: 250,
  strawberry: 15, raspberry: 4, cherry: 8, grape: 5, olive: 4, gherkin: 25, cornichon: 6,
  egg: 58, 'egg yolk': 18, 'egg white': 33, 'quail egg': 10,
  'bay leaf': 0.2, 'curry leaf': 0.1, 'lime leaf': 0.2, clove: 0.1, cardamom: 0.2, 'star anise': 1,
  peppercorn: 0.05, 'juniper berry': 0.1, cinnamon: 3, nutmeg: 5, gelatine: 1.7,
  anchovy: 4, prawn: 8, 'king prawn': 12, 'tiger prawn': 20, scallop: 25, mussel: 20,
  'lasagne': 18, 'filo pastry': 38, biscuit: 14, 'stock cube': 10, 'stock pot': 28,
};

// Grams in one piece, for things packed in whole pieces whose weight varies: a 240 g pack of
// salmon fillets holds two, and a 1.3 kg chicken is still one chicken.
// prettier-ignore
const PORTIONS = {
  chicken: 1500, duck: 2000, 'chicken breast': 170, 'chicken thigh': 110, 'chicken drumstick': 110,
  'chicken leg': 250, 'chicken wing': 80, 'duck breast': 170, 'duck leg': 220, steak: 225,
  'pork chop': 200, 'pork fillet': 450, 'pork loin steak': 130, 'lamb chop': 90, 'lamb cutlet': 75,
  'lamb shank': 400, sausage: 57, chipolata: 30, burger: 113, bacon: 28, 'streaky bacon': 20,
  ham: 25, 'parma ham': 14, prosciutto: 14, chorizo: 225, salmon: 125, cod: 130, haddock: 130,
  hake: 130, 'white fish': 130, 'sea bass': 90, 'sea bream': 90, trout: 120, mackerel: 90,
  'tuna steak': 120, mozzarella: 125, burrata: 150, feta: 200, halloumi: 225, camembert: 250,
  tofu: 300, pastry: 320, vanilla: 2, tortilla: 60, wrap: 60, pitta: 58, 'pitta bread': 58,
  naan: 130, 'naan bread': 130, flatbread: 70, bagel: 85, bun: 60, roll: 65, baguette: 300,
  ciabatta: 270, loaf: 800, noodle: 63, cauliflower: 650, broccoli: 350, cabbage: 900,
  'butternut squash': 1000, squash: 1000, pumpkin: 2000, swede: 700, celeriac: 750, fennel: 250,
  cucumber: 360, lettuce: 300, 'iceberg lettuce': 500, 'little gem': 100, 'gem lettuce': 100,
  mango: 350, pineapple: 1000, melon: 1100, watermelon: 2500, pomegranate: 280, coconut: 600,
};

// Things that a recipe counts in parts of what the shop sells: [grams in a part, grams in one sold].
// prettier-ignore
const PARTS = {
  garlic: [5, 50], celery: [50, 450], 'spring onion': [12.5, 100], 'salad onion': [12.5, 100],
  ginger: [25, 100], asparagus: [20, 250], 'tenderstem broccoli': [15, 200], rhubarb: [80, 400],
  bread: [40, 800], sourdough: [50, 500],
};
const HERBS =
  'basil chervil chive coriander dill mint oregano parsley rosemary sage tarragon thyme';
const SPRIG_AND_BUNCH = [1.5, 30];

// Grams in the tin that "1 piece" means.
// prettier-ignore
const TINS = {
  'chopped tomato': 400, chickpea: 400, 'chick pea': 400, 'kidney bean': 400, 'black bean': 400,
  'butter bean': 400, 'cannellini bean': 400, 'borlotti bean': 400, 'haricot bean': 400,
  'baked bean': 400, 'mixed bean': 400, 'white bean': 400, 'pinto bean': 400, butterbean: 400,
  'black eyed bean': 400, 'sweet corn': 200, jackfruit: 400, lentil: 400, 'coconut milk': 400, 'condensed milk': 397,
  'evaporated milk': 410, sweetcorn: 200, tuna: 145, sardine: 120,
};
const USUAL_TIN = { piece: 400, sold: 400, container: true };

// Grams in a millilitre, only where that hardly depends on the brand.
// prettier-ignore
const DENSITIES = {
  water: 1, milk: 1, buttermilk: 1, cream: 1, 'creme fraiche': 1, yoghurt: 1, yogurt: 1, kefir: 1,
  custard: 1, juice: 1, stock: 1, broth: 1, soup: 1, wine: 1, vinegar: 1, passata: 1, sauce: 1,
  'chopped tomato': 1, puree: 1, paste: 1, pesto: 1, salsa: 1, mustard: 1, tahini: 1, extract: 1,
  egg: 1, 'egg white': 1, 'egg yolk': 1, mayonnaise: 0.95, mayo: 0.95, oil: 0.92, ghee: 0.92,
  butter: 0.95, ketchup: 1.15, 'soy sauce': 1.15, honey: 1.4, syrup: 1.35, treacle: 1.4,
  'condensed milk': 1.3, 'ice cream': 0.55,
};

/** Millilitres of juice in one fruit. */
export const JUICE_PER_FRUIT = { lemon: 40, lime: 25, orange: 80 };

const tableOf = (entries, shape) =>
  Object.entries(entries).map(([name, value]) => [name, shape(value)]);
const ofParts = ([piece, sold]) => ({ piece, sold });
const WEIGHTS = new Map([
  ...tableOf(PIECES, (grams) => ({ piece: grams, sold: grams })),
  ...tableOf(PORTIONS, (grams) => ({ piece: grams, sold: grams, whole: true })),
  ...tableOf(TINS, (grams) => ({ piece: grams, sold: grams, container: true })),
  ...tableOf(PARTS, ofParts),
  ...HERBS.split(' ').map((herb) => [herb, ofParts(SPRIG_AND_BUNCH)]),
]);
const DENSITY = new Map(Object.entries(DENSITIES));

// Words that say which piece is meant, before or after the thing: "garlic clove", "rasher of bacon".
const PIECE_WORD =
  /^(?:clove|stick|stalk|sprig|leaf|rasher|slice|fillet|spear|pod|sheet|ball|nest|block|root|ring|bulb|head|bunch|zest)$/;
const ALL_OF_ONE = /\b(?:bulb|head|bunch|loaf|whole)\b/;
const IN_A_TIN = /\b(?:tin|tinned|can|canned)\b/;
const NO_LONGER_A_PIECE = /\b(?:ground|powder|flake|desiccated|(?:black|white|cayenne) pepper)\b/;

function longestEnding(table, words) {
  for (let start = 0; start < words.length; start += 1) {
    const found = table.get(words.slice(start).join(' '));
    if (found) return found;
  }
  return null;
}

/**
 * Grams in a recipe's piece of a term, and in one as `sold`. `whole` things are packed in whole
 * pieces, and a `container` piece is a tin. Null when the term has no typical weight.
 */
export function typicalWeight(key) {
  if (NO_LONGER_A_PIECE.test(key)) return null;
  const words = key.split(' ');
  let weight = longestEnding(WEIGHTS, words);
  if (words.length > 1 && PIECE_WORD.test(words.at(-1))) {
    const thing = longestEnding(WEIGHTS, words.slice(0, -1));
    const isFillet = words.at(-1) === 'fillet' && words.at(-2) === 'chicken';
    if (isFillet) weight = WEIGHTS.get('chicken breast');
    else if (thing && (!weight || words.at(-1) === 'clove')) weight = thing;
  }
  if (IN_A_TIN.test(key)) return weight?.container ? weight : USUAL_TIN;
  return weight && ALL_OF_ONE.test(key) ? { ...weight, piece: weight.sold, whole: true } : weight;
}

/** Grams in a millilitre of a term, or null when that isn't known. */
export function densityOf(key) {
  return longestEnding(DENSITY, key.split(' '));
}
