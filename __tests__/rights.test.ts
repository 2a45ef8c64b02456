import { judgeRights, rightsByDate, startingStatus, suggestedBase } from '../src/domain/rights';
import { withoutRight, withRight } from '../src/domain/rightsEditing';
import { makeProperty, makeRight } from './support/builders';

const [BEFORE, SAME_DAY, AFTER] = ['1996-08-27', '1996-08-28', '1996-08-29'];
const RANKED_BY_DATE = ['lease', 'superficies', 'provisional_registration', 'other'] as const;
const base = makeRight({ registeredOn: SAME_DAY, isBaseRight: true });

describe('the verdict', () => {
  test('is safe with a base right and nothing assumed', () => {
    expect(judgeRights([base], false)).toEqual({
      verdict: 'safe',
      userMarked: false,
      reasons: [],
      cautions: [],
      assumedTotal: 0,
    });
  });

  test.each([
    ['noBase', []],
    ['assumed', [base, makeRight({ status: 'assumed' })]],
    ['undatedLease', [base, makeRight({ kind: 'lease', registeredOn: null })]],
  ])('needs review for %s, unless the user has marked it', (code, rights) => {
    const reasons = [{ code, right: rights[1] ?? null }];
    expect(judgeRights(rights, false)).toMatchObject({ verdict: 'needsReview', reasons });
    expect(judgeRights(rights, true)).toMatchObject({ verdict: 'safe', userMarked: true, reasons });
  });

  test('totals only the assumed amounts', () => {
    const assumed = [60, null, 7].map((amount) => makeRight({ status: 'assumed', amount }));
    expect(judgeRights([base, ...assumed], false).assumedTotal).toBe(67);
  });
});

describe('a caution leaves the verdict safe', () => {
  test.each([
    ...RANKED_BY_DATE.map((kind) => [kind, BEFORE, 'seniorExtinguished']),
    ['lien', AFTER, 'lienExtinguished'],
    ['mortgage', BEFORE, 'earlierThanBase'],
    ['seizure', BEFORE, 'earlierThanBase'],
  ])('for an extinguished %s of %s', (kind, registeredOn, code) => {
    const right = makeRight({ kind, registeredOn });
    expect(judgeRights([base, right], false)).toMatchObject({
      verdict: 'safe',
      cautions: [{ code, right }],
    });
  });

  test.each([
    [{ kind: 'superficies' }, ['unusualBase']],
    [{ kind: 'lien' }, ['lienExtinguished', 'unusualBase']],
    [{ registeredOn: null }, ['undatedBase']],
  ])('for a base with %j', (change, codes) => {
    expect(judgeRights([{ ...base, ...change }, makeRight()], false)).toMatchObject({
      verdict: 'safe',
      cautions: codes.map((code) => ({ code })),
    });
  });

  test('and is not raised for a same-day tenant, or when nothing is dated', () => {
    expect(
      judgeRights([base, makeRight({ kind: 'lease', registeredOn: SAME_DAY })], false).cautions,
    ).toEqual([]);
    expect(judgeRights([{ ...base, registeredOn: null }], false).cautions).toEqual([]);
  });
});

describe('the editor starts', () => {
  const statuses = (kind) => [
    ...[null, BEFORE, SAME_DAY, AFTER].map((registeredOn) =>
      startingStatus({ kind, registeredOn }, base),
    ),
    startingStatus({ kind, registeredOn: AFTER }, undefined),
  ];

  test.each(RANKED_BY_DATE)('a %s as assumed when undated, earlier or without a base', (kind) => {
    expect(statuses(kind)).toEqual([
      'assumed',
      'assumed',
      'extinguished',
      'extinguished',
      'assumed',
    ]);
  });

  test.each([
    ['lien', 'assumed'],
    ['mortgage', 'extinguished'],
    ['seizure', 'extinguished'],
  ])('a %s always as %s', (kind, status) => {
    expect(statuses(kind)).toEqual(Array(5).fill(status));
  });
});

test('rights run by date, undated last, and the earliest claim is offered as the base', () => {
  const rights = [
    makeRight({ registeredOn: null }),
    makeRight({ registeredOn: AFTER }),
    makeRight({ kind: 'seizure', registeredOn: SAME_DAY }),
    makeRight({ kind: 'lease', registeredOn: BEFORE }),
  ];
  expect(rightsByDate(rights)).toEqual([...rights].reverse());
  expect(suggestedBase(rights)).toBe(rights[2]);
  expect(suggestedBase([...rights, base])).toBeUndefined();
});

test('a new base takes the mark from the old one', () => {
  const { rights } = withRight(makeProperty({ rights: [base] }), makeRight({ isBaseRight: true }));
  expect(rights.map((right) => right.isBaseRight)).toEqual([false, true]);
});

test('the override lasts until a change brings a new reason, a new caution or more to pay', () => {
  const lease = makeRight({ kind: 'lease', registeredOn: BEFORE, status: 'assumed' });
  const reviewed = makeProperty({ rights: [base, lease], safetyOverride: true });
  expect(withRight(reviewed, { ...lease, holder: 'Corrected' }).safetyOverride).toBe(true);
  expect(withRight(reviewed, makeRight()).safetyOverride).toBe(true);
  expect(withRight(reviewed, { ...lease, id: 'second' }).safetyOverride).toBe(false);
  expect(withRight(reviewed, { ...lease, status: 'extinguished' }).safetyOverride).toBe(false);
  expect(withRight(reviewed, { ...lease, amount: lease.amount + 1 }).safetyOverride).toBe(false);
  expect(withoutRight(reviewed, base.id).safetyOverride).toBe(false);
});
