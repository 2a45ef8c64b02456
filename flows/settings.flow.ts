import { makeProperty } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const properties = sampleNotebook(TODAY, 'en');

test('default rates are validated, and apply only to what is new', async ({ phone }) => {
  await phone.launch({ properties, path: 'settings' });
  await phone.tap(/^Drop rate/);
  await phone.fill({ 'Drop rate': '55' });
  await phone.tap('Save');
  await expect(phone.text('Enter 0 to 50.')).toBeVisible();
  await phone.fill({ 'Drop rate': '30' });
  await phone.tap('Save');
  await phone.tap(/^Acquisition tax/);
  await phone.fill({ 'Acquisition tax': '4,6' });
  await phone.tap('Save');
  for (const [path, field, value] of [
    ['new', 'Drop rate', '30'],
    ['property/sample-1/edit', 'Drop rate', '20'],
    ['property/sample-3/roi', 'Acquisition tax', '4.6'],
    ['property/sample-1/roi', 'Acquisition tax', '1.1'],
  ]) {
    await phone.open(path);
    await expect(phone.field(field)).toHaveValue(value);
  }
});

test('the language, currency label and offsets reach the list and the reminders', async ({
  phone,
}) => {
  await phone.launch({
    properties: properties.slice(0, 1),
    switches: { permission: 'granted' },
    path: 'settings',
  });
  await phone.role('switch', /^D-1/).click();
  await phone.tap(/^Currency label/);
  await phone.fill({ 'Currency label': '원' });
  await phone.tap('Save');
  await phone.choose('한국어');
  await phone.inPanel(() =>
    expect(phone.id('pending-reminder')).toHaveText([/D-day.*최저매각가격 396,800,000원/s]),
  );
  await phone.relaunch();
  await expect(phone.id('property-card')).toContainText('최저매각가격396,800,000원');
});

test('with more reminders than a phone holds, Settings says how far they are set', async ({
  phone,
}) => {
  const march = Array.from({ length: 30 }, (_, index) =>
    makeProperty({ saleDate: `2027-03-${String(index + 1).padStart(2, '0')}T10:00` }),
  );
  await phone.launch({ properties: march, switches: { permission: 'granted' }, path: 'settings' });
  await expect(phone.text('Reminders are set up to 17 Mar 2027')).toBeVisible();
});

test.describe('on a Korean phone', () => {
  test.use({ locale: 'ko-KR' });

  test('the app starts in Korean', async ({ phone }) => {
    await phone.launch({ path: 'new' });
    await phone.type('감정가', '620000000');
    await expect(phone.text(/^6억 2,000만$/)).toBeVisible();
  });
});
