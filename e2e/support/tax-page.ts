import type { Locator, Page } from '@playwright/test';
import type { Person } from '../../server/testing/person.ts';
import { openAs } from './office.ts';

export async function openTax(page: Page, person: Person, query = ''): Promise<void> {
  await openAs(page, person, `/tax?${query}`);
}

export function rowCells(page: Page): Locator {
  return page.locator('tbody').getByRole('cell');
}

export function totalCells(page: Page): Locator {
  return page.locator('tfoot').getByRole('cell');
}

/** A headline figure, and the note under it. */
export function headline(page: Page, label: string): Locator {
  return page.getByRole('term').filter({ hasText: label }).locator('..').getByRole('definition');
}

export async function confirm(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
