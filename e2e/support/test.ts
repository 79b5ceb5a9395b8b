import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { serverUrl } from '../../server/testing/call-api.ts';
import { axeFindings } from './axe.ts';
import { watchForFaults } from './watch-for-faults.ts';

interface SharedContext {
  context: BrowserContext;
  faults: string[];
  /** Stays open, so that Chromium keeps the process that has compiled the office's code. */
  idleTab: Page;
}

/** Gets a browser context of its own: for another locale or time zone, or an empty cache. */
export const isolatedTest = base.extend<{ answeredOrigin: string | null }>({
  /** A third party whose requests the test answers by itself, with `route`. */
  answeredOrigin: [null, { option: true }],

  baseURL: async ({ baseURL }, use) => use(baseURL ?? serverUrl()),

  context: async ({ context, answeredOrigin }, use) => {
    const faults = await watchForFaults(context, answeredOrigin);
    await use(context);
    expect(faults).toEqual([]);
  },

  // The tag `@axe` has axe check the screen that a test ends on, which saves opening it again.
  page: async ({ page }, use, { tags }) => {
    await use(page);
    if (tags.includes('@axe')) expect(await axeFindings(page)).toEqual([]);
  },
});

/**
 * Gets a new, signed-out tab in a context that its worker's tests share, since a new context costs
 * more than most tests do. `test.use` cannot change that context: use `isolatedTest` for that.
 */
export const test = isolatedTest.extend<object, { shared: SharedContext }>({
  shared: [
    async ({ browser }, use, { project }) => {
      const { viewport, locale, timezoneId, contextOptions } = project.use;
      const options = { ...contextOptions, viewport, locale, timezoneId, baseURL: serverUrl() };
      const context = await browser.newContext(options);
      const idleTab = await context.newPage();
      await idleTab.goto('/api/health');

      await use({ context, idleTab, faults: await watchForFaults(context) });
      await context.close();
    },
    { scope: 'worker' },
  ],

  context: async ({ shared: { context, faults, idleTab } }, use) => {
    faults.length = 0;
    await context.setOffline(false);
    await idleTab.evaluate(() => localStorage.clear());

    await use(context);

    for (const tab of context.pages()) {
      if (tab !== idleTab) await tab.close();
    }
    expect(faults).toEqual([]);
  },
});
