import { makeProperty } from '../__tests__/support/builders';
import { expect, test } from './support/phone';

const identity = { 'Case number': '2026타경90412', Address: 'Hanbit Apt 103-1204' };

test('a new case, its failed round and its saved ROI survive a relaunch', async ({ phone }) => {
  await phone.launch();
  await phone.tap('Add property');
  await phone.fill({
    ...identity,
    'Appraised value': '6억 2천',
    'Sale date': '2027.1.11 (월) 14:30',
  });
  await expect(phone.field('Initial minimum bid')).toHaveValue('620,000,000');
  await expect(phone.field('Sale time')).toHaveValue('14:30');
  await phone.role('button', 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await phone.tap('Record failed round');
  await phone.choose('+5 weeks');
  await phone.tap('Record round');
  await phone.id('open-roi').click();
  await (await phone.drag(phone.role('slider', 'Winning bid'), 0.03, 0.2)).release();
  await phone.tap('Save scenario');
  const roi = await phone.id('roi').innerText();

  await phone.relaunch();
  await expect(phone.id('property-card')).toHaveText([
    new RegExp(`₩496,000,000.*20% off.*D-39.*Mon 15 Feb.*ROI ${roi}`),
  ]);
  expect(await phone.storedProperties()).toMatchObject([{ saleDate: '2027-02-15T14:30' }]);
});

test('a notice that rounds the formula is the minimum everywhere, until it is cleared', async ({
  phone,
}) => {
  await phone.launch({ path: 'new' });
  await phone.fill({ ...identity, 'Appraised value': '213000000', 'Failed rounds': '4' });
  await expect(phone.id('price-preview')).toContainText(/calculated.*₩87,244,800/);
  await phone.fill({ 'Minimum on the sale notice': '87,245,000원 (41%)' });
  await expect(phone.id('price-preview')).toContainText(/from notice.*₩87,245,000/);
  await phone.tap('Save');
  await expect(phone.text('Minimum bid · from notice')).toBeVisible();
  await expect(phone.text('₩8,724,500')).toBeVisible();
  await expect(phone.id('step-5')).toContainText(/₩69,796,000.*calculated/);
  await phone.tap('Clear notice');
  await expect(phone.text('the minimum bid now is ₩87,244,800')).toBeVisible();
  await phone.tap('Clear notice');
  await expect(phone.id('min-bid')).toHaveText('₩87,244,800');
});

test('a price that restarts steps down from its notice, and the form says so', async ({
  phone,
}) => {
  await phone.launch({
    properties: [makeProperty({ id: 'a', appraisedValue: 332_000_000, failedRounds: 3 })],
    path: 'property/a',
  });
  await phone.tap('Record failed round');
  await phone.fill({ 'Minimum on the sale notice': '332,000,001' });
  await phone.tap('Record round');
  await expect(phone.text('It cannot be above the appraised value.')).toBeVisible();
  await phone.fill({ 'Minimum on the sale notice': '265,600,000' });
  await phone.tap('Record round');
  await expect(phone.id('min-bid')).toHaveText('₩265,600,000');

  await phone.tap('Edit property');
  await phone.tap('One more');
  await expect(phone.id('price-preview')).toContainText('₩212,480,000');
  await expect(phone.text('steps down from the notice for round 4')).toBeVisible();
  await phone.tap('Clear notice');
  await expect(phone.id('price-preview')).toContainText('₩108,789,760');
});

test('undoing a round brings back its price and its date', async ({ phone }) => {
  await phone.launch({
    properties: [makeProperty({ id: 'a', saleDate: '2027-01-05T10:30' })],
    path: 'property/a',
  });
  await phone.tap('Record failed round');
  await phone.tap('Pick a date');
  await phone.id('day-2027-01-28').click();
  await phone.tap('Record round');
  await expect(phone.id('sale-date')).toHaveText('Thu 28 Jan, 10:30');
  await expect(phone.id('step-0')).toContainText('Failed · 5 Jan');
  await phone.tap('Undo last round');
  await phone.tap('Undo');
  await expect(phone.id('min-bid')).toHaveText('₩100,000,000');
  await expect(phone.id('sale-date')).toHaveText('Tue 5 Jan, 10:30');
});

test('at twenty rounds it says why it stops', async ({ phone }) => {
  await phone.launch({
    properties: [makeProperty({ id: 'a', failedRounds: 20 })],
    path: 'property/a',
  });
  await phone.tap('Record failed round');
  await expect(phone.text('records up to 20 failed rounds')).toBeVisible();
  await expect(phone.role('button', 'Record round')).toHaveCount(0);
});

test('an amount groups as it is typed, keeps its caret and is never changed silently', async ({
  phone,
  page,
}) => {
  const field = phone.field('Appraised value');
  await phone.launch({ path: 'new' });
  await phone.type('Appraised value', '620000000');
  await expect(field).toHaveValue('620,000,000');
  await expect(phone.text(/^620 million$/)).toBeVisible();
  for (const key of ['Home', 'ArrowRight', 'ArrowRight', '1', '5', 'Backspace', '7'])
    await field.press(key);
  await expect(field).toHaveValue('62,170,000,000');

  await phone.type('Appraised value', '0');
  for (const key of ['Home', '5', '0']) await field.press(key);
  await expect(field).toHaveValue('50');
  for (const pasted of ['0', '10']) await field.fill(pasted);
  await expect(field).toHaveValue('10');

  await phone.type('Appraised value', '3,5억');
  await expect(field).toHaveValue('3,5억');
  await field.blur();
  await expect(field).toHaveValue('350,000,000');

  for (const [pasted, cause] of [
    ['1,234.56', /no decimals/],
    ['1234,56', /decimals or thousands/],
    ['-500', /negative/],
    ['3억 5000', /no clear unit/],
  ] as const) {
    await field.fill(pasted);
    await expect(field).toHaveValue(pasted);
    await expect(page.getByRole('alert')).toHaveText(cause);
  }
});

test('a date can be typed as digits or with its own separators', async ({ phone }) => {
  await phone.launch({ path: 'new' });
  for (const keys of ['20270112', '2027.1.12', '2027-1-12', '202701121400']) {
    await phone.type('Sale date', keys);
    await phone.field('Sale date').blur();
    await expect(phone.field('Sale date')).toHaveValue('2027-01-12');
  }
  await expect(phone.field('Sale time')).toHaveValue('14:00');
  await phone.type('Sale date', '2027115');
  await phone.type('Sale time', '930');
  await expect(phone.text('Enter the whole date')).toBeVisible();
  await phone.fill({ 'Sale date': '01/02/2027' });
  await expect(phone.field('Sale time')).toHaveValue('09:30');
  await expect(phone.text('The order is unclear')).toBeVisible();
});

test('the form scrolls to its first error, keeps overlong text and asks before leaving', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.tap('Add property');
  await phone.fill({ Memo: 'x'.repeat(5001) });
  await expect(phone.text('5,001 characters, and the limit is 5,000')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.text('Enter the case number.')).toBeInViewport();
  await expect(phone.field('Case number')).toBeFocused();
  await page.goBack();
  await phone.tap('Keep editing');
  await expect(phone.field('Memo')).toHaveValue('x'.repeat(5001));
  await phone.tap('Cancel');
  await phone.tap('Discard');
  await expect(phone.text('No properties yet')).toBeVisible();
});

test('the same case at the same venue gets a notice, not a block', async ({ phone }) => {
  await phone.launch({ properties: [makeProperty({ venue: '서울서부지방법원' })], path: 'new' });
  await phone.fill({ ...identity, 'Case number': '2026 타경 90412', 'Appraised value': '1억' });
  await expect(phone.text('You already have this case')).toHaveCount(0);
  await phone.fill({ 'Court or venue': '서울 서부지방법원' });
  await expect(phone.text('You already have this case')).toBeVisible();
  await phone.tap('Save');
  await expect.poll(() => phone.storedProperties()).toHaveLength(2);
});
