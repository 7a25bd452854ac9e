import assert from 'node:assert/strict';
import { test } from 'node:test';
import { animalOf } from './animalOf.js';

const CASES = [
  [
    'meat',
    'Chicken Stock Cubes, Fish Sauce, Worcester Sauce, Leaf Gelatine, Beef Suet, Anchovy Fillets, Prawn Crackers, Cheese & Ham Quiche, Oyster Sauce',
  ],
  [
    'dairyOrEgg',
    'Egg Noodles, All Butter Puff Pastry, Clear Honey, Green Pesto, Milk Chocolate, White Cooking Chocolate, Duck Eggs, Goats Cheese, Quorn Mince, Vegetarian Hard Cheese, Coconut Greek Style Yogurt, Butter Milk, Fresh Tagliatelle',
  ],
  [
    null,
    'Vegetable Stock Cubes, Rice Noodles, Puff Pastry, Coconut Milk, Peanut Butter, Butter Beans, Red Kidney Beans, Beef Tomatoes, Oyster Mushrooms, Butternut Squash, Cream of Tartar, Eggplant, Vegan Mayo, Dairy Free Cheese, Meat Free Sausages, Burger Buns, Dark Chocolate, Honeydew Melon, Lambs Lettuce, Minced Garlic',
  ],
];

for (const [animal, names] of CASES) {
  test(`tells from a name that its animal is ${animal}`, () => {
    for (const name of names.split(', '))
      assert.equal(animalOf(`Zorba ${name} 200g`), animal, name);
  });
}
