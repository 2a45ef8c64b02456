import { makeProperty, makeRight, PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const properties = sampleNotebook(TODAY, 'en');

test('a lease starts as assumed only if the tenant moved in before the day of the mortgage', async ({
  phone,
}) => {
  const rights = [makeRight({ registeredOn: '1996-08-28', isBaseRight: true })];
  await phone.launch({ properties: [makeProperty({ id: 'a', rights })], path: 'property/a' });
  await phone.id('open-rights').click();
  await phone.tap('Add right');
  await phone.choose('Lease');
  await expect(phone.text('move-in registration')).toBeVisible();
  await phone.fill({ 'Registration date': '1996.08.28' });
  await expect(phone.role('radio', 'Extinguished')).toBeChecked();
  await phone.fill({ 'Registration date': '1996.08.27' });
  await expect(phone.role('radio', 'Assumed')).toBeChecked();
  await phone.tap('Save');
  await expect(phone.id('right-row')).toContainText([/Lease.*Assumed/, /Mortgage.*Base right/]);
  await phone.id('right-row').first().click();
  await phone.tap('Delete');
  await expect(phone.text('The lease of 27 Aug 1996 leaves')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.id('right-row')).toHaveCount(1);
});

test('the override keeps the reasons in view, and a new one turns it off', async ({ phone }) => {
  await phone.launch({ properties, entitlement: PRO, path: 'property/sample-2/rights' });
  await phone.role('switch', /^Mark as reviewed safe/).click();
  await expect(phone.id('verdict')).toHaveText('Safe · user-marked');
  await expect(phone.text('The lease of 14 May 2021 is assumed')).toBeVisible();
  await phone.tap('Add right');
  await phone.choose('Lien');
  await phone.tap('Save');
  await expect(phone.id('verdict')).toHaveText('Needs review');
  await expect(phone.text('was turned off')).toBeVisible();
  await expect(phone.text('1 assumed right has no amount')).toBeVisible();
});

test('a caution stands beside a safe verdict on the card, the detail and the analysis', async ({
  phone,
}) => {
  await phone.launch({ properties: [properties[3]], entitlement: PRO });
  for (const place of ['property-card', 'open-rights']) {
    await expect(phone.id(place)).toContainText(/Safe.*1 caution/);
    await phone.id(place).click();
  }
  await expect(phone.id('verdict')).toHaveText('Safe');
  await expect(phone.text('earlier than the base right, yet marked extinguished')).toBeVisible();
});

test('checklist items are ticked, added, renamed and deleted', async ({ phone }) => {
  await phone.launch({ properties: [makeProperty({ id: 'a' })], path: 'property/a/checklist' });
  await expect(phone.role('button', /^Rename or delete/)).toHaveCount(0);
  await phone.role('checkbox', 'Deposit ready · ₩10,000,000').click();
  await phone.role('checkbox', 'Site visit').press('Space');
  await phone.tap('Add item');
  await phone.fill({ 'What to do': 'Call' });
  await phone.tap('Save');
  await expect(phone.id('checklist-progress')).toHaveText('2 of 5');
  await phone.tap('Rename or delete Call');
  await phone.fill({ 'What to do': 'Ask <b>{{name}}</b> & $t(common.save)' });
  await phone.tap('Save');
  await phone.tap('Rename or delete Ask <b>{{name}}</b> & $t(common.save)');
  await phone.tap('Delete');
  await phone.tap('Delete');
  await expect(phone.id('checklist-progress')).toHaveText('2 of 4');
});

test('a note is kept when the app closes mid-sentence, and one too long is not dropped unasked', async ({
  phone,
}) => {
  await phone.launch({ properties: [makeProperty({ id: 'a' })], path: 'property/a/checklist' });
  await phone.tap('Add a note · Site visit');
  await phone.type('Note', 'Damp wall');
  await phone.open('property/a/checklist');
  await phone.tap('Damp wall · Site visit');
  await phone.fill({ Note: 'x'.repeat(501) });
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.text('501 characters, and the limit is 500')).toBeVisible();
});

test('a comparison takes two to four, outlines the best and keeps its labels in view', async ({
  phone,
}) => {
  await phone.launch({ properties, entitlement: PRO, path: 'property/sample-1' });
  await phone.tap('Compare');
  await expect(phone.role('checkbox', /Hanbit/)).toBeChecked();
  await expect(phone.role('button', 'Compare')).toBeDisabled();
  for (const name of [/Blue Harbor/, /Garden Plaza/]) await phone.role('checkbox', name).click();
  await phone.fill({ Search: 'river side' });
  await phone.role('checkbox', /./).click();
  await phone.tap('Clear search');
  await expect(phone.role('checkbox', /Solbat/)).toBeDisabled();
  await phone.tap('Compare');
  await expect(phone.id('best-cell')).toHaveText([
    '₩1,240,000,000',
    '₩171,500,000',
    '65.7%',
    '72.9%',
    '17.1%',
    'Safe',
    'Safe',
  ]);
  await expect(phone.text('34.3%*')).toBeVisible();
  await phone.id('compare-table').evaluate((table) => (table.scrollLeft = table.scrollWidth));
  await expect(phone.id('best-cell').first()).toBeInViewport({ ratio: 1 });
  await expect(phone.role('heading', 'Minimum bid')).toBeInViewport({ ratio: 1 });
});

test('with one property the comparison says what to do', async ({ phone }) => {
  await phone.launch({ properties: [makeProperty()], entitlement: PRO });
  await phone.tap('Compare');
  await expect(phone.text('Add a second property')).toBeVisible();
});
