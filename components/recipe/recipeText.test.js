import { recipeOf } from '../../testing/fixtures';
import { formatCountdown } from '../cook/useCountdowns';
import { formatMinutes, labelsOf } from './recipeText';

test('times read as a cook would say them', () => {
  expect([0, 45, 60, 135].map(formatMinutes)).toEqual(['0 min', '45 min', '1 hr', '2 hr 15 min']);
  expect([5, 600, 5400].map(formatCountdown)).toEqual(['0:05', '10:00', '1:30:00']);
});

test('a recipe is labelled Quick by its time, whatever its source', () => {
  expect(labelsOf(recipeOf({ source: 'quick', cookMin: 26 }))).toEqual(['Vegan']);
  expect(labelsOf(recipeOf({ source: 'cookbook', cookMin: 25 }))).toEqual([
    'Vegan',
    'Cookbook',
    'Quick',
  ]);
});
