import { makeProperty } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const properties = sampleNotebook(TODAY, 'en');

test('an empty day offers the next sale, and the grid keeps its height between months', async ({
  phone,
  page,
}) => {
  await phone.launch({ properties, path: 'calendar' });
  await expect(phone.role('radio', 'Today, Thursday 7 January 2027, No sales')).toBeChecked();
  await expect(phone.role('heading', 'No sales')).toBeVisible();
  await phone.tap('Next sale: Mon 11 Jan');
  await expect(phone.id('case-number')).toHaveText(['2026타경90412']);
  const january = await page.getByRole('radiogroup').boundingBox();
  await phone.tap('Next month');
  await expect(phone.id('month-title')).toHaveText('February 2027');
  expect(await page.getByRole('radiogroup').boundingBox()).toEqual(january);
  await phone.tap('Today');
  await expect(phone.id('month-title')).toHaveText('January 2027');
});

test('a day with 200 sales lists them by time and draws only those in reach', async ({ phone }) => {
  const crowd = Array.from({ length: 199 }, () => makeProperty({ saleDate: '2027-01-20T14:00' }));
  await phone.launch({
    properties: [...crowd, makeProperty({ caseNumber: 'earliest', saleDate: '2027-01-20T09:30' })],
    path: 'calendar',
  });
  await phone.choose('Wednesday 20 January 2027, 200 sales');
  await expect(phone.id('case-number').first()).toHaveText('earliest');
  expect(await phone.id('property-card').count()).toBeLessThan(20);
});

test('a scheduling failure is shown and tried again, and a tapped reminder opens its property', async ({
  phone,
}) => {
  await phone.launch({
    properties,
    switches: { permission: 'granted', schedulingFails: true },
    path: 'settings',
  });
  await expect(phone.text('Some reminders could not be set.')).toBeVisible();
  await phone.inPanel(() => phone.role('switch', 'Fail scheduling').click());
  await phone.returnToApp();
  await expect(phone.text('Some reminders could not be set.')).toHaveCount(0);
  await phone.inPanel(() => phone.tap(/2026타경91877/));
  await expect(phone.id('min-bid')).toHaveText('₩171,500,000');
});

test('a reminder for a property that cannot be found opens the list', async ({ phone }) => {
  const pending = [
    { id: 'old', propertyId: 'gone', fireAt: '2027-01-09T00:00:00.000Z', title: 'Stale', body: '' },
  ];
  await phone.launch({
    properties,
    raw: { 'page:cut': '{' },
    switches: { permission: 'granted', pending },
    path: 'settings',
  });
  await phone.inPanel(() => phone.tap(/^Stale/));
  await expect(phone.text('6 properties')).toBeVisible();
});
