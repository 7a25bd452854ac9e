import { formatTypedNumber, parseTypedNumber } from './typedNumber';

test.each([
  [' 250 ', 250],
  ['0,5', 0.5],
  ['0,500', 0.5],
  ['.5', 0.5],
  ['2.', 2],
  ['1,000', 1000],
  ['1/2', 0.5],
  ['1 / 2', 0.5],
  ['1 1/2', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['２５０', 250],
  ['-5', -5],
  ['  ', undefined],
])('"%s" is read as %s', (typed, number) => {
  expect(parseTypedNumber(typed)).toBe(number);
});

test.each(['250g', 'two', '1e3', '0x10', '1/0', '1.2.3', '1 2', '2-3', '1:30', '.', '-'])(
  '"%s" is not guessed at',
  (typed) => expect(parseTypedNumber(typed)).toBeNaN(),
);

test.each(['0', '250', '0.25', '1/3', '2 2/3', '0.123456'])('"%s" is shown as typed', (typed) => {
  expect(formatTypedNumber(parseTypedNumber(typed))).toBe(typed);
});
