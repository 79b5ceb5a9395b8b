import type { Locator, Page } from '@playwright/test';
import type { Person } from '../../server/testing/person.ts';

/** Starts with the session that the person already has, which is quicker than signing in. */
export async function openTax(
  page: Page,
  { token, member, company }: Person,
  query = '',
): Promise<void> {
  const stored = JSON.stringify({ state: { session: { token, member, company } }, version: 0 });
  await page.addInitScript((session) => localStorage.setItem('office-session', session), stored);
  await page.goto(`/tax?${query}`);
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
