import type { Locator, Page } from '@playwright/test';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import type { Person } from '../../server/testing/person.ts';

export const FIGURES = { costCents: 120_000, usefulLifeYears: 5, purchaseDate: '2024-01-01' };

/** The brewer loses 240.00 a year from 2024 on, and owes 106.50 of use tax. */
export function companyWithBrewer(asset: Partial<NewAsset> = {}): Promise<CompanyWithOneAsset> {
  return companyWithOneAsset({ location: { useTaxRate: 8.875 }, asset: { ...FIGURES, ...asset } });
}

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
