import { makeFigures, makeProperty, makeRight, PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const drawn = {
  properties: sampleNotebook(TODAY, 'en'),
  entitlement: PRO,
  path: 'property/sample-1/roi',
};
const sixMonths = makeFigures({
  winningBid: 300_000_000,
  ltvPct: 70,
  ratePct: 5,
  holdingMonths: 6,
  repairCost: 10_000_000,
  resalePrice: 360_000_000,
  acqTaxPct: 1.1,
  cgtPct: 22,
});

test('every slider changes the ROI before the finger lifts, and stores nothing', async ({
  phone,
}) => {
  await phone.launch(drawn);
  const stored = await phone.storedProperties();
  for (const name of [
    'Winning bid',
    'Loan-to-value',
    'Interest rate',
    'Holding period',
    'Repair cost',
    'Resale price',
  ]) {
    const before = await phone.id('roi').innerText();
    const finger = await phone.drag(phone.role('slider', name), 0.2, 0.55);
    await expect(phone.id('roi'), name).not.toHaveText(before);
    await expect(phone.id('roi')).toBeInViewport();
    await finger.release();
  }
  await expect(phone.field('Winning bid')).toHaveValue(/,000,000$/);
  expect(await phone.storedProperties()).toEqual(stored);
});

test('sliders answer the keyboard, from the exact minimum to twice the appraisal', async ({
  phone,
}) => {
  await phone.launch(drawn);
  const slider = phone.role('slider', 'Winning bid');
  for (const [key, bid] of [
    ['End', '1,240,000,000'],
    ['Home', '396,800,000'],
    ['ArrowRight', '397,000,000'],
  ]) {
    await slider.press(key);
    await expect(phone.field('Winning bid')).toHaveValue(bid);
    await expect(slider).toHaveAttribute('aria-valuetext', `₩${bid}`);
  }
  await phone.role('slider', 'Interest rate').press('ArrowLeft');
  await expect(phone.field('Interest rate')).toHaveValue('4.4');
});

test('typed figures are kept to the won, and a low bid is marked wherever its ROI shows', async ({
  phone,
}) => {
  await phone.launch({
    properties: [makeProperty({ id: 'a', appraisedValue: 200_000_000 })],
    path: 'property/a',
  });
  await phone.id('open-roi').click();
  await phone.type('Winning bid', '250000001');
  await expect(phone.field('Winning bid')).toHaveValue('250,000,001');
  await expect(phone.text('250 million 1')).toBeVisible();
  await expect(phone.role('slider', 'Winning bid')).toHaveAttribute('aria-valuenow', '101');
  await phone.fill({
    'Winning bid': '199,999,999',
    'Resale price': '9억',
    'Interest rate': '4,25',
  });
  await expect(phone.id('roi-label')).toContainText('below the minimum');
  await phone.tap('Save scenario');
  await phone.tap('Back');
  await expect(phone.id('open-roi')).toContainText('below the minimum');
  await phone.tap('Back');
  await expect(phone.id('property-card')).toContainText('below the minimum');
  expect(await phone.storedProperties()).toMatchObject([
    { scenario: { winningBid: 199_999_999, resalePrice: 900_000_000, ratePct: 4.25 } },
  ]);
});

test('a bad entry shows its error, dashes the results and blocks saving', async ({
  phone,
  page,
}) => {
  await phone.launch(drawn);
  const stored = await phone.storedProperties();
  for (const [name, text, error] of [
    ['Winning bid', '', 'Enter an amount.'],
    ['Loan-to-value', '91', 'Enter 0 to 90.'],
    ['Holding period', '1.5', 'Enter a whole number.'],
    ['Capital-gains tax', '101', 'Enter 0 to 100.'],
  ]) {
    await phone.field(name).fill(text);
    await expect(page.getByRole('alert')).toHaveText(error);
    await expect(page.getByTestId(/^(roi|result-net|bid-ceiling)$/)).toHaveText(['—', '—', '—']);
    await phone.tap('Save scenario');
    await expect(phone.field(name)).toBeFocused();
    await phone.tap('Reset');
    await expect(phone.id('roi')).toHaveText('17.1%');
  }
  expect(await phone.storedProperties()).toEqual(stored);
});

test('the ceiling becomes the bid in one tap, and leaving unsaved asks first', async ({
  phone,
}) => {
  await phone.launch(drawn);
  await expect(phone.id('break-even')).toHaveText('₩513,956,616');
  await phone.tap('Use as bid');
  await expect(phone.field('Winning bid')).toHaveValue('456,919,146');
  await expect(phone.id('roi')).toHaveText('15%');
  await phone.fill({ 'Target ROI': '60' });
  await expect(phone.text('Round 3 would reach it, at ₩317,440,000')).toBeVisible();
  await phone.fill({ 'Target ROI': '15', 'Resale price': '12억' });
  await expect(phone.text('higher acquisition bracket, typically 3.3%')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Discard');
  await expect(phone.id('property-card').first()).toContainText('ROI 17.1%');
});

test('a loss is signed, named and drawn as one', async ({ phone }) => {
  await phone.launch(drawn);
  await phone.fill({ 'Resale price': '4억' });
  await expect(phone.id('roi')).toHaveText('−50.2%');
  await expect(phone.id('resale-part').last()).toHaveText('−₩105,380,000');
  await expect(phone.id('loss-bars')).toContainText('Net loss');
});

test('the typical short-term rate is offered without moving a slider, then the default again', async ({
  phone,
}) => {
  await phone.launch({
    properties: [makeProperty({ id: 'a', scenario: sixMonths })],
    path: 'property/a/roi',
  });
  const slider = phone.role('slider', 'Holding period');
  const place = await slider.boundingBox();
  await expect(phone.id('roi')).toHaveText('30.2%');
  await expect(phone.id('rate-advice')).toContainText(
    'Typical as of 2026, to be confirmed: gains tax 77%',
  );
  await phone.tap('Use the typical rate');
  await expect(phone.id('roi')).toHaveText('5.3%');
  expect(await slider.boundingBox()).toEqual(place);
  await slider.press('End');
  await phone.tap('Use the typical rate');
  await expect(phone.field('Capital-gains tax')).toHaveValue('22');
});

test('assumed rights start a new scenario, and send a saved one back for a recheck', async ({
  phone,
}) => {
  const rights = [makeRight({ kind: 'lease', status: 'assumed', amount: 100_000_000 })];
  await phone.launch({
    properties: [
      makeProperty({ rights, scenario: sixMonths }),
      makeProperty({ id: 'new', rights }),
    ],
  });
  await expect(phone.id('property-card').first()).toContainText(/ROI 30\.2%.*recheck/);
  await phone.id('property-card').first().click();
  await phone.tap('Cover them');
  await expect(phone.id('open-roi')).toContainText('−33.9%');
  await expect(phone.text('recheck')).toHaveCount(0);
  await phone.open('property/new/roi');
  await expect(phone.field('Other costs')).toHaveValue('100,000,000');
  await expect(phone.text('Other costs include the assumed rights')).toBeVisible();
});

test('on a short screen only the ROI stays pinned', async ({ phone, page }) => {
  await phone.launch(drawn);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(async () => {
    await phone.role('slider', 'Resale price').scrollIntoViewIfNeeded();
    await expect(phone.id('result-equity')).not.toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(phone.id('roi')).toBeInViewport();
});
