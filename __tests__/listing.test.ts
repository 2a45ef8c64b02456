import { monthWeeks, nextSaleDay } from '../src/domain/calendar';
import { daysUntil } from '../src/domain/days';
import {
  countSalesSoon,
  filterProperties,
  NO_FILTERS,
  SORT_ORDERS,
  sortProperties,
} from '../src/domain/listing';
import { makeFigures, makeProperty } from './support/builders';

const TODAY = '2027-01-07';
const onSale = (saleDate) => makeProperty({ saleDate });

test.each([
  [
    'deadline',
    [
      '2027-01-07T00:00',
      '2027-01-07T14:00',
      '2027-02-01T10:00',
      '2027-01-06T23:59',
      '2026-12-01T10:00',
      null,
    ].map(onSale),
  ],
  [
    'roi',
    [
      ...[120e6, 105e6, 0].map((resalePrice) =>
        makeProperty({ scenario: makeFigures({ resalePrice }) }),
      ),
      makeProperty(),
    ],
  ],
  [
    'discount',
    [
      makeProperty({ rounds: [{ saleDate: null, noticeMinBid: 1 }] }),
      makeProperty({ failedRounds: 2 }),
      makeProperty(),
    ],
  ],
])('sorts by %s', (order, sorted) => {
  expect(sortProperties([...sorted].reverse(), order, TODAY)).toEqual(sorted);
});

test.each(SORT_ORDERS)(
  'ties in %s keep the order of entry, whichever page loaded first',
  (order) => {
    const entered = ['01', '02', '03'].map((day) =>
      makeProperty({ createdAt: `2027-01-${day}T00:00:00.000Z` }),
    );
    expect(sortProperties([entered[2], entered[0], entered[1]], order, TODAY)).toEqual(entered);
  },
);

test.each([
  ['2026 타경 90412', 1],
  ['타경'.normalize('NFD'), 1],
  ['ＨＡＮＢＩＴ apt', 1],
  ['damp', 1],
  ['90412hanbit', 0],
  ['.*', 0],
])('a search for %j finds %d', (query, found) => {
  expect(
    filterProperties([makeProperty({ memo: 'Damp wall' })], { ...NO_FILTERS, query }).shown,
  ).toHaveLength(found);
});

test('sales within seven days run from today through D-7', () => {
  expect(
    countSalesSoon(
      ['06', '07', '14', '15'].map((day) => onSale(`2027-01-${day}T10:00`)),
      TODAY,
    ),
  ).toBe(2);
});

test('days are counted on the calendar, across a leap day', () => {
  expect(daysUntil('2028-03-01T00:00', '2028-02-28')).toBe(2);
});

test('a month is always six weeks from Sunday', () => {
  const weeks = monthWeeks('2028-02');
  expect(weeks.map((week) => week.filter(Boolean).length)).toEqual([5, 7, 7, 7, 3, 0]);
  expect([weeks[0][2], weeks[4][2]]).toEqual(['2028-02-01', '2028-02-29']);
});

test('the next sale is never one that has ended', () => {
  expect(nextSaleDay(['2027-02-01', '2027-01-05', '2027-01-11'], '2027-01-02', TODAY)).toBe(
    '2027-01-11',
  );
});
