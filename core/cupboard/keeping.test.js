import assert from 'node:assert/strict';
import { test } from 'node:test';
import { termKey } from '../terms.js';
import { keepingOf } from './keeping.js';

const daysOf = (name, productName) => keepingOf(termKey(name), { productName })?.days ?? 0;

for (const [name, productName, days] of [
  ['light soy sauce', 'Light Soy Sauce', 180],
  ['oregano', 'Dried Oregano', 180],
  ['cloves', 'Whole Cloves', 180],
  ['grated nutmeg', 'Ground Nutmeg', 270],
  ['pomegranate molasses', 'Pomegranate Molasses', 180],
  ['garlic cloves', 'Garlic', 0],
  ['ground chicken', 'Chicken Mince', 0],
  ['macaroni cheese', 'Macaroni Cheese', 0],
  ['cauliflower rice', 'Cauliflower Rice', 0],
  ['feta in brine', 'Greek Feta', 0],
  ['cheddar', 'Grated Cheddar', 0],
  ['sweetcorn', 'Sweetcorn Cobs', 0],
]) {
  test(`${productName}, bought as ${name}, keeps ${days} days`, () => {
    assert.equal(daysOf(name, productName), days);
  });
}
