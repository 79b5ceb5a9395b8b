import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from '../../server/testing/person.ts';
import { button, openAs } from './office.ts';

export async function openAssetAs(
  page: Page,
  person: Person,
  asset: { id: string },
): Promise<void> {
  await openAs(page, person, `/equipment/${asset.id}`);
  await expect(panel(page, 'Status')).toBeVisible();
}

export function panel(page: Page, name: 'Status' | 'Details'): Locator {
  return page.getByRole('region', { name });
}

export async function chooseLocation(page: Page, field: string, name: string): Promise<void> {
  await button(page, field).click();
  await page.getByRole('option', { name }).click();
}
