/**
 * What one of a thing typically weighs, in grams. Names are singular and lower case, as termKey
 * writes them, and a term takes the entry for its longest known ending: "red onion" weighs what
 * "onion" does.
 */

/** Things that shops count as recipes do. */
// prettier-ignore
export const PIECES = {
  // Vegetables
  onion: 150, 'baby onion': 20, 'button onion': 20, 'pearl onion': 10, 'pickling onion': 20,
  'pickled onion': 12, shallot: 30, 'banana shallot': 45, 'echalion shallot': 45, 'thai shallot': 10,
  leek: 165, 'baby leek': 35, carrot: 100, 'baby carrot': 15, 'chantenay carrot': 25, parsnip: 120,
  potato: 175, 'baking potato': 200, 'large baking potato': 300, 'jacket potato': 200,
  'waxy potato': 100, 'new potato': 40, 'baby potato': 35,
  'salad potato': 40, 'charlotte potato': 50, 'jersey royal': 35, 'jersey royal potato': 35,
  'roast potato': 50, 'sweet potato': 250, turnip: 130, beetroot: 100, 'cooked beetroot': 60,
  'baby beetroot': 35,
  radish: 12, salsify: 100, 'jerusalem artichoke': 60, 'artichoke heart': 30, artichoke: 60,
  tomato: 85, 'cherry tomato': 12, 'baby plum tomato': 10, 'small tomato': 40, 'beef tomato': 230,
  'beefsteak tomato': 230, 'dried tomato': 8, 'sundried tomato': 8, 'blushed tomato': 8,
  'sunblush tomato': 8, tomatillo: 35, pepper: 160, 'pointed pepper': 100, 'romano pepper': 100,
  'padron pepper': 8, 'piquillo pepper': 25, 'roasted pepper': 70, 'roasted red pepper': 70,
  chilli: 10, 'chilli pepper': 10, 'jalapeno pepper': 20, 'bonnet pepper': 10, 'habanero pepper': 10,
  'eye chilli': 2, 'birdseye chilli': 2, 'finger chilli': 4,
  'thai chilli': 2, jalapeno: 20, 'scotch bonnet': 10, habanero: 10, chipotle: 4, 'chipotle chilli': 4,
  courgette: 180, 'baby courgette': 30, aubergine: 280, 'baby aubergine': 50, okra: 10,
  mushroom: 20, 'button mushroom': 10, 'shiitake mushroom': 12, 'wild mushroom': 12, shiitake: 12,
  'portobello mushroom': 60, 'flat mushroom': 60, 'field mushroom': 60, chanterelle: 6, girolle: 6,
  morel: 5, cep: 40, 'brussel sprout': 15, sprout: 15, 'pak choi': 120, 'bok choi': 120, 'bok choy': 120,
  'baby corn': 11, babycorn: 11, 'baby sweetcorn': 11, cob: 200, chicory: 90, endive: 90,
  'green bean': 5, 'french bean': 4, 'fine bean': 3, 'runner bean': 20, 'long bean': 15, mangetout: 3,
  'snap pea': 4, 'asparagus tip': 10, lemongrass: 12, 'lemon grass': 12, 'water chestnut': 8,
  olive: 4, caper: 0.3, caperberry: 5, 'caper berry': 5, gherkin: 25, pickle: 30, cornichon: 6,
  // Fruit and nuts
  apple: 150, 'cooking apple': 250, 'bramley apple': 250, pear: 135,
  'mini apple': 90, quince: 250, banana: 120,
  orange: 180, lemon: 100, 'preserved lemon': 30, lime: 65, grapefruit: 300, clementine: 75,
  satsuma: 75, tangerine: 75, mandarin: 75, 'easy peeler': 75, kumquat: 12, peach: 130, nectarine: 130,
  plum: 65, greengage: 30, damson: 12, apricot: 45, 'dried apricot': 8, fig: 45, 'dried fig': 20,
  date: 8, 'medjool date': 22, prune: 9, kiwi: 75, 'kiwi fruit': 75, 'passion fruit': 35,
  passionfruit: 35, 'sharon fruit': 170, persimmon: 170, lychee: 15, physali: 4, avocado: 170,
  plantain: 250, strawberry: 15, raspberry: 4, blackberry: 6, gooseberry: 6, blueberry: 1.5,
  cranberry: 1.5, berry: 4, cherry: 8, 'glace cherry': 4, grape: 5, raisin: 0.5, sultana: 0.5,
  currant: 0.3, 'stem ginger': 18, nut: 2, almond: 1.2, hazelnut: 1.2, pistachio: 0.7, cashew: 1.5,
  peanut: 0.8, walnut: 4, 'pickled walnut': 25, pecan: 3, chestnut: 9,
  // Spices
  'bay leaf': 0.15, bayleaf: 0.15, 'curry leaf': 0.04, 'lime leaf': 0.1, clove: 0.1, cardamom: 0.2,
  'star anise': 1, peppercorn: 0.05, 'juniper berry': 0.1, juniper: 0.1, allspice: 0.1,
  'allspice berry': 0.1, 'spice berry': 0.1, seed: 0.05, cinnamon: 3, cassia: 3, nutmeg: 5, mace: 0.3,
  saffron: 0.002, 'bouquet garni': 1,
  // Eggs, fish and meat
  egg: 58, 'egg yolk': 18, yolk: 18, 'egg white': 33, 'quail egg': 10, anchovy: 3.5, sardine: 30,
  'fresh sardine': 80, prawn: 8, 'king prawn': 9, 'jumbo king prawn': 14, 'tiger prawn': 14, shrimp: 5, langoustine: 40,
  crayfish: 10, scallop: 18, 'king scallop': 30, mussel: 20, clam: 12, 'razor clam': 60, cockle: 8, oyster: 80,
  frankfurter: 35, 'fish finger': 28, meatball: 28, liver: 100, 'chicken liver': 35, 'duck liver': 45, 'cocktail sausage': 12,
  'mini mozzarella': 12, 'baby mozzarella': 12, bocconcini: 12,
  // The cupboard
  lasagne: 18, 'fresh lasagne': 40, cannelloni: 10, filo: 38, 'filo pastry': 38, wrapper: 6,
  'rice paper': 9, nori: 2.5, gelatine: 1.6, biscuit: 13, digestive: 15, amaretti: 6, cookie: 15,
  'amaretti biscuit': 6, cracker: 8, oatcake: 11, 'sponge finger': 7, 'trifle sponge': 20,
  meringue: 12, marshmallow: 7, 'sugar cube': 4, 'sugar lump': 4, 'tea bag': 2.5, teabag: 2.5,
  'ice cube': 20, 'vine leaf': 3, 'taco shell': 13, poppadom: 10, blini: 8, falafel: 20, 'stock cube': 10, 'stock pot': 28,
};

/**
 * Things packed in whole pieces whose weight varies: a 240 g pack of salmon fillets holds two, and
 * a 1.3 kg chicken is still one chicken.
 */
// prettier-ignore
export const PORTIONS = {
  // Birds and cuts
  chicken: 1500, duck: 2000, goose: 5000, turkey: 5000, 'guinea fowl': 1100, pheasant: 800,
  poussin: 450, partridge: 280, grouse: 320, pigeon: 280, quail: 160, rabbit: 1200, breast: 160,
  'chicken fillet': 160, 'chicken supreme': 200, 'chicken piece': 130, 'chicken portion': 200,
  'mini fillet': 45, thigh: 110, 'thigh fillet': 90, drumstick: 110, 'chicken leg': 250,
  'chicken wing': 80, 'duck leg': 220, 'pigeon breast': 50, 'partridge breast': 55,
  'duck fillet': 160, 'turkey fillet': 130, 'turkey breast': 800,
  steak: 225, 'fillet steak': 170, 'frying steak': 130, 'loin steak': 130,
  'pork steak': 130, 'lamb steak': 150, 'leg steak': 150, 'turkey steak': 110, escalope: 120,
  medallion: 80, chop: 180, 'lamb chop': 90, cutlet: 75, 'lamb shank': 400, 'pork fillet': 450,
  tenderloin: 450, 'lamb fillet': 200, 'neck fillet': 200, rib: 90, 'short rib': 300, 'beef rib': 300,
  cheek: 90, 'ox cheek': 400, 'beef cheek': 400, kidney: 60, sausage: 57, chipolata: 30, burger: 113,
  chorizo: 200, 'cooking chorizo': 60, 'chorizo sausage': 60, haggi: 450, 'black pudding': 230,
  // Joints
  joint: 1200, 'lamb leg': 2000, 'lamb shoulder': 1800, 'lamb rack': 400, 'lamb breast': 600,
  'pork shoulder': 1800, 'pork leg': 1500, 'turkey crown': 2200, hock: 900,
  // Fish, as fillets unless the name says otherwise
  fillet: 130, salmon: 125, cod: 130, haddock: 130, hake: 130, pollock: 130, halibut: 150, fish: 130,
  bass: 90, seabass: 90, bream: 90, trout: 120, mackerel: 90, herring: 90, kipper: 100, plaice: 120,
  'dover sole': 300, 'lemon sole': 280, 'sole fillet': 120,
  sole: 120, mullet: 100, 'tuna steak': 120, 'fresh tuna': 120, 'skate wing': 250, squid: 100,
  'salmon side': 900, lobster: 450, crab: 600, 'dressed crab': 120, fishcake: 110,
  // Dairy and bakery
  mozzarella: 125, burrata: 150, feta: 200, halloumi: 225, camembert: 250, 'goat cheese': 110,
  tofu: 300, pastry: 320, vanilla: 2, tortilla: 55, wrap: 60, pitta: 58, 'pitta bread': 58, naan: 130,
  'naan bread': 130, flatbread: 70, chapati: 45, bagel: 85, bun: 60, bap: 70, roll: 65, muffin: 65,
  crumpet: 50, croissant: 45, scone: 60, pancake: 30, waffle: 30, baguette: 300, ciabatta: 270,
  loaf: 800, noodle: 63,
  // Large vegetables and fruit
  cauliflower: 750, broccoli: 350, cabbage: 900, 'savoy cabbage': 700, 'sweetheart cabbage': 550,
  'pointed cabbage': 550, 'hispi cabbage': 550, 'chinese leaf': 650, 'chinese cabbage': 650,
  'cavolo nero': 200, squash: 1000,
  pumpkin: 2000, marrow: 1200, swede: 750, celeriac: 750, kohlrabi: 350, mooli: 500, daikon: 500,
  yam: 600, fennel: 250, 'globe artichoke': 350, cucumber: 360, lettuce: 300, iceberg: 500,
  'iceberg lettuce': 500, gem: 100, 'gem lettuce': 100, radicchio: 200, mango: 350, papaya: 400,
  pineapple: 1000, melon: 1100, watermelon: 2500, pomegranate: 280, coconut: 600,
};

/** Things that a recipe counts in parts of what the shop sells: [one part, one as sold]. */
// prettier-ignore
export const PARTS = {
  garlic: [5, 50], celery: [50, 450], 'spring onion': [12.5, 100], 'salad onion': [12.5, 100],
  scallion: [12.5, 100], ginger: [20, 100], galangal: [20, 100], asparagus: [20, 250],
  tenderstem: [15, 200], 'tenderstem broccoli': [15, 200], 'sprouting broccoli': [20, 200],
  rhubarb: [80, 400], chard: [25, 200], kale: [20, 200], spinach: [2, 250], watercress: [3, 85],
  rocket: [1, 60], cress: [1, 40], 'salad leaf': [5, 100],
};

/** Things that a recipe counts in slices: [one slice, one as sold]. */
// prettier-ignore
export const SLICES = {
  bread: [40, 800], toast: [40, 800], sourdough: [50, 500], brioche: [35, 400], bacon: [28, 300],
  'streaky bacon': [19, 270], pancetta: [8, 100], ham: [25, 120], 'parma ham': [14, 85],
  'serrano ham': [14, 85], prosciutto: [14, 85], salami: [6, 100], pepperoni: [3, 100],
  pastrami: [15, 100], 'smoked salmon': [25, 100], cheese: [25, 250], cheddar: [25, 350],
};

export const HERBS = `basil chervil chive coriander dill herb lovage marjoram mint oregano parsley
  rosemary sage sorrel tarragon thyme`.split(/\s+/);
export const SPRIG_AND_BUNCH = [1.5, 30];

/** Things of which one piece can only be a tin. */
// prettier-ignore
export const TINS = {
  'chopped tomato': 400, chickpea: 400, 'chick pea': 400, 'kidney bean': 400, 'black bean': 400,
  'butter bean': 400, 'cannellini bean': 400, 'borlotti bean': 400, 'haricot bean': 400,
  'flageolet bean': 400, 'baked bean': 400, 'mixed bean': 400, 'white bean': 400, 'pinto bean': 400,
  butterbean: 400, 'black eyed bean': 400, 'sweet corn': 200, sweetcorn: 200, jackfruit: 400,
  lentil: 400, 'coconut milk': 400, 'condensed milk': 397, 'evaporated milk': 410, tuna: 145,
};

/** The tins, where they aren't 400 g, of things that are also counted one by one. */
export const SMALL_TINS = { anchovy: 50, sardine: 120, mackerel: 125, salmon: 213, crab: 145 };

/** A piece cut from a thing, as a share of it: "lemon wedge". */
// prettier-ignore
export const CUTS = {
  half: 1 / 2, quarter: 1 / 4, wedge: 1 / 6, slice: 1 / 10, ring: 1 / 12, segment: 1 / 10,
  leaf: 1 / 10, strip: 1 / 10, ribbon: 1 / 10, twist: 1 / 8, floret: 1 / 15, chunk: 1 / 20,
};

/** A cook's rough measure, of whatever it is: "knob of butter". */
// prettier-ignore
export const ROUGH_MEASURES = {
  handful: 25, knob: 20, dollop: 25, scoop: 60, splash: 10, drizzle: 10, squeeze: 5, dash: 1,
  drop: 0.05, pinch: 0.3, turn: 0.1, grind: 0.1, sachet: 7, square: 8, shot: 25, part: 25, miniature: 50, glass: 175,
  ladle: 120, ladleful: 120,
};
