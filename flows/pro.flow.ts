import { PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const properties = sampleNotebook(TODAY, 'en');
const BUY = 'Buy for ₩9,900';

test('every lock leads to Pro with a line about what was tried', async ({ phone }) => {
  await phone.launch({ properties: properties.slice(0, 3) });
  for (const [path, lock, line] of [
    ['', /^Safety flag/, 'The safety verdict'],
    ['', 'Compare', 'Comparing properties'],
    ['property/sample-2', /^Safety flag/, 'The safety verdict'],
    ['property/sample-2', 'Compare', 'Comparing properties'],
    ['property/sample-2', 'Share', 'Sharing a property'],
    ['property/sample-2/rights', /Unlock the verdict/, 'The safety verdict'],
    ['property/sample-2/roi', /Unlock your bid ceiling/, 'After-tax figures'],
    ['property/sample-2/roi', /Unlock the breakdown/, 'After-tax figures'],
    ['compare', 'Unlock Pro', 'Comparing properties'],
  ] as const) {
    await phone.open(path);
    await expect(phone.text(/Needs review|Assumed total/)).toHaveCount(0);
    await phone.tap(lock);
    await expect(phone.role('button', BUY)).toBeVisible();
    await expect(phone.text(line)).toBeVisible();
  }
});

test('a link to the form does not get round the limit, and buying returns to the filled form', async ({
  phone,
}) => {
  await phone.launch({ properties: properties.slice(0, 3), path: 'new' });
  await phone.fill({ 'Case number': '2026타경4', Address: 'Suwon', 'Appraised value': '2억' });
  await phone.tap('Save');
  expect(await phone.storedProperties()).toHaveLength(3);
  await phone.tap(BUY);
  await phone.tap('Save');
  await expect(phone.id('min-bid')).toHaveText('₩200,000,000');
});

test('a slow store spins, gives up at twenty seconds and still completes', async ({
  phone,
  page,
}) => {
  await phone.launch({ switches: { storeMode: 'slow' }, path: 'settings' });
  await phone.tap('Unlock Pro');
  await page.clock.pauseAt(`${TODAY}T13:00:00+09:00`);
  await phone.tap(BUY);
  await expect(phone.role('button', BUY)).toBeDisabled();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.clock.runFor(20_000);
  await expect(phone.id('store-notice')).toContainText('taking too long');
  await page.clock.runFor(6000);
  await expect(phone.text('Yours for life')).toBeVisible();
  await expect(phone.id('store-notice')).toHaveCount(0);
});

test('an unreachable store shows no price; a refusal, a cancel and an empty restore change nothing', async ({
  phone,
}) => {
  const notice = phone.id('store-notice');
  await phone.launch({ switches: { storeMode: 'unavailable' }, path: 'pro' });
  await expect(notice).toContainText('Store unavailable, try again');
  await expect(phone.id('store-price')).toHaveText('—');
  await phone.setStandIn('refuses');
  await phone.tap('Try again');
  await phone.tap(BUY);
  await expect(notice).toContainText('declined');
  await phone.setStandIn('cancels');
  await phone.tap(BUY);
  await expect(notice).toHaveCount(0);
  await phone.setStandIn('succeeds');
  await phone.tap('Restore purchase');
  await expect(notice).toContainText('Nothing to restore');
  await phone.open('settings');
  await expect(phone.text('Free plan')).toBeVisible();
});

test('a purchase that awaits approval unlocks on a later return to the app', async ({ phone }) => {
  await phone.launch({ switches: { storeMode: 'pending' }, path: 'settings' });
  await phone.tap('Unlock Pro');
  await phone.tap(BUY);
  await expect(phone.id('store-notice')).toContainText('awaiting approval');
  await phone.setStandIn('succeeds');
  await phone.returnToApp();
  await expect(phone.text('Yours for life')).toBeVisible();
});

test('a refund locks the open comparison and blocks adding, but all data stays editable', async ({
  phone,
}) => {
  await phone.launch({ properties, entitlement: PRO, path: 'compare?id=sample-1' });
  await phone.role('checkbox', /Blue Harbor/).click();
  await phone.tap('Compare');
  await expect(phone.id('compare-table')).toBeVisible();
  await phone.setStandIn('refunds');
  await phone.returnToApp();
  await expect(phone.role('button', 'Unlock Pro')).toBeVisible();
  await expect(phone.id('compare-table')).toHaveCount(0);
  await phone.tap('Back');
  await phone.tap('Add property');
  await expect(phone.text('You have used all 3')).toBeVisible();
  await phone.open('property/sample-6');
  await phone.tap('Edit property');
  await phone.fill({ Memo: 'Still mine' });
  await phone.tap('Save');
  await expect(phone.text('Still mine')).toBeVisible();
});
