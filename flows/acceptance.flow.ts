import { makeFigures, makeProperty, PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const property = makeProperty({ id: 'a' });
const samples = sampleNotebook(TODAY, 'en');

test('a fresh install asks only for the disclaimer, then shows the empty state', async ({
  phone,
  page,
}) => {
  await phone.launch({ fresh: true });
  await expect(phone.text('Not investment, tax or legal advice')).toBeVisible();
  await phone.open('settings');
  await expect(page.getByRole('button')).toHaveText(['I understand']);
  await phone.relaunch();
  await phone.tap('I understand');
  await expect(phone.text('No properties yet')).toBeVisible();
  await expect(phone.text(/sign.?in|log.?in/i)).toHaveCount(0);
  await phone.relaunch();
  await expect(phone.role('button', 'Add property')).toBeVisible();
});

test('a free user with three properties gets the Pro screen and no fourth', async ({ phone }) => {
  await phone.launch({ properties: samples.slice(0, 3) });
  await expect(phone.text('3 of 3 free')).toBeVisible();
  await phone.tap('Add property');
  await expect(phone.text('You have used all 3 free properties.')).toBeVisible();
  expect(await phone.storedProperties()).toHaveLength(3);
});

test('two failed rounds step 100,000,000 down to 64,000,000, 36% off', async ({ phone }) => {
  await phone.launch({ properties: [property], path: 'property/a' });
  for (const next of ['₩80,000,000', '₩64,000,000']) {
    await phone.tap('Record failed round');
    await expect(phone.id('round-change')).toContainText(next);
    await phone.tap('Record round');
    await expect(phone.id('min-bid')).toHaveText(next);
  }
  await expect(phone.id('discount')).toHaveText('36% off');
});

test('an appraisal of 0 shows an inline error and saves nothing', async ({ phone, page }) => {
  await phone.launch({ path: 'new' });
  await phone.fill({ 'Case number': '2026타경1', Address: 'Mapo-gu', 'Appraised value': '0' });
  await phone.tap('Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter an amount above 0.']);
  expect(await phone.storedProperties()).toEqual([]);
});

test('a bid of 80,000,000 resold at 100,000,000 nets 19,120,000, or 23.6%', async ({ phone }) => {
  await phone.launch({ properties: [property], entitlement: PRO, path: 'property/a/roi' });
  await phone.fill({
    'Winning bid': '80000000',
    'Loan-to-value': '0',
    'Interest rate': '0',
    'Holding period': '12',
    'Capital-gains tax': '0',
  });
  await expect(phone.id('result-acq-tax')).toHaveText('₩880,000');
  await expect(phone.id('result-net')).toHaveText('₩19,120,000');
  await expect(phone.id('roi')).toHaveText('23.6%');
  await expect(phone.id('result-annualized')).toHaveText('23.6%');
});

test('sorting by ROI gives 20%, 5%, then none', async ({ phone }) => {
  await phone.launch({
    properties: [
      makeProperty({ caseNumber: 'none' }),
      makeProperty({ scenario: makeFigures({ resalePrice: 105_000_000 }) }),
      makeProperty({ scenario: makeFigures({ resalePrice: 120_000_000 }) }),
    ],
  });
  await phone.tap('Sort by Deadline');
  await phone.choose(/^ROI/);
  await expect(phone.id('property-card')).toContainText(['ROI 20%', 'ROI 5%', 'none']);
});

test('an assumed right needs review, and is safe once extinguished with a base right', async ({
  phone,
}) => {
  await phone.launch({ properties: [property], entitlement: PRO, path: 'property/a/rights' });
  await phone.tap('Add right');
  await phone.fill({ 'Registration date': '2022. 1. 17.', Amount: '1억 4,400만원' });
  await phone.choose('Assumed');
  await phone.tap('Save');
  await expect(phone.id('verdict')).toHaveText('Needs review');
  await expect(phone.text('The mortgage of 17 Jan 2022 is assumed')).toBeVisible();
  await expect(phone.id('assumed-total')).toHaveText('₩144,000,000');
  await phone.id('right-row').click();
  await phone.choose('Extinguished');
  await phone.tap('Save');
  await expect(phone.id('verdict')).toHaveText('Needs review');
  await phone.tap('Mark as base');
  await expect(phone.id('verdict')).toHaveText('Safe');
});

test('a sale in eight days gets three 09:00 reminders, and deleting it removes them', async ({
  phone,
}) => {
  await phone.launch({ properties: [property], path: 'property/a' });
  await phone.tap('Edit property');
  await phone.fill({ 'Sale date': '2027-01-15' });
  await phone.tap('Save');
  await expect(phone.text('Next reminder: Fri 8 Jan, 09:00')).toBeVisible();
  await phone.inPanel(() =>
    expect(phone.id('pending-reminder')).toHaveText([
      /D-7 · 2026타경90412\s*2027-01-08 09:00:00\sFri 15 Jan, 10:00 · Seoul Western District Court · Minimum bid ₩100,000,000/,
      /D-1 .*2027-01-14 09:00/,
      /D-day .*2027-01-15 09:00/,
    ]),
  );
  await phone.tap('Delete property');
  await phone.tap('Delete');
  await expect(phone.text('No properties yet')).toBeVisible();
  await phone.inPanel(() => expect(phone.text('0 pending')).toBeVisible());
  expect(JSON.stringify(await phone.stored())).not.toContain('90412');
});

test('with notifications denied a banner shows, and the calendar keeps its dot', async ({
  phone,
}) => {
  const banner = phone.text('Reminders are off — enable in system settings');
  await phone.launch({
    properties: [property],
    switches: { permission: 'denied' },
    path: 'property/a',
  });
  await phone.tap('Edit property');
  await phone.fill({ 'Sale date': '2027-01-15' });
  await phone.tap('Save');
  await expect(banner).toBeVisible();
  await phone.open('calendar');
  await expect(phone.id('day-2027-01-15').getByTestId('dots').locator('div')).toHaveCSS(
    'background-color',
    'rgb(29, 84, 196)',
  );
  await phone.open('settings');
  await phone.tap('Open settings');
  await phone.returnToApp();
  await expect(banner).toHaveCount(0);
  await phone.inPanel(() => expect(phone.id('pending-reminder')).toHaveCount(3));
});

test('after-tax figures are locked until a purchase, which keeps the unsaved input', async ({
  phone,
  page,
}) => {
  await phone.launch({ properties: samples.slice(0, 1), path: 'property/sample-1/roi' });
  await expect(phone.id('roi')).toHaveText('17.1%');
  await expect(phone.id('result-gross')).toHaveText('₩54,620,000');
  expect(await page.locator('#root').innerHTML()).not.toMatch(
    /18,706,160|35,913,840|8\.2%|456,919,146|513,956,616|roi-chart/,
  );
  await phone.fill({ 'Target ROI': '20' });
  await phone.tap(/unlock with Pro/);
  await phone.tap('Buy for ₩9,900');
  await expect(phone.id('result-cgt')).toHaveText('₩18,706,160');
  await expect(phone.id('result-net')).toHaveText('₩35,913,840');
  await expect(phone.id('result-annualized')).toHaveText('8.2%');
  await expect(phone.field('Target ROI')).toHaveValue('20');
});

test('in airplane mode a relaunch keeps the properties, calendar, calculator and Pro', async ({
  phone,
}) => {
  await phone.launch({ properties: samples, path: 'pro' });
  await phone.tap('Buy for ₩9,900');
  await expect(phone.text('6 properties')).toBeVisible();
  await phone.setStandIn('unavailable');
  await phone.relaunch();
  await expect(phone.id('property-card')).toHaveCount(6);
  await phone.tap('Calendar');
  await phone.id('day-2027-01-11').click();
  await phone.id('property-card').click();
  await phone.id('open-roi').click();
  await phone.fill({ 'Other costs': '0' });
  await expect(phone.id('result-net')).toHaveText('₩41,913,840');
});

test('sharing opens a summary with the disclaimer and nothing private', async ({ phone }) => {
  await phone.launch({ properties: samples, entitlement: PRO, path: 'property/sample-1' });
  await phone.tap('Share');
  await expect(phone.id('shared-text')).toContainText(
    /₩396,800,000.*Rights: Safe.*3 of 5.*ROI: 17\.1%.*Not investment, tax or legal advice/s,
  );
  await expect(phone.id('shared-text')).not.toContainText(/South-facing|Gana Bank|Damp mark/);
});
