import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { sizeInName } from '../../../core/packSize.js';
import { termKey } from '../../../core/terms.js';
import { animalOf } from './animalOf.js';
import { FOODS } from './foods.js';
import { rightProducts } from './rightProducts.js';
import { searchPhrases } from './searchPhrases.js';
import { verdictsOn } from './verdicts.js';

/** A product from "name" or "name @ category". Every name here is made up. */
function productOf(text) {
  const [productName, category = ''] = text.split(' @ ');
  return {
    productName,
    category,
    packSize: sizeInName(productName),
    animal: animalOf(productName),
    text,
  };
}
const verdictOn = (term, text) => verdictsOn(term, [productOf(text)])[0].verdict;
/** What the build chooses from: the right products, or else the nearest. */
function accepted(term, texts) {
  const judged = verdictsOn(term, texts.map(productOf));
  const least = Math.min(...judged.map(({ distance }) => distance));
  return judged
    .filter(({ verdict, distance }) => verdict !== 'wrong' && distance === least)
    .map(({ product }) => product.text);
}
const split = (list) =>
  list
    .split('|')
    .map((text) => text.trim())
    .filter(Boolean);

// [term, right products, wrong products]. A wrong one is refused even when nothing else is stocked.
// prettier-ignore
const SHELVES = [
  ['onion', "Onions 1kg | Sainsbury's Onions Loose | ASDA Versatile & Flavoursome Brown Onions 1kg | NATURE'S PICK Brown Onions 3 Pack | Orange Hill Farms Onions 1kg | Morrisons Wonky Onions (Min 1kg)",
    'Zorba Sage & Onion Stuffing Mix 85g | Zorba Onion Rings 375g | Zorba Spring Onions 100g | Zorba Crispy Fried Onions 100g | Zorba Pickled Onions 440g | Zorba Onion Quorbles 200g | Zorba Cheese & Onion 6 x 25g'],
  ['butter', 'COWBELLE British Salted Butter 250g | essential Waitrose Unsalted Dairy Butter 250g',
    "Zorba Butter Beans 400g | Zorba Peanut Butter 340g | Zorba All Butter Shortbread 200g | Zorba Butter Mints 200g | Zorba Shea Body Butter 200ml | Zorba Garlic Butter 100g"],
  ['ginger', "Sainsbury's Root Ginger Loose | ASDA Fiery & Aromatic Ginger 100g",
    'Zorba Ginger Beer 2L | Zorba Ginger Nuts 300g | Zorba Ground Ginger 30g | Zorba Stem Ginger in Syrup 350g | Zorba Ginger 330ml'],
  ['chicken breasts', "Sainsbury's 640g British Fresh Skinless & Boneless Chicken Breast Fillets | ASHFIELDS British Chicken Breast Fillets 1kg | ASDA Tender Chicken Breasts (Typically 0.6kg)",
    'Zorba Chicken Breast 70g @ Pets | Zorba Chicken Breast Cat Food 70g | Zorba Breaded Chicken Breasts 300g | Zorba Cooked Chicken Breast Slices 200g | Zorba Vegan Chicken Breast 180g | Zorba Chicken Breast in Jelly 85g | Zorba Chicken Breasts with Leeks 400g'],
  ['carrots', 'ASDA Sweet & Crunchy Carrots 1kg | Waitrose Duchy Organic Carrots | Carrots, Class 1 500g',
    'Zorba Carrot Cake | Zorba Carrots 4+ Months 70g | Zorba Carrots 70g @ Baby & Toddler | Zorba Carrots in Water 300g | Zorba Peas & Carrots 500g'],
  ['milk', "Semi Skimmed Milk 1l | Sainsbury's British Whole Milk 2.27L (4 pint) | COWBELLE Semi Skimmed Milk 1.7% Fat 2 Pints",
    'Zorba Milk Chocolate 100g | Zorba Coconut Milk 400ml | Zorba Condensed Milk 397g | Zorba Banana Milk 1L | Zorba First Infant Milk 200ml | Zorba Cat Milk 200ml'],
  ['eggs', "6 Free Range Eggs | Sainsbury's British Free Range Eggs Large x6 | MEREVALE Medium Eggs 12 Pack",
    'Zorba 2 Scotch Eggs 226g | Zorba Egg Noodles 250g | Zorba Chocolate Eggs 80g | Zorba Egg Mayonnaise 200g | Zorba Fried Eggs 100g | Zorba Quail Eggs x12'],
  ['fresh coriander', "Sainsbury's Fresh Packed Coriander 30g | ASDA Fragrant Coriander 30g | Zorba Growing Coriander Plant | Fresh Coriander 30g @ Herbs & Spices",
    'Zorba Ground Coriander 36g | Zorba Coriander Seeds 25g'],
  ['dried thyme', 'Zorba Dried Thyme 20g | COOK by ASDA Thyme 17g | Morrisons Thyme 25g @ Food Cupboard', 'Zorba Thyme & Onion Stuffing 85g'],
  ['ground cumin', 'READY, SET…COOK! Ground Cumin 40g | Zorba Cumin Powder 100g | Zorba Cumin, Ground 43g', 'Zorba Cumin Crackers 100g'],
  ['olive oil', "Sainsbury's Olive Oil, Extra Virgin 500ml | SOLESTA Olive Oil 750ml", 'Zorba Tuna in Olive Oil 160g | Zorba Olive Oil Spray 190ml | Zorba Olive Oil Spread 500g | Zorba Garlic Infused Olive Oil 250ml'],
  ['potatoes', 'ASDA Fluffy & Golden Baking Potatoes 4 Pack | Zorba Maris Piper Potatoes 2kg', 'Zorba Sweet Potatoes 1kg | Zorba Roast Potatoes 800g | Zorba Potato Salad 300g | Zorba Dauphinoise Potatoes 400g'],
  ['apples', 'ASDA Crisp & Juicy Gala Apples 6 Pack', 'Zorba Apple Crisps 20g | Zorba Apple Juice 1L | Zorba Toffee Apples'],
  ['red pepper', "Sainsbury's Red Pepper", 'Zorba Red Pepper Houmous 200g | Zorba Ground Black Pepper 25g'],
  ['chickpeas', "Zorba Chick Peas in Water 400g (240g*) | Chickpeas 400g", 'Zorba Chickpea Curry 400g | Zorba Chickpeas in Tomato Sauce 400g'],
  ['chopped tomatoes', 'Zorba Chopped Tomatoes in Rich Tomato Juice 4 x 400g', 'Zorba Chopped Tomatoes with Herbs 400g | Zorba Salad Tomatoes 6 Pack'],
  ['beef mince', "Sainsbury's British or Irish 5% Fat Beef Mince 500g | Zorba Lean Minced Beef 500g | Zorba Steak Mince, 12% Fat 500g", 'Zorba Meat Free Mince 350g | Zorba Beef & Pork Mince 500g | Zorba Minced Beef Pie 150g | Zorba Mince Pies x6'],
  ['sausages', "Sainsbury's Butcher's Choice British Pork Sausage x8 454g", 'Zorba Sausage Rolls x6 | Zorba Vegetarian Sausages 270g | Zorba Beans & Sausages 400g'],
  ['double cream', 'Zorba Fresh Double Cream 300ml', 'Elmlea Double Cream 270ml | Zorba Double Cream Alternative 250ml | Zorba Single Cream 300ml'],
  ['milk chocolate', 'Zorba Milk Chocolate Bar 100g @ Sweets, Treats & Snacks', 'Zorba Chocolate Milk 1L | Zorba Milk Chocolate Digestives 300g'],
  ['chicken stock', 'QUIXO Chicken Stock Cubes 120g | Zorba Stock Pots Chicken 4 x 28g', 'Zorba Meat-Free Chicken Flavour Stock Cubes 71g | Zorba Vegetable Stock Cubes 100g'],
  ['vegetable stock', 'Zorba Vegan Vegetable Stockpots 4 Pack | Zorba Veg Bouillon Powder 150g', 'Zorba Chicken & Vegetable Stock 500ml'],
  ['white wine', 'Zorba Creek Marlborough Sauvignon Blanc 75cl @ Beer, Wine & Spirits | Zorba Dry White Wine 75cl', 'Zorba White Wine Vinegar 350ml | Zorba Pinot Grigio Blush 75cl | Zorba Chardonnay 0.0% 75cl | Zorba White Wine Glasses x4 | Zorba White Wine Stock Pots 4 x 28g'],
  ['parmesan', 'Zorba Parmigiano Reggiano Cheese D.O.P. 200g', 'Zorba Parmesan Crackers 100g'],
  ['aubergine', 'Zorba Eggplant Each', 'Zorba Aubergine Dip 150g'],
  ['spring onions', 'Zorba Salad Onions Bunch', 'Zorba Onions 1kg'],
  ['egg yolks', 'Zorba Large Eggs x6', 'Zorba Egg Custard Tarts x4'],
  ['garlic cloves', 'Zorba Garlic Bulb Each', 'Zorba Whole Cloves 30g | Zorba Garlic Bread 200g'],
  ['leg of lamb', 'Zorba British Lamb Half Leg Joint', 'Zorba Lamb Shoulder Joint'],
  ['vegan mince', 'Zorba Plant-Based Mince 350g | Plant Pioneers Meat Free Mince 454g', 'Zorba Beef Mince 500g | Quorn Mince 300g'],
  ['oat milk', 'Zorba Oat Drink 1L @ Drinks', 'Zorba Whole Milk 1L | Zorba Chocolate Oat Drink 1L'],
  ['2 large onions, finely chopped', 'Onions 1kg', 'Onion Chutney 300g'],
  ['dark chocolate 70% cocoa', 'Zorba 70% Dark Chocolate Bar 100g', 'Zorba Milk Chocolate 100g'],
  ['oats', 'Zorba Scottish Porridge Oats 1kg', 'Zorba Wholegrain & Oat 400g'],
  ['coconut milk', 'Zorba Coconut Milk 400ml', 'Zorba Coconut Dairy Alternative Milk 750ml'],
  ['lemons', 'Zorba Unwaxed Lemons x4', 'Zorba Greek Style Lemon 450g | Zorba Dairy Free Lemon 400g'],
  ['strawberries', 'Zorba Strawberries 400g | Strawberry 400g', 'Light & Lovely Strawberry 4 x 115g'],
  ['basmati rice', 'GOLDEN FURROW Basmati Rice 1kg | THE CAKE SHOP Basmati Rice 1kg', 'BBQ Basmati Rice 250g'],
  // Praise, advice and packaging
  ['mango', 'ASDA Tropical & Juicy Mango | Zorba Mango Each | ASDA Quorbly & Ripe Mango (Shape and size may vary)', 'Zorba Mango Chutney 340g'],
  ['floury potatoes', 'Zorba Maris Piper Potatoes (Great for Roasting) 2kg', 'Zorba Sweet Potatoes 1kg'],
  ['mozzarella', 'Zorba Mozzarella 210g (125g drained)', 'Zorba Breaded Mozzarella 200g'],
  ['golden syrup', 'Zorba Golden Syrup Tin 454g', 'Zorba Golden Syrup Cake 300g'],
  ['peanut butter', 'Pure Roasted Peanut Butter 340g', 'Zorba Peanut Butter Cups 80g'],
  ['red peppers', 'Sweet Pointed Red Peppers 2 Pack', 'Zorba Red Pepper Soup 600g'],
  ['sea salt', 'Zorba Sea Salt Flakes 250g', 'Zorba Dead Sea Salt 1kg'],
  // Only the pack or the aisle tells these apart
  ['mayonnaise', 'Free Range Egg Mayonnaise 470ml | Zorba Egg Mayonnaise 400g @ Condiments | Zorba Mayonnaise Made With Free Range Eggs 500ml',
    'Free Range Egg Mayonnaise 220g | Zorba Egg Mayonnaise 220g @ Chilled'],
  ['lime juice', 'Zorba Lime Juice 250ml | Zorba Limes x5', 'Zorba Lime 750ml | Zorba Lime 135g'],
  ['honey', 'Zorba Clear Honey 340g', 'Zorba Honey 70cl'],
  ['turmeric', 'Zorba Ground Turmeric 45g', 'Turmeric 500mg | Zorba Turmeric 30 Pack'],
  ['salmon', 'Zorba Salmon Fillets 240g', 'Zorba Salmon 85g'],
  ['eggs', 'The Happy Egg Co. 6 Large Eggs', 'Zorba Eggs 80g | Zorba Egg | Fillable Eggs 12 Pack'],
  ['milk', 'Zorba Whole Milk 4 Pints', 'Zorba Smooth Milk 42g'],
  // Flavours, scents and colours
  ['pistachios', 'Zorba Pistachios 100g | Zorba Pistachio Kernels 100g', 'Zorba Zing Pistachio 100g | Zorba Zing - Pistachio 100g'],
  ['walnuts', 'Zorba Walnut Halves 200g', 'Zorba Quorble Zing Set - Walnut | Zorba Cushion Walnut'],
  ['tomatoes', 'Zorba Tomatoes x6 @ Fruit, Veg & Flowers', 'Grow Your Own Tomatoes | Zorba Tomatoes @ Garden & Outdoor'],
  ['sweet potato', 'Zorba Sweet Potatoes 1kg @ Sweet Potatoes', 'Zorba Sweet Potato Fries 500g'],
  // Terms as editors type them
  ['large free-range eggs', 'Zorba Large Free Range Eggs x6', 'Zorba Large Free Range Egg Noodles 250g'],
  ['fresh flat-leaf parsley leaves', 'Zorba Flat Leaf Parsley 30g', 'Zorba Parsley Sauce 200g'],
  ['unsalted butter (softened)', 'Zorba Unsalted Butter 250g', 'Zorba Unsalted Butter Biscuits 250g'],
  ['chicken thigh fillets', 'Zorba Chicken Thigh Fillets 600g | Zorba Boneless Chicken Thighs 600g', 'Zorba Chicken Thighs 1kg | Zorba Bone In Chicken Thighs 1kg'],
  ['boneless, skinless chicken thighs', 'Zorba Chicken Thigh Fillets 600g', 'Zorba Chicken Thighs 1kg'],
  ['chicken or vegetable stock', 'Zorba Chicken Stock Cubes 100g', 'Zorba Whole Chicken 1.5kg'],
  ['fresh or frozen peas', 'Zorba Garden Peas 900g @ Frozen', 'Zorba Mushy Peas 300g'],
  ['zest and juice of 1 lime', 'Zorba Limes x5', 'Zorba Lime Juice 250ml'],
  ['thumb-sized piece of ginger', 'Zorba Root Ginger 100g', 'Zorba Ginger Beer 2L'],
  ['gammon joint', 'Zorba Unsmoked Gammon Joint 750g', 'Zorba Gammon Steaks 300g'],
  ['0% fat Greek yoghurt', 'Zorba 0% Natural Fat Free Greek Style Yogurt 500g', 'Zorba Fat Free Cherry Greek Yogurt 500g'],
  ['cream of mushroom soup', 'Zorba Cream of Mushroom Soup 400g', 'Zorba Cream of Tomato Soup 400g'],
  ['green sauce', 'Zorba Green Sauce 200g', 'Zorba Brown Sauce 450g | Zorba Tartare Sauce 200g'],
  ['chocolate ice cream', 'Zorba Chocolate Ice Cream 900ml @ Frozen', 'Zorba Chocolate Cream 200g'],
  // Bare names, in whatever aisle
  ['cheese', 'Cheese 200g @ grocery', 'Cheese 200g @ pets'],
  ['rice', 'Rice 250g | Rice 1kg @ misc', 'Rice Pudding 400g'],
  // Terms that no table lists
  ['kumquats', 'Zorba Kumquats 200g', 'Zorba Kumquat Marmalade 340g'],
  ['reblochon', 'Zorba Reblochon Cheese 240g', 'Zorba Reblochon Cheese Tart 300g'],
  ['dried mixed fruit', 'Zorba Mixed Dried Fruit 500g', 'Zorba Fruit & Nut Mix 200g @ Snacks'],
  ['pineapple from a can', 'Zorba Pineapple Slices in Juice 227g', 'Pineapple Each @ Fruit & Veg'],
  ['duck eggs', 'Zorba Free Range Duck Eggs x6', 'Zorba Eggs x6'],
  ['plum sauce', 'Zorba Plum Sauce 250ml', 'Zorba Plums 400g | Zorba Duck in Plum Sauce 400g'],
  ['kitchen foil', 'Zorba Kitchen Foil 10m @ Household', 'Zorba Foil Balloon @ Household'],
  ['test ingredient 7', 'Test Ingredient 7 500g | Test Ingredient 7 500g @ whatever', 'Test Ingredient 70 500g | Test Ingredient 1 7 Pack | Test Ingredient 17 7g'],
];

describe('verdictsOn', () => {
  for (const [term, right, wrong] of SHELVES) {
    test(`${term}: takes the thing itself and nothing that only mentions it`, () => {
      const judged = (list) => split(list).map((text) => `${verdictOn(term, text)}: ${text}`);
      const all = (verdict, list) => split(list).map((text) => `${verdict}: ${text}`);
      assert.ok(right && wrong);
      assert.deepEqual(judged(`${right} | ${wrong}`), [
        ...all('right', right),
        ...all('wrong', wrong),
      ]);
    });
  }

  // prettier-ignore
  const SECOND_BEST = [
    ['spinach', 'Zorba Baby Spinach 200g', 'Zorba Spinach 900g @ Frozen'],
    ['fresh coriander', 'Morrisons Coriander 30g', 'Zorba Coriander Leaf 7g'],
    ['ground cumin', 'Zorba Ground Cumin 40g', 'Zorba Cumin Seeds 37g'],
    ['unsalted butter', 'Zorba Unsalted Butter 250g', 'Zorba Salted Butter 250g'],
    ['red pepper', "Sainsbury's Red Pepper", "Sainsbury's Mixed Peppers (Colours may vary) x3"],
    ['dried mint', 'Morrisons Dried Mint 16g', 'Zorba Mint Collection 200g @ Food Cupboard'],
    ['butter', 'Zorba Salted Butter 250g', 'Zorba Plant Based Butter 200g'],
    ['worcestershire sauce', 'Zorba Worcester Sauce 150ml', 'Zorba Vegan Worcester Sauce 150ml'],
    ['rocket', 'Morrisons Wild Rocket 60g', 'Morrisons Rocket & Baby Leaves 80g'],
    ['cornichons', 'Zorba Mini Cornichons 340g', 'Zorba Pickled Gherkins 680g'],
    ['basil', 'Morrisons Basil 30g', 'Zorba Dried Basil 14g'],
    ['crème fraîche', 'Zorba Creme Fraiche 300ml', 'Zorba Half Fat Crème Fraîche 300ml'],
    ['basmati rice', 'Zorba Basmati Rice 1kg', 'Zorba Basmati Rice 250g'],
    ['salmon', 'Zorba Salmon Fillets x2 240g', 'Zorba Wild Salmon 213g @ Tins & Cans'],
    ['chickpeas', 'Zorba Chickpeas in Water 400g', 'Zorba Chickpeas 2kg'],
    ['tomatoes', "Morrisons Salad Tomatoes x6", 'Morrisons Quorble Tomatoes 200g'],
    ['honey', 'Morrisons Honey 340g', 'Zorba Zing Honey 150g'],
    ['sage', 'Morrisons Dried Sage 12g', 'Zorba Sage'],
    ['dried thyme', 'Morrisons Dried Thyme 16g', 'Morrisons Thyme 20g @ Fruit & Veg'],
    ['curry powder', 'Zorba Medium Curry Powder 80g', 'Zorba Hot Curry Powder 80g'],
    ['medium curry powder', 'Zorba Medium Curry Powder 80g', 'Zorba Mild Curry Powder 80g'],
    ['chorizo', 'Zorba Chorizo Ring 225g', 'Zorba Chorizo Slices 150g'],
    ['chorizo slices', 'Zorba Sliced Chorizo 80g', 'Zorba Chorizo 225g'],
    ['black pepper', 'Zorba Ground Black Pepper 25g', 'Zorba Whole Black Pepper 100g'],
    ['free-range eggs', 'Zorba Free Range Eggs x6', 'Zorba Barn Eggs x6'],
  ];
  for (const [term, best, second] of SECOND_BEST) {
    test(`${term}: takes "${second}" only for want of better`, () => {
      assert.deepEqual(accepted(term, [second, best]), [best]);
      assert.equal(verdictOn(term, second), 'near');
    });
  }

  test('keeps every range and pack size, for the build to choose from', () => {
    const shelf = split(
      'Onions Loose | Basics Brown Onions 1kg | Thrifty Onions 2kg | Organic Onions 750g',
    );
    assert.deepEqual(accepted('onion', shelf), shelf);
  });

  test("beside the shop's own, a brand stays only if it shows that it is the food", () => {
    const shelf = split('Morrisons Mango | Zorba Mango Loose');
    assert.deepEqual(accepted('mango', [...shelf, 'Zorba Mango @ Chilled & Fresh']), shelf);
  });

  test('"free range" after a food does not mean free of it', () => {
    assert.equal(verdictOn('eggs', 'Zorba Eggs Free Range x6'), 'right');
    assert.equal(verdictOn('whole chicken', 'Zorba Whole Chicken Free Range 1.5kg'), 'right');
    assert.equal(animalOf('Zorba Whole Chicken Free Range 1.5kg'), 'meat');
  });

  test('a search offers both meanings of "pepper"', () => {
    const shelf = split('Ground Black Pepper 25g | Red Peppers Each');
    assert.deepEqual(accepted('pepper', [...shelf, 'Pepper Sauce 200g']), shelf);
  });

  test('a term and its key find the same products', () => {
    for (const [term, right] of SHELVES) {
      assert.deepEqual(accepted(termKey(term), split(right)), accepted(term, split(right)), term);
    }
  });

  const listedPhrases = FOODS.flatMap(({ names, only, sold }) =>
    [...(only ?? names), ...sold].map((phrase) => [names[0].join(' '), phrase.join(' ')]),
  );

  test('every listed ingredient is found under each of its names, behind any unknown brand', () => {
    const labelsOf = (phrase) => [
      `Zorba ${phrase}`,
      `Zorba ${phrase} 400g`,
      `Zorba ${phrase.replace(/y$/, 'ie')}s`,
    ];
    const missed = listedPhrases.filter(
      ([term, phrase]) => accepted(term, labelsOf(phrase)).length === 0,
    );
    assert.deepEqual(missed, []);
  });

  test('no listed ingredient is mistaken for something made with it', () => {
    const madeUp = fc.constantFrom(
      'Zorba # Sandwich',
      'Zorba # Flavour Lollies',
      'Zorba Quorbles with #',
      'Zorba # Candle',
      'Zorba # for Dogs',
    );
    fc.assert(
      fc.property(fc.constantFrom(...listedPhrases), madeUp, ([term, phrase], template) => {
        assert.deepEqual(accepted(term, [template.replace('#', phrase)]), []);
      }),
      { seed: 3, numRuns: 2000 },
    );
  });

  test('any text is safe as a term, a name or a category', () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('constructor', '__proto__', '(', ' '),
    );
    fc.assert(
      fc.property(text, text, text, (term, productName, category) => {
        assert.ok(rightProducts(term, [{ productName, category, packSize: '' }]).length <= 1);
        assert.ok(searchPhrases(term).every((phrase) => phrase.length > 0));
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

test('searchPhrases adds the names that UK shops use', () => {
  assert.ok(searchPhrases('parmesan').includes('parmigiano reggiano'));
  assert.ok(searchPhrases('cream cheese').includes('soft cheese'));
  assert.deepEqual(searchPhrases('Zucchini'), ['courgette']);
});
