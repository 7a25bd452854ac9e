import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { countPacks, packsUsed } from './basket/count.js';
import { packsFor, wholePacks } from './packs.js';

/** Whole packs for amounts written as "2 tbsp + 1 tsp", or null for "Check amount". */
function count(term, need, packSize, productName = term, unitPricePence = 70) {
  const amounts = need.split(' + ').map((amount) => {
    const [quantity, unit] = amount.split(' ');
    return { quantity: Number(quantity), unit };
  });
  const packs = packsFor({ term, amounts }, { packSize, productName, unitPricePence });
  return packs === null ? null : wholePacks(packs);
}

// [term, need, pack size, packs, product name, price]
// prettier-ignore
const CASES = {
  'counts weights and volumes directly': [
    ['onion', '1750 g', '1kg', 2], ['milk', '300 ml', '1l', 1], ['rice', '900 g', '500g', 2],
    ['chopped tomatoes', '1700 g', '4 x 400g', 2],
  ],
  'believes the cut-short size of a cut of meat, and the usual size of a whole joint': [
    ['lamb neck fillet', '1000 g', '', 4, 'Lamb Neck Fillet (Approx. 26...', 600],
    ['leg of lamb', '1800 g', 'Each', 1, 'Lamb Whole Leg Joint', 1570], ['leg of lamb', '1800 g', 'Each', null, 'Lamb Half Leg Joint', 800],
    ['rings pineapple from a can', '2 piece', '227g', 1, 'Pineapple Slices in Juice'],
  ],
  'reads a cut-short weight beside a count, and a weight range as its middle': [
    ['fresh tuna', '450 g', 'x2', 3, 'Tuna Steaks x2 220...', 500], ['fresh tuna', '4 piece', 'x2', 2, 'Tuna Steaks x2 220...', 500],
    ['chicken', '1500 g', '1kg-2.3kg', 1, 'Whole Chicken'], ['chicken', '2300 g', '1kg-2.3kg', 2, 'Whole Chicken'],
  ],
  'counts a heavy bird or ball as one': [
    ['chickens', '4 piece', '2.4kg', 4, 'Extra Large Whole Chicken'], ['mozzarella', '2 piece', '210g', 2, 'Mozzarella'],
    ['dover sole', '4 piece', '250g', 4, 'Dover Sole'], ['dover sole fillets', '4 piece', '250g', 2, 'Dover Sole'],
  ],
  'finds half of a mixed pack to be of one colour': [
    ['green chilli', '2 piece', '65g', 1, 'Mixed Chillies'], ['green chillies', '60 g', '65g', 2, 'Mixed Chillies'],
    ['chillies', '60 g', '65g', 1, 'Mixed Chillies'],
  ],
  'never lets floating-point noise buy a pack': [
    ['yeast', `${4.03 * 1000} g`, '10g', 403], ['rice', Array(3).fill(`${(250 * 4) / 6} g`).join(' + '), '500g', 1],
    ['rice', '500.1 g', '500g', 2], ['salt', '0.001 pinch', '25kg', 1],
  ],
  'takes a tsp as 5 ml, a tbsp as 15 and a pinch as 0.5, and adds them': [
    ['soy sauce', '2 tbsp + 1 tsp', '150ml', 1], ['soy sauce', '10 tbsp', '150ml', 1],
    ['soy sauce', '10 tbsp + 1 tsp', '150ml', 2], ['vinegar', '8 tsp + 1 pinch', '40ml', 2], ['vinegar', '80 pinch', '40ml', 1],
  ],
  'weighs a spoon by what is on it': [
    ['saffron', '0.5 tsp', '0.4g', 1], ['saffron strands', '1 pinch', '0.4g', 1], ['fresh curry leaves', '2 tbsp', '2g', 1],
    ['chopped parsley', '2 tbsp', '25g', 1], ['flat leaf parsley', '6 tbsp', '30g', 1], ['parsley', '20 tbsp', '30g', 3],
    ['dried oregano', '3 tbsp', '12g', 1], ['ground cumin', '4 tbsp', '40g', 1], ['cumin', '10 tbsp', '40g', 2],
    ['honey', '20 tbsp', '340g', 2], ['zorbaroot', '3 tbsp', '20g', 1], ['lemon zest', '2 tbsp', 'Each', 2, 'Lemons'],
  ],
  'takes less of a dried thing than of a fresh or tinned one': [
    ['tarragon leaves', '3 tbsp', '7g', 1, 'Tarragon'], ['fresh dill', '30 g', '12g', 1, 'Dried Dill'],
    ['dried dill', '30 g', '12g', 3], ['dried chickpeas', '300 g', '400g (240g*)', 3, 'Chickpeas in Water'],
  ],
  'does not read a small piece as a tin or a pack': [
    ['tinned anchovies', '4 piece', '95g', 1], ['canned fillets of anchovies in olive oil', '6 piece', '50g (30g*)', 1],
    ['baby sweetcorn', '8 piece', '175g', 1], ['sardines', '4 piece', '120g', 1], ['artichoke hearts in oil', '4 piece', '280g', 1],
    ['baby onions', '20 piece', 'Loose', 3, 'Brown Onions'], ['baby turnips', '6 piece', '500g', 1],
    ['baby cauliflowers', '4 piece', 'x2', 2], ['baby cauliflowers', '4 piece', 'Each', 2, 'Cauliflower'],
    ['lettuce leaves', '4 piece', 'Each', 1, 'Round Lettuce'], ['lemon wedges', '4 piece', 'Each', 1, 'Lemons'],
    ['slices of lemon', '4 piece', 'Each', 1, 'Lemons'], ['basil leaves', '40 piece', '30g', 1],
    ['dried shiitake mushrooms', '6 piece', '40g', 1], ['knob of butter', '3 piece', '250g', 1],
  ],
  'reads a piece as a tin or a pack where the recipe says so': [
    ['tins of anchovies', '2 piece', '50g', 2], ['tinned tomatoes', '6 piece', '400g', 6], ['tinned peaches', '2 piece', '410g', 2],
    ['jars of pesto', '2 piece', '190g', 2], ['can of gloop', '5 piece', '400g', 5],
  ],
  'finds the thing wherever the words put it': [
    ['rashers of streaky bacon', '20 piece', '270g', 2], ['breast of chicken', '4 piece', '650g', 1],
    ['chicken thighs boneless', '8 piece', '600g', 2], ['pork chops on the bone', '2 piece', '700g', 1],
    ['fish stock or water', '3000 ml', '4 x 28g', 2, 'Fish Stock Pots'], ['yuzu or limes', '2 piece', 'Each', 2, 'Limes'],
    ['beef stock made with 1 stock cube', '500 ml', '8 x 10g', 1, 'Beef Stock Cubes'], ['bok choys', '4 piece', '250g', 2, 'Pak Choi'],
    ['vegetable or chicken stock', '600 ml', '150g', 1, 'Vegetable Bouillon Powder'],
    ['fish or chicken stock', '250 ml', '4 x 28g', 1, 'Stock Pot Fish'],
    ['bone-in chicken thighs', '12 piece', '1kg', 2, 'Skin on Thighs'], ['home-made chicken stock', '900 ml', '8 x 10g', 1, 'Stock Cubes'],
    ['ready-made shortbread biscuits', '6 piece', '210g', 1, 'Shortbread Fingers'], ['turns black peppermill', '6 piece', '25g', 1, 'Black Pepper'],
    ['stock or water', '600 ml', '4 x 28g', 1, 'Chicken Stock Pots'], ['pumkpin', '1 piece', '2kg', 1, 'Pumpkin'],
  ],
  'counts produce with no printed size singly, where its name or price says so': [
    ['red peppers', '2 piece', '', 2, 'Red Pepper', 70], ['red pepper', '400 g', '', 3, 'Red Pepper', 70],
    ['lemons', '3 piece', '', 3, 'Lemons', 37], ['garlic', '12 piece', '', 2, 'Large Garlic', 50],
    ['lettuce', '2 piece', '', 2, 'Lettuce, Round', 85], ['red peppers', '21 piece', '', 21, 'Red Pepper', 70],
  ],
  'takes any other pack with no size to hold a little, and marks a need for more': [
    ['lemons', '3 piece', '', 1, 'Unwaxed Lemons', 95], ['lemons', '9 piece', '', null, 'Unwaxed Lemons', 95],
    ['kiwi', '2 piece', '', 1, 'Gold Kiwi', 275], ['gloop', '1 tsp', '', 1], ['gloop', '400 g', '', null],
    ['haggis', '1 piece', '454g', 1], ['gloop', '1 piece', '500g', 1], 
    ['gin', '170 ml', '', 1, 'Zorba Gin', 2400], ['smoked mackerel', '400 g', '', null, 'Smoked Mackerel', 360],
    ['leg of lamb', '1000 g', '', 1, 'Lamb Whole Leg Joint', 1570], ['leg of lamb', '1800 g', '', null, 'Lamb Half Leg Joint', 800],
  ],
  'marks loose produce whose price may be for a kilo': [
    ['mushrooms', '250 g', 'Loose', null, 'Mushrooms', 323], ['onions', '3 piece', 'Loose', null, 'Onions', 99],
    ['onions', '1 piece', 'Loose', 1, 'Onions', 99], ['onions', '3 piece', 'Loose', 3, 'Onions', 12],
  ],
  'reads what is left of a size that was cut short': [
    ['plum tomatoes', '800 g', '', 2, 'Peeled Plum Tomatoes 400...'], ['prawns', '300 g', '', 2, 'King Prawns 18...'],
    ['prawns', '2000 g', '', null, 'King Prawns 18...'], ['white wine', '700 ml', '', 1, 'White Wine 75c...'],
    ['lager', '1000 ml', '', 1, 'Lager Cans 4x33...'],
  ],
  'marks an implausible count or cost': [
    ['saffron', '2 tbsp', '0.4g', null, 'Saffron', 395], ['saffron', '3 tsp', '0.4g', null, 'Saffron', 595],
    ['zorbaroot', '30 tbsp', '2g', null], ['shiso', '20 piece', 'Each', null], ['tinned peaches', '8 piece', '410g', null],
    ['goose', '1 piece', '320g', null, 'Goose Fat'],
  ],
  'counts a large need in full': [
    ['sirloin steaks', '84 piece', '225g', 84, 'Sirloin Steak', 650], ['onions', '42 piece', 'Loose', 42],
    ['chopped tomatoes', '42 piece', '400g', 42], ['soy sauce', '84 tbsp', '150ml', 9], ['saffron', '4 g', '0.4g', 10, 'Saffron', 395],
    ['sirloin steaks', '12 piece', '350g', 12, 'Thick Cut Sirloin Steak', 1150],
  ],
  'makes drinks and gravy up with water': [
    ['strong tea', '225 ml', '250g', 1, '80 Tea Bags'], ['black coffee', '425 ml', '227g', 1, 'Ground Coffee'],
    ['gravy', '600 ml', '190g', 1, 'Gravy Granules'],
  ],
  'converts pieces by typical weight': [
    ['onions', '3 piece', '1kg', 1], ['red onion', '7 piece', '1kg', 2], ['onion', '400 g', 'Loose', 3],
    ['onion', '2 piece + 300 g', '3 Pack', 2], ['cherry tomatoes', '20 piece', '2 x 250g', 1],
    ['cucumber', '1 piece', 'Each', 2, 'Half Cucumber'], ['king prawns', '16 piece', '150g', 1],
    ['corn on the cob', '4 piece', '4 Pack', 2, 'Sweetcorn Cobettes'],
    ['king prawns', '16 piece', '150g', 2, 'Jumbo King Prawns'],
  ],
  'counts garlic in cloves, unless the recipe says bulbs': [
    ['garlic', '4 piece', 'Each', 1], ['garlic cloves', '11 piece', 'Each', 2], ['garlic', '30 piece', '4 Pack', 1],
    ['garlic bulbs', '2 piece', 'Each', 2], ['cloves', '6 piece', '30g', 1],
  ],
  'counts parts of what is sold whole': [
    ['celery sticks', '4 piece', 'Each', 1], ['spring onions', '6 piece', 'Bunch', 1], ['spring onions', '12 piece', '100g', 2],
    ['thyme sprigs', '6 piece', '20g', 1], ['bunch of parsley', '2 piece', '30g', 2], ['bread', '8 piece', '800g', 1],
  ],
  'counts rashers, fillets and whole birds': [
    ['bacon rashers', '12 piece', '300g', 2], ['salmon fillets', '4 piece', '240g', 2], ['chicken', '1 piece', '1.35kg', 1],
    ['sausages', '12 piece', '400g', 2, '6 Pork Sausages'], ['sausages', '7 piece', '400g', 2, '6 Pork Sausages'],
    ['chicken breasts', '4 piece', '650g', 1], ['mozzarella', '2 piece', '125g', 2], ['venison steaks', '4 piece', '250g', 2],
  ],
  'counts tins': [
    ['chopped tomatoes', '2 piece', '390g', 2], ['chopped tomatoes', '4 piece', '4 x 400g', 1], ['chopped tomatoes', '1 piece', '227g', 2],
    ['coconut milk', '1 piece', '400ml', 1], ['tin of peaches', '2 piece', '410g', 2], ['tuna', '2 piece', '145g (102g*)', 2],
  ],
  'weighs tinned food by the tin, unless the term says drained': [
    ['chickpeas', '300 g', '400g (240g*)', 1], ['chickpeas', '400 g', '400g (240g*)', 1],
    ['chickpeas', '401 g', '400g (240g*)', 2], ['drained chickpeas', '400 g', '400g (240g*)', 2],
    ['tinned peaches', '410 g', '410g (250g*)', 1], ['tuna in brine', '145 g', '145g (102g*)', 1],
  ],
  'weighs other food in liquid as it is eaten': [
    ['olives', '200 g', '330g (160g*)', 2], ['mozzarella', '200 g', '210g (125g drained)', 2],
  ],
  'crosses between ml and g only where the density is known': [
    ['double cream', '300 g', '300ml', 1], ['greek yoghurt', '600 ml', '500g', 2], ['honey', '300 ml', '340g', 2],
    ['olive oil', '480 g', '500ml', 2], ['flour', '2000 ml', '1kg', 2], ['gloop', '200 g', '1l', null],
  ],
  'makes stock up from cubes, pots and powder': [
    ['chicken stock', '1500 ml', '8 x 10g', 1, 'Chicken Stock Cubes'], ['beef stock', '2500 ml', '4 x 28g', 2, 'Beef Stock Pots'],
    ['chicken stock', '2500 ml', '12 Pack 71g', 2, 'Chicken Stock Cubes'], ['vegetable stock', '1000 g', '100g', 1, 'Vegetable Stock Cubes'],
    ['vegetable stock', '5000 ml', '150g', 1, 'Vegetable Bouillon Powder'], ['chicken stock', '1000 ml', '450ml', 3],
    ['chicken stock', '1000 ml', '500g', 2], ['stock cubes', '9 piece', '8 x 10g', 2],
  ],
  'squeezes juice from fruit': [
    ['lemon juice', '100 ml', 'Each', 3, 'Lemons'], ['lemon juice', '2 tbsp', 'Each', 1, 'Lemons'],
    ['lime juice', '4 tbsp', '500g', 1, 'Limes'], ['lemon juice', '2 piece', '250ml', 1],
  ],
  'takes one egg for a yolk or a white': [
    ['egg yolks', '7 piece', '6 Pack', 2, 'Eggs'], ['egg whites', '6 piece', '10 Pack 540g', 1, 'Eggs'],
    ['egg yolks', '120 g', '6 Pack', 2, 'Eggs'], ['egg whites', '4 piece', '500g', 1],
  ],
  'gives no count without an honest conversion': [
    ['gloop', '400 g', '6 pack', null], ['gloop', '2 piece', '500g', null], ['onions', '900 g', '', null],
    ['mince', '400 g', '5% Fat', null], ['ground ginger', '2 piece', '38g', null], ['gloop', '7 piece', '6 pack', 2],
  ],
};

for (const [rule, cases] of Object.entries(CASES)) {
  test(rule, () => {
    for (const [term, need, size, packs, name, pence] of cases) {
      assert.equal(count(term, need, size, name, pence), packs, `${need} of ${term} in ${size}`);
    }
  });
}

test('an implausible amount buys one pack, and takes nothing from what was weighed', () => {
  const jar = { productName: 'Saffron', packSize: '0.4g', unitPricePence: 395 };
  const spoons = { term: 'saffron', amounts: [{ quantity: 2, unit: 'tbsp' }] };
  const weighed = { term: 'saffron', amounts: [{ quantity: 0.8, unit: 'g' }] };
  assert.deepEqual(countPacks([spoons], jar), { qty: 1, checkAmount: true, packs: 0 });
  assert.deepEqual(countPacks([spoons, weighed], jar), { qty: 2, checkAmount: true, packs: 2 });
  // Shares of a line still follow the amounts.
  assert.equal(packsUsed([spoons, spoons], jar).packs, 2 * packsUsed([spoons], jar).packs);
});

test('no need takes no packs', () => assert.equal(wholePacks(0), 0));

test('the packs always cover the need, and one fewer would not', () => {
  const hundredths = fc.array(fc.integer({ min: 1, max: 300_000 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(hundredths, fc.integer({ min: 1, max: 2000 }), (needs, grams) => {
      const packs = count('gloop', needs.map((need) => `${need / 100} g`).join(' + '), `${grams}g`);
      const exact = needs.reduce((sum, need) => sum + need);
      assert.ok(packs * grams * 100 >= exact && (packs - 1) * grams * 100 < exact);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('more of a need never takes fewer packs, unless it is marked', () => {
  const rows = Object.values(CASES).flat();
  const unit = fc.constantFrom('g', 'ml', 'tsp', 'tbsp', 'pinch', 'piece');
  // Round numbers, because a rule that went wrong would do so at the sizes of packs.
  const quantity = fc.integer({ min: 1, max: 100 }).map((tens) => tens * 10);
  fc.assert(
    fc.property(unit, quantity, quantity, (measure, some, extra) => {
      for (const [term, , size, , name, pence] of rows) {
        const [less, more] = [some, some + extra].map((n) =>
          count(term, `${n} ${measure}`, size, name, pence),
        );
        assert.ok(
          more === null || (less !== null && more >= less),
          `${some} and ${some + extra} ${measure} of ${term} in ${size}`,
        );
      }
    }),
    { seed: 4, numRuns: 200, examples: [['g', 300, 100]] },
  );
});

test('any term, amount and pack give a positive count or none', () => {
  const column = (index) =>
    fc.constantFrom(
      ...Object.values(CASES)
        .flat()
        .map((row) => row[index]),
    );
  fc.assert(
    fc.property(column(0), column(1), column(2), column(4), (term, need, size, name) => {
      const packs = count(term, need, size, name);
      assert.ok(packs === null || (Number.isInteger(packs) && packs >= 1));
    }),
    { seed: 4, numRuns: 3000 },
  );
});
