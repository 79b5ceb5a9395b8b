import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './test.ts';

/** One test for each view, given by its name and by how to reach it. */
export function testWithAxe(views: Record<string, (page: Page) => Promise<void>>): void {
  for (const [view, open] of Object.entries(views)) {
    test(`axe finds nothing on ${view}, in light or dark`, async ({ page }) => {
      await open(page);

      const light = await findingsIn(page, 'light');
      const dark = await findingsIn(page, 'dark');

      expect({ light, dark }).toEqual({ light: [], dark: [] });
    });
  }
}

async function findingsIn(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
  // Otherwise axe could measure a colour that is half-way to the other scheme.
  await page.addStyleTag({ content: '* { transition: none !important }' });

  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}
