import { makeProperty, PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { expect, test, TODAY } from './support/phone';

const properties = sampleNotebook(TODAY, 'en');

test('search, type chips and favorites narrow the list, and "No match" clears them', async ({
  phone,
}) => {
  await phone.launch({ properties });
  await phone.fill({ Search: '2026 타경 90412'.normalize('NFD') });
  await expect(phone.id('case-number')).toHaveText(['2026타경90412']);
  await phone.tap('Clear search');
  await phone.choose('Officetel 1');
  await phone.role('checkbox', 'Favorite').click();
  await phone.role('checkbox', 'Favorites only').click();
  await phone.choose('All 3');
  await expect(phone.id('case-number')).toHaveText([
    '2026타경90412',
    '2026타경91877',
    '2026타경92506',
  ]);
  await phone.choose('Retail 0');
  await expect(phone.text('No match')).toBeVisible();
  await phone.tap('Clear filters');
  await expect(phone.id('property-card')).toHaveCount(6);
});

test('a swipe deletes only after confirmation, by touch or by mouse', async ({ phone, page }) => {
  await phone.launch({ properties: properties.slice(0, 2) });
  await (await phone.drag(phone.id('property-card').first(), 0.8, 0.2)).release();
  await phone.tap('Cancel');
  await page.mouse.move(300, 320);
  await page.mouse.down();
  await page.mouse.move(100, 320, { steps: 8 });
  await page.mouse.up();
  await expect(phone.text('2026타경90412 goes with its rights')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.id('case-number')).toHaveText(['2026타경91877']);
});

test('the last of many cards scrolls clear of the add button', async ({ phone }) => {
  const many = Array.from({ length: 30 }, (_, index) =>
    makeProperty({ caseNumber: `case ${index}` }),
  );
  await phone.launch({ properties: many, entitlement: PRO });
  const add = (await phone.role('button', 'Add property').boundingBox())!;
  await expect(async () => {
    await phone.id('property-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    const last = (await phone
      .id('property-card')
      .filter({ hasText: 'case 29' })
      .boundingBox({ timeout: 200 }))!;
    expect(last.y + last.height).toBeLessThan(add.y);
  }).toPass({ intervals: [100] });
});

test('D-day turns at midnight and on returning, and lasts through the day of the sale', async ({
  phone,
  page,
}) => {
  await phone.launch({ properties: [makeProperty({ saleDate: '2027-01-08T10:00' })] });
  await expect(phone.id('d-day')).toHaveText('D-1');
  await page.clock.fastForward('12:00:01');
  await expect(phone.id('d-day')).toHaveText('D-day');
  await page.clock.setSystemTime('2027-01-08T23:00:00+09:00');
  await phone.returnToApp();
  await expect(phone.id('d-day')).toHaveText('D-day');
  await page.clock.setSystemTime('2027-01-09T08:00:00+09:00');
  await phone.returnToApp();
  await expect(phone.id('d-day')).toHaveText('Ended');
});
