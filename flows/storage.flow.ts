import { makeProperty, PRO } from '../__tests__/support/builders';
import { expect, test } from './support/phone';

test('a failed write keeps the edit and offers a retry until it succeeds', async ({ phone }) => {
  const warning = phone.text('Could not save, try again');
  await phone.launch({
    properties: [makeProperty({ id: 'a' })],
    switches: { writesFail: true },
    path: 'property/a',
  });
  await phone.tap('Record failed round');
  await phone.tap('Record round');
  await phone.tap('Try again');
  await phone.tap('Back');
  await expect(warning).toBeVisible();
  await expect(phone.id('property-card')).toContainText('₩80,000,000');
  expect(await phone.storedProperties()).toMatchObject([{ failedRounds: 0 }]);

  await phone.inPanel(() => phone.role('switch', 'Fail the next writes').click());
  await phone.tap('Try again');
  await expect(warning).toHaveCount(0);
  await phone.relaunch();
  await expect(phone.id('property-card')).toContainText('₩80,000,000');
});

test('an unreadable page and a newer one are reported and kept, and the rest works', async ({
  phone,
}) => {
  const raw = { 'page:cut': '{"format":1,"data":[{"id":', 'page:newer': '{"format":2,"data":[]}' };
  await phone.launch({ properties: [makeProperty()], raw });
  await expect(phone.id('load-problem')).toContainText(['could not be read', 'newer Bidstep']);
  await phone.tap('Add property');
  await phone.fill({ 'Case number': '2026타경2', Address: 'Suwon', 'Appraised value': '2억' });
  await phone.tap('Save');
  await phone.relaunch();
  await expect(phone.id('property-card')).toHaveCount(2);
  expect(await phone.stored()).toMatchObject(raw);
});

test('a corrupt entitlement is set aside, and Restore brings Pro back for good', async ({
  phone,
}) => {
  await phone.launch({
    raw: { entitlement: '{"format":1,"da' },
    switches: { purchasedAt: PRO.purchasedAt, storeMode: 'unavailable' },
    path: 'settings',
  });
  await expect(phone.id('load-problem')).toContainText('use Restore purchase');
  await phone.setStandIn('succeeds');
  await phone.tap('Restore purchase');
  await expect(phone.text('Your purchase is restored.')).toBeVisible();
  await phone.setStandIn('unavailable');
  await phone.open('settings');
  await expect(phone.role('heading', 'Bidstep Pro')).toBeVisible();
  expect(Object.values(await phone.stored())).toContain('{"format":1,"da');
});

test('the dev panel loads the sample notebook and resets it', async ({ phone }) => {
  await phone.launch();
  await phone.inPanel(() => phone.tap('Load sample notebook'));
  await expect(phone.text('6 properties · 2 sales within 7 days')).toBeVisible();
  await phone.inPanel(() => phone.tap('Reset everything'));
  await phone.tap('I understand');
  await expect(phone.text('No properties yet')).toBeVisible();
});
