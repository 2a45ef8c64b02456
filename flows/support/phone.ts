import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { storedEntries, type Contents } from '../../dev/storedEntries';
import { serve } from './browser';

export const TODAY = '2027-01-07';

const NOW = new Date(`${TODAY}T12:00:00+09:00`);

type Launch = Contents & { path?: string; fresh?: boolean; raw?: Record<string, string> };

/** The app as a user holds it, with the dev panel for what the phone and the store would do. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly origin: string,
  ) {}

  async launch({ path = '', fresh, raw, settings, ...contents }: Launch = {}) {
    const acknowledged = { disclaimerAcknowledgedAt: NOW.toISOString(), ...settings };
    const entries = [
      ...storedEntries({ ...contents, settings: fresh ? undefined : acknowledged }),
      ...Object.entries(raw ?? {}),
    ];
    await this.page.clock.install({ time: NOW });
    await this.page.addInitScript((stored) => {
      if (sessionStorage.getItem('installed')) return;
      sessionStorage.setItem('installed', 'yes');
      for (const [key, value] of stored) localStorage.setItem(key, value);
    }, entries);
    await this.open(path);
  }

  async open(path: string) {
    await this.page.goto(`${this.origin}/${path}`);
    await this.page.getByRole('main').waitFor();
  }

  relaunch = () => this.open('');

  /** Goes to the background and comes back. */
  returnToApp = () =>
    this.page.evaluate(() => {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }
    });

  role = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    this.page.getByRole(role, { name, exact: true });
  field = (name: string) => this.role('textbox', name);
  id = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  /** The last match is the one in the topmost sheet. */
  tap = (name: string | RegExp) => this.role('button', name).last().click();
  choose = (name: string | RegExp) => this.role('radio', name).click();

  async fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await this.field(name).fill(value);
  }

  async type(name: string, keys: string) {
    await this.field(name).clear();
    await this.field(name).pressSequentially(keys);
  }

  /** Puts a finger down on the element and moves it sideways, by shares of its width. */
  async drag(target: Locator, from: number, to: number) {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = (await target.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= 6; step += 1) {
      const touchPoints = [{ x: x + width * (from + ((to - from) * step) / 6), y: y + height / 2 }];
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    return {
      release: () =>
        session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
    };
  }

  async inPanel(work: () => Promise<unknown>) {
    await this.page.keyboard.press('F2');
    await this.role('button', 'Done').waitFor();
    await work();
    await this.tap('Done');
  }

  /** Sets the stand-in store's mode or the notification permission. */
  setStandIn = (mode: string) => this.inPanel(() => this.choose(mode));

  stored = () => this.page.evaluate(() => ({ ...localStorage }) as Record<string, string>);

  async storedProperties() {
    const pages = Object.entries(await this.stored()).filter(([key]) => key.startsWith('page:'));
    return pages.flatMap(([, value]) => JSON.parse(value).data);
  }
}

export const test = base.extend<{ phone: Phone }, { origin: string }>({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await serve('dist/web');
      await provide(server.origin);
      server.close();
    },
    { scope: 'worker' },
  ],
  // Every flow runs as in airplane mode, and fails on a console error or an outside request.
  async phone({ page, origin }, provide) {
    const faults: string[] = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) => url.origin !== origin,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new Phone(page, origin));
    expect(faults).toEqual([]);
  },
});

export { expect };
