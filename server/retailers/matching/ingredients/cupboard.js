/** Baking, grains, pulses, tins, nuts and bread. See index.js for what the fields mean. */

const SHAPES =
  'penne, fusilli, rigatoni, farfalle, conchiglie, macaroni, spaghetti, linguine, tagliatelle';

// prettier-ignore
export const BAKING = {
  allow: 'baking tinned',
  second: '<snacks>',
  each: `cornflour, bicarbonate, creamoftartar, golden syrup, rye flour, spelt flour, rice flour,
    xanthan gum, rose water, orange blossom water, meringue nest`,
  entries: {
    'flour, plain flour, white flour': { only: 'plain flour', instead: 'flour', allow: 'white wheat', refuse: 'selfraising strong gram' },
    'selfraising flour': { allow: 'white wheat' },
    'strong flour, bread flour, strong white flour, strong white bread flour, strong bread flour': { sold: 'white bread flour', allow: 'white strong bread wheat', refuse: 'brown wholemeal seeded' },
    'wholemeal flour': { second: 'bread' },
    '00 flour, pasta flour': { allow: 'pasta pizza tipo' },
    'gram flour, chickpea flour, besan': { allow: 'gram chickpea besan flour' },
    'baking powder': { allow: 'glutenfree' },
    'sugar, white sugar, granulated sugar': { only: 'granulated sugar, white sugar', instead: 'caster sugar, sugar', allow: 'white cane' },
    'caster sugar': { sold: 'golden caster', allow: 'white golden cane' },
    'icing sugar': { allow: 'cane', refuse: 'royal' },
    'brown sugar, soft brown sugar': { instead: 'muscovado sugar, demerara sugar', allow: 'soft light dark cane' },
    'light brown sugar, light soft brown sugar, soft light brown sugar': { instead: 'light muscovado sugar', allow: 'soft cane' },
    'dark brown sugar, dark soft brown sugar, soft dark brown sugar': { instead: 'dark muscovado sugar', allow: 'soft cane' },
    'muscovado sugar, muscovado': { allow: 'light dark brown cane sugar' },
    'demerara sugar, demerara': { allow: 'cane sugar brown' },
    honey: { allow: 'clear runny set blossom acacia wildflower blend', refuse: 'hot', isAlsoAFlavour: true },
    'maple syrup': { allow: 'amber dark golden' },
    'agave syrup, agave nectar, agave': { allow: 'syrup nectar light' },
    'treacle, black treacle, molasses': { allow: 'black tinned' },
    'yeast, dried yeast, fastaction yeast, instant yeast, fastaction dried yeast': { sold: 'fastaction', allow: 'dried fastaction active instant sachet tinned bread', refuse: 'nutritional' },
    'nutritional yeast': { allow: 'flake b12' },
    'yeast extract, marmite': { allow: 'yeast extract spread' },
    'vanilla extract, vanilla essence, vanilla': { only: 'vanilla extract', instead: 'vanilla essence, vanilla paste, vanilla flavouring', allow: 'bean bourbon seed' },
    'vanilla pod, vanilla bean': { allow: 'bourbon' },
    'vanilla paste, vanilla bean paste': {},
    'almond extract, almond essence': { instead: 'almond flavouring' },
    'cocoa powder, cocoa': { instead: 'cacao powder', allow: '<drinks> unsweetened dark', refuse: '<liquid>' },
    gelatine: { allow: 'leaf sheet powder powdered sachet platinum', second: 'beef pork' },
    marzipan: { allow: 'golden white' },
    'condensed milk': { allow: 'sweetened tinned' },
    'evaporated milk': { allow: 'tinned' },
    'puff pastry': { allow: 'readyrolled sheet allbutter frozen', refuse: 'slice' },
    'shortcrust pastry, pastry': { only: 'shortcrust pastry', allow: 'readyrolled sheet allbutter frozen' },
    'filo pastry, filo': { allow: 'readyrolled sheet frozen pastry' },
    'breadcrumb, dried breadcrumb': { allow: 'white golden panko dried' },
    'panko breadcrumb, panko': { allow: 'breadcrumb japanese style' },
    jam: { only: 'strawberry jam, raspberry jam', instead: 'jam' },
    marmalade: { allow: 'orange seville shred' },
    'peanut butter': { allow: 'roast roasted dark deep salted unsalted lowsugar' },
    marshmallow: { allow: '<snacks> pink white mini' },
    crouton: { allow: 'sea salt black pepper salted baked', second: 'garlic herb' },
    'stem ginger': { allow: 'tinned' },
    'mixed peel, candied peel': {},
  },
};

// prettier-ignore
export const CHOCOLATE = {
  allow: '<snacks> bar baking cocoa solid',
  refuse: 'hot mini slice <liquid>',
  second: '<fresh> <bakery> pouch bag',
  isAlsoAFlavour: true,
  least: 80,
  entries: {
    chocolate: { only: 'dark chocolate, plain chocolate, milk chocolate', instead: 'chocolate' },
    'dark chocolate, plain chocolate': { allow: 'dark intense', second: 'chip', refuse: 'white' },
    'milk chocolate': { second: 'chip', refuse: 'white dark' },
    'white chocolate': { second: 'chip', refuse: 'dark' },
    'chocolate chip, chocolate chunk': { allow: 'dark milk pouch bag', refuse: 'bar <bakery>' },
    'digestive biscuit, digestive': { allow: 'biscuit', refuse: 'bar cocoa dark' },
    'ginger biscuit, ginger nut, gingernut': { allow: 'biscuit', refuse: 'bar cocoa dark' },
    'tortilla chip': { allow: 'salted lightly', refuse: 'bar' },
  },
};

// prettier-ignore
export const NUTS_AND_DRIED_FRUIT = {
  allow: '<snacks> nut unsalted',
  second: 'roasted toasted',
  refuse: '<liquid> hot',
  plural: 'byWeight',
  isAlsoAFlavour: true,
  each: 'ground almond, pine nut, brazil nut, mixed nut, pumpkin seed, sunflower seed, poppy seed, chia seed, mixed seed',
  entries: {
    almond: { allow: 'blanched', second: 'flaked' },
    'flaked almond, sliced almond': { allow: 'toasted' },
    walnut: { allow: 'half piece kernel' },
    'pecan, pecan nut': { allow: 'half piece' },
    hazelnut: { allow: 'blanched roasted chopped kernel' },
    'cashew, cashew nut': { allow: 'piece' },
    'pistachio, pistachio nut': { allow: 'kernel shelled' },
    'macadamia, macadamia nut': {},
    peanut: { allow: 'blanched kernel roasted redskin red skin' },
    chestnut: { allow: 'cooked peeled roasted' },
    'sesame seed, sesame': { only: 'sesame seed', plural: false, allow: 'white toasted hulled' },
    flaxseed: { plural: false, allow: 'milled ground golden brown seed' },
    'coconut, desiccated coconut': { only: 'desiccated coconut', instead: 'coconut', plural: false, allow: 'unsweetened', refuse: '<drinks>', second: 'flake' },
    raisin: { allow: 'dried' },
    sultana: { allow: 'dried golden' },
    currant: { allow: 'dried', refuse: 'red black' },
    date: { allow: 'dried medjool deglet nour soft' },
    prune: { allow: 'dried soft', second: 'tinned' },
    'dried apricot': { sold: 'soft apricot, readytoeat apricot', allow: 'soft dried' },
    'dried fig': { sold: 'soft fig', allow: 'soft dried' },
    'dried cranberry': { allow: 'sweetened' },
    'dried fruit, mixed dried fruit': { allow: 'mixed mix', plural: false },
    'glace cherry': { allow: 'red' },
  },
};

// prettier-ignore
export const GRAINS = {
  allow: 'dried grain',
  // Rice and grains in packs this small are nearly always cooked pouches.
  least: 300,
  refuse: '<liquid> pot',
  second: '<fresh> <bakery>',
  each: 'pearl barley, wild rice, sushi rice, paella rice, pudding rice, buckwheat, freekeh',
  entries: {
    'rice, white rice, long grain rice': { only: 'long grain rice, basmati rice, white rice', instead: 'rice', allow: 'white long easycook' },
    'basmati rice, basmati': { allow: 'white long rice easycook indian' },
    'brown rice, wholegrain rice': { allow: 'basmati long easycook brown wholegrain' },
    'jasmine rice, thai rice': { sold: 'fragrant rice', allow: 'thai white' },
    'risotto rice, arborio rice, carnaroli rice': { allow: 'risotto arborio carnaroli' },
    couscous: {},
    quinoa: { allow: 'white', least: 260 },
    'bulgur wheat, bulgur': { allow: 'wheat' },
    'polenta, cornmeal': { allow: 'cornmeal coarse' },
    semolina: { allow: 'coarse', second: 'flour' },
    'oat, porridge oat, rolled oat': { allow: 'porridge porage rolled wholegrain', refuse: 'sachet', plural: 'always' },
  },
};

// prettier-ignore
export const PASTA = {
  allow: 'dried pasta durum wheat bronze die rigate quill tube twist bow shell spiral',
  second: '<fresh> egg',
  refuse: 'pot',
  anyOrder: true,
  each: `${SHAPES}, pappardelle, fettuccine, orzo, orecchiette, bucatini`,
  entries: {
    pasta: { sold: SHAPES, allow: 'shape', least: 250 },
    'lasagne sheet, lasagne': { only: 'lasagne sheet, lasagne pasta', allow: 'sheet' },
    gnocchi: { allow: 'potato <fresh>' },
    noodle: { allow: 'egg nest', second: 'rice udon wok straight to', least: 150 },
    'egg noodle': { allow: 'nest' },
    'rice noodle': { allow: 'nest vermicelli flat ribbon thai stick', least: 150 },
    'udon noodle, udon': { allow: 'noodle wok straight to', least: 150 },
    'soba noodle, soba': { allow: 'noodle buckwheat', least: 190 },
  },
};

// prettier-ignore
export const TINS_AND_PULSES = {
  allow: 'tinned',
  second: 'dried',
  // Without "in water", a bigger bag of pulses is a dried one.
  most: 450,
  each: `butterbean, cannellini bean, borlotti bean, haricot bean, pinto bean, blackeye bean, mixed bean,
    chickpea, black bean, coconut cream, creamed coconut, mushy pea, refried bean, tempeh, seitan`,
  entries: {
    'chopped tomato, tinned tomato': { only: 'chopped tomato', instead: 'peeled plum tomato, tinned tomato', allow: 'polpa plum' },
    'plum tomato, tinned plum tomato, peeled plum tomato': { allow: 'peeled', refuse: 'baby' },
    'passata, tomato passata, sieved tomato': { allow: 'tomato sieved', most: Infinity },
    'tomato puree, tomato paste': { allow: 'concentrate tube double' },
    'coconut milk': { refuse: 'vegan longlife unsweetened chilled', most: 600 },
    kidneybean: { allow: 'red' },
    'white bean': { sold: 'cannellini bean, haricot bean, butterbean' },
    'baked bean': { allow: 'sauce' },
    lentil: { allow: 'red green brown split dried', most: Infinity },
    'red lentil': { allow: 'split dried', most: Infinity },
    'green lentil, brown lentil': { allow: 'dried', most: Infinity },
    'puy lentil': { instead: 'green lentil, lentille verte', allow: 'dried cooked green', most: Infinity },
    'split pea': { allow: 'yellow green dried', most: Infinity },
    tofu: { allow: 'naked', second: 'silken smoked', most: Infinity },
    jackfruit: { allow: 'young green piece' },
    'porcini, porcini mushroom, dried porcini, dried porcini mushroom': { allow: 'dried mushroom' },
    'nori, nori seaweed': { allow: 'sushi seaweed sheet dried roasted toasted' },
  },
};

const LOAF = 'bread loaf sliced soft toastie bloomer batch tinned';
const BAKED = 'baked stonebaked stone';

// prettier-ignore
export const BREAD = {
  allow: `white ${BAKED}`,
  each: 'crumpet, croissant, english muffin, poppadom, taco shell, pizza base',
  entries: {
    'bread, sliced bread': { sold: 'white loaf, wholemeal loaf', allow: `${LOAF} wholemeal`, least: 350 },
    'white bread, white loaf': { sold: 'sliced white, toastie white', allow: LOAF, least: 350 },
    'wholemeal bread, brown bread, wholemeal loaf': { allow: LOAF, least: 350 },
    'crusty bread': { sold: 'baguette, bloomer, crusty loaf', allow: `${LOAF} crusty` },
    'sourdough, sourdough bread, sourdough loaf': { allow: LOAF },
    'rye bread': { allow: LOAF },
    brioche: { allow: LOAF },
    'baguette, french stick': { allow: 'bread crusty' },
    ciabatta: { allow: 'bread loaf', second: 'roll' },
    focaccia: { allow: 'bread', second: 'rosemary sea salt' },
    'pitta, pitta bread': { allow: 'bread wholemeal soft' },
    'naan, naan bread': { allow: 'bread', second: 'garlic coriander' },
    flatbread: { allow: 'folded style' },
    'chapati, chapatti, roti': {},
    bagel: { allow: 'sliced soft' },
    'tortilla, tortilla wrap, flour tortilla, wrap': { only: 'tortilla wrap, flour tortilla, plain wrap, white wrap, wheat tortilla, plain tortilla', instead: 'tortilla', allow: 'soft wheat flour tortilla wrap' },
    'corn tortilla': { allow: 'soft wrap', second: 'wheat' },
    'burger bun, burger roll': { sold: 'brioche bun', allow: 'brioche seeded sesame sliced soft' },
    'bread roll, roll': { only: 'bread roll, white roll, wholemeal roll, white bap', allow: 'soft crusty sliced' },
  },
};
