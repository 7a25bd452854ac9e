/** Chefs' lines against a model-written shop whose labels and filler words no list has. */
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fileURLToPath } from 'node:url';
import { scaleIngredient } from '../../../../core/amounts.js';
import { chooseProduct, optionsFor } from '../../../../core/basket/choose.js';
import { shoppingParts } from '../../../../core/needTerm.js';
import { loadCatalogue } from '../../catalogue/loadCatalogue.js';
import { shelfOf } from '../../shelves.js';

const shop = await loadCatalogue(fileURLToPath(new URL('shop.csv', import.meta.url)));
const shortName = ({ productName }) => productName.replace('Wexcombe ', '');

/** What "500 g beef mince" buys, as "1 × Beef Mince 500g (frozen)". */
function bought(line, diet) {
  const [, quantity, unit, name] = /^([\d.]+) (\w+) (.*)/.exec(line);
  const buy = (part) => {
    const need = { term: part.term, amounts: [scaleIngredient(part, 1, 1)], diet };
    const product = chooseProduct(need, shelfOf(part.term, shop.candidates(part.term)));
    if (!product) return 'not found';
    const difference = product.difference ? ` (${product.difference})` : '';
    return `${optionsFor([need], [product])[0].qty} × ${shortName(product)}${difference}`;
  };
  return shoppingParts({ name, quantity: Number(quantity), unit })
    .map(buy)
    .join(' + ');
}

// prettier-ignore
const LINES = {
  'a harmless word hides nothing': {
    '500 g beef mince': '1 × British or Irish 20% Fat Beef Mince 500g',
    '500 g chicken breast': '1 × 640g British Fresh Skinless & Boneless Chicken Breast Fillets',
    '600 g chicken thighs': '1 × 1kg British Fresh Chicken Skin on Thighs',
    '400 g carrots': '1 × Zappy Carrots 1kg',
    '2 tbsp soy sauce': '1 × Blue Quorble Light Soy Sauce 150ml',
  },
  'a choice is made whole': {
    '500 ml prawn or seafood stock': '1 × Fish Stock Pots 4 x 28g (fish stock, not prawn stock)',
    '200 g orange or passion fruit curd': '1 × Passion Fruit Curd 320g',
    '500 ml vegetable or chicken stock': '1 × Chicken Stock Cubes 10 x 10g',
    '500 ml vegetable stock or water': '1 × Vegetable Stock Cubes 10 x 10g',
    '25 g butter or olive oil': '1 × Salted Butter 250g',
    '200 g lamb loin or fillet': '1 × Lamb Neck Fillet 300g',
    '200 g plain or sweetmeal digestive biscuits': '1 × Digestives 400g',
    '400 g black-eyed peas or beans': 'not found',
    '1 kg flatfish bones or fillet': 'not found',
    '500 g fresh or frozen spinach': '1 × Leaf Spinach 900g',
  },
  'a list, or an "other", offers each thing that it names': {
    '500 ml chicken veal or vegetable stock': '1 × Chicken Stock Cubes 10 x 10g',
    '100 g Dovedale or similar blue cheese': '1 × Danish Blue Cheese 150g',
    '100 g Kasseri or similar hard cheese': 'not found',
    '3 piece Coxes or other dessert apples': '1 × Funsize Apples x6',
    '700 g lamb shoulder or beef shin': '1 × Lamb Boneless Shoulder Joint 800g',
    '100 g caster or soft brown sugar': '1 × Caster Sugar 1kg',
  },
  "a food's other names are no difference": {
    '100 g rolled porridge oats': '1 × Porridge Oats 1kg',
    '50 ml orange liqueur': '1 × Zorbier Triple Sec Orange Liqueur 35cl',
    '200 g beef sirloin steak': '1 × Sirloin Steak 225g',
    '200 g halibut steaks': '1 × Skinless Cod Fillets 250g (cod, not halibut)',
    '200 g ready-rolled puff pastry': '1 × Puff Pastry Sheet 320g',
  },
  'a brand may borrow a word from a food': {
    '300 g corned beef': '1 × Prince Quorble Corned Beef 340g',
    '100 ml red wine': '1 × Yellow Heart Merlot 18.7cl',
  },
  'what can be made at home falls back on its food': {
    '100 g carrot purée': '1 × Zappy Carrots 1kg (not carrot puree)',
    '500 g bones from a chicken': '1 × Chicken Wings 1kg (chicken wing, not chicken bone)',
  },
  'a pack or an aisle tells the form': {
    '100 g fresh cranberries': '1 × Cranberries 100g (dried, not fresh)',
    '200 g frozen cherries': '1 × Frozen Sweet Cherries 300g',
    '2 piece dried chillies': '1 × Kashmiri Chilli Flakes 27g (chilli flake, not dried chilli; kashmiri)',
    '275 g fresh or frozen sweetcorn': '1 × Supersweet Sweetcorn 900g',
    '200 g sweetcorn': '1 × Naturally Sweet Sweetcorn 325G',
    '50 g pickled green jalapeno chillies': '1 × Sliced Green Jalapenos 200g',
    '100 g pickled onions': '1 × Silverskin Onions in Vinegar 440g',
    '150 g king prawns': '1 × Raw King Prawns 165g',
  },
  'a product named after the thing is not the thing': {
    '6 kg goose': 'not found',
    '100 g goose fat': '1 × Goose Fat 320g',
    '1 tsp black pepper': '1 × Ground Black Pepper 25g',
    '1 kg Seville oranges': 'not found',
    '2 piece oranges': '1 × Zappy Oranges x5',
    '1 piece mango': '1 × Zappy Mango Each',
    '4 piece tinned anchovies': '1 × Anchovy Fillets in Olive Oil 50g',
    '3 piece plum tomatoes': '1 × Salad Tomatoes x6 (not plum tomato)',
    '400 g tinned plum tomatoes': '1 × Italian Plum Tomatoes 400g',
    '3 piece tomatoes': '1 × Salad Tomatoes x6',
  },
  'one more word loses nothing': {
    '50 g Japanese panko breadcrumbs': '1 × Panko Breadcrumbs 150g',
    '1 tbsp white miso paste': '1 × Miso Paste 100g (not white miso paste)',
    '100 g strong cheddar': '1 × Mature Cheddar 400g',
    '1 piece long red chilli': '1 × Red Chillies 65g',
    "1 piece red bird's-eye chilli": '1 × Bird Eye Chillies 25g',
    '4 piece rashers of streaky bacon': '1 × Unsmoked Streaky Bacon Rashers x14 300g',
    '1 pinch salt and pepper': '1 × Table Salt 750g + 1 × Ground Black Pepper 25g',
    '200 g self-raising white flour': '1 × Self Raising Flour 1.5kg',
    '500 ml hot good-quality chicken stock': '1 × Chicken Stock Cubes 10 x 10g',
    '700 g boneless shoulder of lamb': '1 × Lamb Boneless Shoulder Joint 800g',
    '1 tbsp Thai fish sauce nam pla': '1 × Blue Quorble Fish Sauce 150ml',
  },
  'a word that changes the food is kept': {
    '200 g gluten-free flour': '1 × Gluten Free Plain Flour 1kg',
    '100 g gluten-free noodles': 'not found',
    '200 g flour ideally gluten-free': '1 × Gluten Free Plain Flour 1kg',
    '200 g sausages preferably vegetarian': '1 × Meat Free Sausages 300g',
    '200 g sausages pricked vegetarian': '1 × Meat Free Sausages 300g',
    '300 g Quorn mince': '1 × Meat Free Mince 350g (not quorn mince)',
    '2 tbsp pickling juice': 'not found',
    '100 g peanut butter': 'not found',
    '100 g Kasseri cheese': 'not found',
    '400 g lean minced beef': '1 × British or Irish 5% Fat Beef Mince 500g',
    '150 g raw king prawns': '1 × Raw King Prawns 165g',
    '2 piece free-range eggs': '1 × Free Range Eggs x6',
    '200 g dried butter beans': '1 × Dried Butter Beans 500g',
    '20 g dried mushrooms': '1 × Dried Porcini Mushrooms 30g',
  },
  'one slip in spelling is forgiven': {
    '200 g spinnach': '1 × Baby Spinach 200g',
    '300 g chiken brests': '1 × 640g British Fresh Skinless & Boneless Chicken Breast Fillets',
    '100 g chedder': '1 × Mild Cheddar 400g',
    '50 g Japenese panko breadcrumbs': '1 × Panko Breadcrumbs 150g',
  },
  'a real word is no slip, and a space makes no other food': {
    "25 g crumbly goats' cheese": '1 × Somerset Goats Cheese 100g',
    '2 tsp peanut oil': '1 × Ground Nut Oil 500ml',
    '100 g red currants': 'not found',
    '100 g currants': '1 × Seedless Raisins 500g (raisin, not currant)',
  },
  'a real word taken for a slip loses nothing': {
    '1 piece crumbled chicken stock cube': '1 × Chicken Stock Cubes 10 x 10g',
    '1 pinch good grating of nutmeg': '1 × Ground Nutmeg 50g',
    '200 g forced leeks': '1 × Zappy Leeks 500g (not forced leek)',
    '1 tbsp shiro miso': '1 × Miso Paste 100g (not shiro miso)',
    '100 g peanutt butter': 'not found',
    '100 g vegitarian bacon': 'not found',
  },
  'an instruction needs no comma': {
    '2 piece red chillies seeds removed': '1 × Red Chillies 65g',
    '1 tsp cumin seeds pounded well': '1 × Blue Quorble Jeera Seeds 100g',
    '200 g dried butter beans soaked overnight': '1 × Dried Butter Beans 500g',
    '50 g raisins steeped in rum': '1 × Seedless Raisins 500g',
  },
  'what is cut from a food, or follows its name, is still that food': {
    '6 piece rings of brown onion': '1 × Zappy Brown Onions 1kg',
    '200 g darnes of cod': '1 × Skinless Cod Fillets 250g (not darne cod)',
    '150 g pecorino sardo maturo': '1 × Pecorino Romano 170g (not pecorino sardo maturo)',
    '10 g lemon verbena': 'not found',
  },
  'the piece asked for rules out a form without it': {
    '30 g pecorino': '1 × Grated Pecorino 60g',
    '1 piece pecorino rind': '1 × Pecorino Romano 170g',
  },
  'what a careful shopper takes for the thing is right': {
    '500 ml whole milk': '1 × UHT Whole Milk 1L',
    '500 ml fresh whole milk': '1 × Whole Milk 2 Pints',
    '2 tbsp extra virgin oil': '1 × Extra Virgin Olive Oil 500ml',
    '2 tbsp virgin olive oil': '1 × Extra Virgin Olive Oil 500ml',
    '100 ml extra virgin rapeseed oil': '1 × Cold Pressed Rapeseed Oil 500ml',
    '200 g yoghurt': '1 × Greek Style Natural Yogurt 500g',
    '100 ml mineral water': '1 × Still Water 2L',
    '80 ml amaretto': '1 × Amaretto Classic Almond Flavour 50cl',
    '200 ml gravy': '1 × Chicken Gravy Granules 170g',
  },
  'a variety that the chef names is bought, or its lack is shown': {
    '2 piece shallots': '1 × Round Shallots 400g',
    '2 piece banana shallots': '1 × Echalion Shallots 400g',
    '1 pinch nutmeg': '1 × Ground Nutmeg 50g',
    '1 piece whole nutmeg': '1 × Whole Nutmeg 30g',
    '100 ml rapeseed oil': '1 × Cold Pressed Rapeseed Oil 500ml',
    '1 piece corn-fed chicken': '1 × Corn Fed Whole Chicken 1.4kg',
    '1 piece free-range chicken': '1 × Free Range Whole Chicken 1.4kg',
    '100 ml light olive oil': '1 × Light In Colour Olive Oil 500ml',
    '100 ml whipping cream': '1 × Double Cream 300ml (double cream, not whipping cream)',
  },
  'a label may use another name for the food': {
    '1 tsp cumin seeds': '1 × Blue Quorble Jeera Seeds 100g',
    '100 ml perry': '1 × Pear Cider 500ml',
    '100 g polenta': '1 × Fine Corn Meal 500g',
    '250 g spring greens': '1 × Greens 500g',
    '150 g lobster bisque': '1 × Lobster Bisque Soup 400g',
    '2 tbsp sweet chilli sauce': '1 × Blue Quorble Thai Style Sweet Chilli Sauce 250ml',
    '2 piece fresh hot red cayenne chillies': '1 × Red Chillies 65g',
  },
  'what a food is packed in counts': {
    '100 g tuna in oil': '1 × Tuna Chunks in Sunflower Oil 145g',
    '100 g tuna in olive oil': '1 × Tuna Chunks in Olive Oil 145g',
    '2 piece peaches in syrup': '1 × Zappy Peaches x4 (not in syrup)',
  },
  'a second flavour makes a dish near, and a plain food wrong': {
    '150 g duck pâté': '1 × Duck & Plum Pate 170g (with plum)',
    '150 g duck': 'not found',
    '150 g plums': 'not found',
  },
  'a weight that cannot be counted leans to the pack likeliest to be enough': {
    '2.7 kg leg of lamb': '1 × Lamb Whole Leg Joint',
    '500 g leg of lamb': '1 × Lamb Half Leg Joint',
    '1 piece handful of lamb leg': '1 × Lamb Half Leg Joint',
  },
  'a plain name keeps to the plain thing': {
    '200 g natural yoghurt': '1 × Natural Yogurt 500g',
    '200 g Greek yoghurt': '1 × Greek Style Natural Yogurt 500g',
    '150 g spinach': '1 × Baby Spinach 200g',
    '200 g rice': '1 × Long Grain Rice 1kg',
  },
  'a near product says how it differs': {
    '1 tbsp fresh tarragon': '1 × Dried Tarragon 7g (dried, not fresh)',
    '50 g parmesan': '1 × Grana Padano 175g (grana padano, not parmesan)',
    '200 g pollock fillets': '1 × Skinless Cod Fillets 250g (white fish, not pollock)',
    '10 g pasilla chillies': '1 × Kashmiri Chilli Flakes 27g (chilli flake, not pasilla chilli; kashmiri)',
    '70 g fourme d’Ambert': '1 × Danish Blue Cheese 150g (blue cheese, not fourme dambert)',
    '50 g vegetarian blue cheese': '1 × Danish Blue Cheese 150g (danish blue, not vegetarian blue cheese)',
    '100 g damson jam': '1 × Strawberry Jam 454g (not damson jam)',
  },
};

for (const [kind, lines] of Object.entries(LINES)) {
  describe(kind, () => {
    for (const [line, expected] of Object.entries(lines)) {
      it(line, () => assert.equal(bought(line), expected));
    }
  });
}

describe('a diet', () => {
  // prettier-ignore
  const DIETS = [
    ['500 ml stock', 'Chicken Stock Cubes 10 x 10g', 'vegetarian', 'Vegetable Stock Cubes 10 x 10g'],
    ['100 g suet', 'Beef Suet 200g', 'vegetarian', 'Vegetable Suet 200g'],
    ['200 g noodles', 'Medium Egg Noodles 250g', 'vegan', 'Rice Noodles 250g (rice)'],
    ['100 g chocolate', 'Milk Chocolate 100g', 'vegan', 'Dark Chocolate 100g'],
    ['50 g butter or vegan butter', 'Salted Butter 250g', 'vegan', 'Plant Based Butter 250g'],
    ['50 g pesto', 'Green Pesto 190g', 'vegan', 'Vegan Pesto 190g (vegan alternative)'],
  ];
  for (const [line, usual, diet, suitable] of DIETS) {
    it(`that is ${diet} turns ${line} from ${usual} to ${suitable}`, () => {
      assert.deepEqual([bought(line), bought(line, diet)], [`1 × ${usual}`, `1 × ${suitable}`]);
    });
  }
});

describe('Product Search', () => {
  const found = (query) => shop.search(query, 3).map(shortName);

  it('finds nothing rather than something with one of the words', () => {
    assert.deepEqual(found('bin'), ['Penwold Bin 28 Shiraz 75cl']);
    assert.deepEqual(found('bin bags'), []);
    assert.deepEqual(found('rolls'), ['White Rolls x4']);
    assert.deepEqual(found('kitchen roll'), []);
    assert.deepEqual(found('water'), ['Still Water 2L']);
    assert.deepEqual(found('hot water bottle'), []);
  });

  it('puts a typed size first', () => {
    assert.equal(found('milk')[0], 'Semi Skimmed Milk 2 Pints');
    assert.equal(found('milk 4 pints')[0], 'Semi Skimmed Milk 2.27L');
  });

  it('puts first the thing that the query ends on', () => {
    assert.equal(found('onion rings')[0], 'Onion Rings 125g');
    assert.equal(found('cheddar slices')[0], 'Cheddar Slices 10 Pack 200g');
    assert.equal(found('organic leeks')[0], 'Zappy Leeks 500g');
  });
});
