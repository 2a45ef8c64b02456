import { sampleNotebook } from '../dev/sampleNotebook';
import { chooseLanguage, createWords } from '../src/i18n';
import { en } from '../src/i18n/en';
import { ko } from '../src/i18n/ko';
import { shareSummary } from '../src/i18n/shareSummary';

const english = createWords('en', '₩');
const korean = createWords('ko', '원');

test('Korean fills in the same values as English', () => {
  const placeholders = (text) =>
    typeof text === 'string'
      ? [...(text.match(/{{\w+}}/g) ?? [])].sort()
      : Object.fromEntries(
          Object.entries(text)
            .filter(([key]) => !key.endsWith('_one'))
            .map(([key, part]) => [key.replace(/_other$/, ''), placeholders(part)]),
        );
  expect(placeholders(ko)).toEqual(placeholders(en));
});

test.each(['<b>A & "B"</b>', '{{text}} {{- text}}', '$t(common.save)', "$& $' $$"])(
  'the text %j goes into a message as it is',
  (caseNumber) => {
    expect(english.t('compare.cell', { caseNumber, text: 'Safe' })).toBe(`${caseNumber}: Safe`);
  },
);

test('counts are worded without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    const words = jest.requireActual('../src/i18n');
    const counts = (language) =>
      [1, 2].map((count) => words.createWords(language, '₩').t('list.count', { count }));
    expect(['en', 'ko'].flatMap(counts)).toEqual([
      '1 property',
      '2 properties',
      '물건 1건',
      '물건 2건',
    ]);
  });
  Object.assign(Intl, { PluralRules });
});

test('the device’s first supported language is used unless the user chose one', () => {
  const device = [{ languageCode: 'ja' }, { languageCode: 'ko' }];
  expect([
    chooseLanguage('device', device),
    chooseLanguage('en', device),
    chooseLanguage('device', device.slice(0, 1)),
  ]).toEqual(['ko', 'en', 'en']);
});

test('a sign is chosen after rounding, and a missing figure is a dash', () => {
  expect([-0.4, -0.5, null].map(english.money)).toEqual(['₩0', '−₩1', '—']);
  expect([-0.0004, -0.124, null].map(english.roi)).toEqual(['0%', '−12.4%', '—']);
  expect([9.99, 9.991, Infinity].map(english.annualized)).toEqual([
    '999%',
    'over 999%',
    'over 999%',
  ]);
});

test('amounts are read back in each language’s own units', () => {
  expect([620e6, 396.8e6, 87_245_000].map(english.inWords)).toEqual([
    '620 million',
    '396.8 million',
    '87 million 245 thousand',
  ]);
  expect([620e6, 7_515_238_800].map(korean.inWords)).toEqual(['6억 2,000만', '75억 1,523만 8,800']);
});

test('the shared summary reads as plain paragraphs', () => {
  expect(shareSummary(english, sampleNotebook('2027-01-07', 'en')[3]))
    .toBe(`Apartment · 2025타경93054
Solbat Village 205-302, Gwonseon-gu, Suwon

Appraisal: ₩213,000,000
Minimum bid: ₩87,245,000 (59% off, from notice)
Failed rounds: 4
Estimated deposit · 10%: ₩8,724,500
Sale date: Tue 26 Jan 2027, 10:00
Court or venue: Suwon District Court

Rights: Safe
• Caution: The lease of 21 Feb 2020 is earlier than the base right, yet marked extinguished. It may survive the sale.

Bid checklist: 0 of 4

Estimates only. ${en.disclaimer.full}`);
});

test('a Korean summary gives the reasons and marks a doubtful ROI, and names no holder', () => {
  const property = sampleNotebook('2027-01-07', 'ko')[1];
  const summary = shareSummary(korean, {
    ...property,
    scenario: { ...property.scenario, winningBid: 100e6, otherCosts: 0 },
  });
  expect(summary).toMatch(
    /최저매각가격: 171,500,000원.*2021\.05\.14 임차권: 매수인이 인수합니다.*최저가 미만 · 재확인/s,
  );
  expect(summary).not.toMatch(/임차인|가나은행|다라카드/);
});
