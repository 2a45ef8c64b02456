import { bestInRow, columnOf, COMPARISON_ROWS } from '../src/domain/comparison';
import { makeFigures, makeProperty, makeRight } from './support/builders';

const best = (row, ...overrides) =>
  bestInRow(
    overrides.map((each) => columnOf(makeProperty(each))),
    row,
  );

test.each([
  ['appraisal', { appraisedValue: 200e6 }],
  ['minBid', { failedRounds: 1 }],
  ['discount', { failedRounds: 1 }],
  ['bidRatio', { failedRounds: 1 }],
  ['roi', { scenario: makeFigures({ resalePrice: 0 }) }],
  ['flag', { rights: [makeRight({ isBaseRight: true })] }],
])('in %s, every column that ties for the best is marked', (row, better) => {
  expect(best(row, better, {}, better)).toEqual([true, false, true]);
});

test.each(COMPARISON_ROWS)('a %s row of equal or missing values has no best', (row) => {
  expect(best(row, {}, {})).toEqual([false, false]);
});

test('a lower minimum does not beat a saved bid', () => {
  expect(
    best(
      'bidRatio',
      { failedRounds: 5 },
      { scenario: makeFigures() },
      { scenario: makeFigures({ winningBid: 90e6 }) },
    ),
  ).toEqual([false, false, true]);
});
