import sharp from 'sharp';
import { PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { test, TODAY } from '../flows/support/phone';

const PATHS = ['', 'property/sample-1', 'property/sample-1/roi', 'property/sample-2/rights'];

test.use({ deviceScaleFactor: 1.5 });

for (const language of ['en', 'ko'] as const) {
  test(`the pictures for the docs, in ${language}`, async ({ phone, page }) => {
    await phone.launch({
      properties: sampleNotebook(TODAY, language),
      settings: { language },
      entitlement: PRO,
    });
    const screens = [];
    for (const path of PATHS) {
      await phone.open(path);
      await page.waitForLoadState('networkidle');
      screens.push(await page.screenshot());
    }
    await sharp(screens, { join: { across: PATHS.length, shim: 24, background: '#C8D2DF' } })
      .png()
      .toFile(`docs/screens-${language}.png`);
  });
}
