import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** What axe finds on the page as it stands, in light and then in dark. */
export async function axeFindings(page: Page): Promise<string[]> {
  const light = await findingsIn(page, 'light');
  const dark = await findingsIn(page, 'dark');
  return [...light, ...dark];
}

async function findingsIn(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
  // Otherwise axe could measure a colour that is half-way to the other scheme.
  await page.addStyleTag({ content: '* { transition: none !important }' });

  // The default mode opens a second tab, which only a page with frames needs.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ help, nodes }) =>
    nodes.map(({ html }) => `In ${colorScheme}: ${help}: ${html}`),
  );
}
