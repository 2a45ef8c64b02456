import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { PRO } from '../__tests__/support/builders';
import { sampleNotebook } from '../dev/sampleNotebook';
import { createWords } from '../src/i18n';
import { extremeProperty } from './support/extremes';
import { expect, test, TODAY } from './support/phone';
import { tour } from './support/tour';

/** Text that runs off the screen or is left untranslated, and amounts that are cut or wrapped. */
function textFaults(page: Page) {
  return page.evaluate(() => {
    const faults: string[] = [];
    const amount = /\d{1,3}(,\d{3}){2,}/;
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const box = node.parentElement!;
      if (!box.checkVisibility()) continue;
      if (/\{\{|NaN|undefined|^[a-z]+(\.\w+)+$/.test(node.data)) faults.push(`Raw: ${node.data}`);
      if (box.getBoundingClientRect().right > innerWidth && !scrollsSideways(box))
        faults.push(`Off screen: ${node.data}`);
      const found = amount.exec(node.data);
      if (!found) continue;
      const range = new Range();
      range.setStart(node, found.index);
      range.setEnd(node, found.index + found[0].length);
      if (range.getClientRects().length > 1 || box.scrollWidth > box.clientWidth)
        faults.push(`Cut: ${node.data}`);
    }
    for (const input of document.querySelectorAll('input')) {
      if (amount.test(input.value) && input.scrollWidth > input.clientWidth)
        faults.push(`Cut in its field: ${input.value}`);
    }
    return faults;
  });
}

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [820, 1180],
]) {
  for (const language of ['en', 'ko'] as const) {
    for (const pro of [false, true]) {
      test(`every screen is whole at ${width} points, in ${language}, ${pro ? 'Pro' : 'free'}`, async ({
        phone,
        page,
      }) => {
        test.slow();
        const { t } = createWords(language, '₩');
        async function see(name: string) {
          expect.soft(await textFaults(page), name).toEqual([]);
          // The two languages share their markup, and so do the two wider layouts.
          if (width !== (language === 'en' ? 390 : 320)) return;
          const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
          expect
            .soft(
              violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              name,
            )
            .toEqual([]);
        }

        await page.setViewportSize({ width, height });
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await phone.launch({
          properties: [extremeProperty, ...sampleNotebook(TODAY, language)],
          settings: {
            language,
            currencyLabel: language === 'ko' ? '원' : '₩',
            disclaimerAcknowledgedAt: null,
          },
          entitlement: pro ? PRO : undefined,
          switches: { permission: pro ? 'granted' : 'denied' },
        });
        await see('welcome');
        await phone.tap(t('welcome.acknowledge'));
        await tour(phone, { t, id: extremeProperty.id, pro, see });
        await phone.relaunch();
        await phone.inPanel(() => phone.tap('Reset everything'));
        await phone.tap('I understand');
        await see('empty');
      });
    }
  }
}
