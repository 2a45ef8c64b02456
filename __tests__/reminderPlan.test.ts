import * as fc from 'fast-check';
import moment from 'moment';
import { addDays } from '../src/domain/days';
import { REMINDER_OFFSETS } from '../src/domain/model';
import { coverageOf, planReminders } from '../src/domain/reminderPlan';
import { travelHome, travelTo } from './support/timeZone';

const onTheWall = (instant: string | null): string => moment(instant).format('YYYY-MM-DDTHH:mm');

function fireTimes(saleDate: string, now: string): string[] {
  const plan = planReminders([{ id: 'a', saleDate }], REMINDER_OFFSETS, new Date(now));
  return plan.map(({ fireAt }) => fireAt);
}

afterEach(travelHome);

test.each([
  ['Asia/Seoul', 'with no clock change', '2027-01-15', ['01-08T00', '01-14T00', '01-15T00']],
  ['America/New_York', 'as clocks go forward', '2027-03-14', ['03-07T14', '03-13T14', '03-14T13']],
  ['America/New_York', 'as clocks go back', '2027-11-08', ['11-01T13', '11-07T14', '11-08T14']],
  [
    'America/Santiago',
    'as midnight is skipped',
    '2027-09-05',
    ['08-29T13', '09-04T13', '09-05T12'],
  ],
  ['America/Santiago', 'as 23:00 comes twice', '2027-04-04', ['03-28T12', '04-03T12', '04-04T13']],
])('reminders stay at 09:00 in %s %s', (zone, _, saleDay, utcHours) => {
  travelTo(zone);
  expect(fireTimes(`${saleDay}T10:00`, '2027-01-07T12:00')).toEqual(
    utcHours.map((hour) => `2027-${hour}:00:00.000Z`),
  );
});

describe.each(['Asia/Seoul', 'America/New_York', 'America/Santiago'])('in %s', (zone) => {
  beforeEach(() => travelTo(zone));

  test.each([
    ['a leap day counts as a day', '2028-03-01', '2028-02-01T12:00', ['02-23', '02-29', '03-01']],
    ['a sale can be on a leap day', '2028-02-29', '2028-02-01T12:00', ['02-22', '02-28', '02-29']],
    ['23:00 the night before leaves D-day', '2028-01-15', '2028-01-14T23:00', ['01-15']],
    ['08:59 on the day leaves D-day', '2028-01-15', '2028-01-15T08:59', ['01-15']],
    ['09:00 on the day leaves none', '2028-01-15', '2028-01-15T09:00', []],
    ['an ended sale has none', '2028-01-15', '2028-01-16T00:00', []],
  ])('%s', (_, saleDay, now, days) => {
    expect(fireTimes(`${saleDay}T10:00`, now).map(onTheWall)).toEqual(
      days.map((day) => `2028-${day}T09:00`),
    );
  });

  test('a sale on any day at any hour is announced 7, 1 and 0 mornings before', () => {
    const times = fc.constantFrom('00:00', '10:00', '23:59');
    fc.assert(
      fc.property(fc.nat(1500), times, (daysAhead, time) => {
        const day = addDays('2027-01-01', daysAhead);
        expect(fireTimes(`${day}T${time}`, '2026-12-01T12:00').map(onTheWall)).toEqual(
          [7, 1, 0].map((offset) => `${addDays(day, -offset)}T09:00`),
        );
      }),
      { seed: 900, numRuns: 300 },
    );
  });
});

describe('several sales', () => {
  const now = new Date('2027-01-07T12:00');
  const sales = [
    { id: 'later', saleDate: '2027-01-21T10:00' },
    { id: 'undated', saleDate: null },
    { id: 'twin', saleDate: '2027-01-20T14:00' },
    { id: 'sooner', saleDate: '2027-01-20T10:00' },
  ];
  const plan = planReminders(sales, [1, 0], now);

  test('come soonest first, and on one morning the nearer sale leads', () => {
    expect(plan.map(({ propertyId, offsetDays }) => `${propertyId} D-${offsetDays}`)).toEqual([
      'sooner D-1',
      'twin D-1',
      'sooner D-0',
      'twin D-0',
      'later D-1',
      'later D-0',
    ]);
  });

  test('give one plan in whatever order they were loaded', () => {
    expect(planReminders([...sales].reverse(), [0, 1], now)).toEqual(plan);
  });

  test('have no reminders when every offset is off', () => {
    expect(planReminders(sales, [], now)).toEqual([]);
  });

  test.each([
    [1, '2027-01-07T12:00'],
    [2, '2027-01-19T09:00'],
    [4, '2027-01-19T09:00'],
    [5, '2027-01-20T09:00'],
  ])('are covered in full by the soonest %i until %s', (count, until) => {
    expect(onTheWall(coverageOf(plan, count, now))).toBe(until);
  });

  test('have no end of coverage when none is left waiting', () => {
    expect(coverageOf(plan, plan.length, now)).toBeNull();
  });
});
