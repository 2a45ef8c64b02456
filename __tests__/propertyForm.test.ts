import { DEFAULT_SETTINGS } from '../src/domain/defaults';
import { propertyDraft, readProperty } from '../src/forms/propertyForm';
import { createWords } from '../src/i18n';
import { makeFacts } from './support/builders';

const { t } = createWords('en', '₩');
const saved = makeFacts({
  failedRounds: 2,
  saleDate: '2027-01-11T10:30',
  rounds: [
    { saleDate: '2026-11-02T10:00', noticeMinBid: null },
    { saleDate: '2026-12-07T10:00', noticeMinBid: 90_000_000 },
    { saleDate: null, noticeMinBid: 70_000_000 },
  ],
});
const read = (change) => readProperty(t, { ...propertyDraft(saved, DEFAULT_SETTINGS), ...change });

test('an untouched form saves what it opened', () => {
  expect(read({})).toEqual({ value: saved, errors: {} });
});

test.each([
  ['caseNumber', '  '],
  ['address', 'x'.repeat(201)],
  ['appraisedValue', '0'],
  ['appraisedValue', '10,000,000,000,001'],
  ['initialMinBid', '0'],
  ['initialMinBid', '100,000,001'],
  ['dropRatePct', '50.1'],
  ['failedRounds', '21'],
  ['failedRounds', '1.5'],
  ['saleDay', '2027-02-29'],
  ['saleTime', '24:00'],
  ['depositRatePct', '101'],
])('refusal %#: a bad %s blocks saving and marks only that field', (field, text) => {
  expect(read({ [field]: text })).toEqual({ value: null, errors: { [field]: expect.any(String) } });
});

test('lowering the count drops the later rounds and their notices', () => {
  expect(read({ failedRounds: '0' }).value.rounds).toEqual([
    { saleDate: null, noticeMinBid: null },
  ]);
});

test('an appraisal under an earlier notice is refused, so the notice is not dropped unseen', () => {
  expect(read({ appraisedValue: '80,000,000' }).errors).toEqual({
    notice: t('edit.fixEarlierNotice'),
  });
});
