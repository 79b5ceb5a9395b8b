import { expect, type Locator, type Page } from '@playwright/test';
import type { Person } from '../../server/testing/person.ts';
import { PASSWORD } from '../../server/testing/values.ts';

export const PHONE_WINDOW = { width: 390, height: 844 };

export const MARKUP_NAME = `<b>Joe's</b> "Urn" & Co`;

export async function submitSignIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

export async function acceptInvite(page: Page, password = PASSWORD): Promise<void> {
  await page.getByLabel('Your name').fill('Nia Newcomer');
  await page.getByLabel('Choose a password').fill(password);
  await button(page, 'Accept invite').click();
}

/** Opens the address with the session that the person already has, which skips the sign-in form. */
export async function openAs(page: Page, person: Person, address = '/equipment'): Promise<void> {
  const { token, member, company } = person;
  const stored = JSON.stringify({ state: { session: { token, member, company } }, version: 0 });
  const script = await page.addInitScript(
    (session) => localStorage.setItem('office-session', session),
    stored,
  );
  await page.goto(address);
  await script.dispose();
  await expect(memberMenu(page)).toBeVisible();
}

/** Opens the address, and signs in when the office asks for it. */
export async function signInAs(page: Page, person: Person, address = '/equipment'): Promise<void> {
  await page.goto(address);
  await submitSignIn(page, person.member.email);
  await expect(memberMenu(page)).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await memberMenu(page).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
}

export function memberMenu(page: Page): Locator {
  return page.getByRole('button', { name: /^Signed in as/ });
}

export function heading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function button(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function link(page: Page, name: string): Locator {
  return page.getByRole('link', { name, exact: true });
}

/** The rows of the page's table, without its header. */
export function rows(page: Page): Locator {
  return page.getByRole('row').filter({ has: page.getByRole('cell') });
}

/** What a list of facts, or a tile, gives for this label. */
export function fact(page: Page, label: string): Locator {
  return page.locator(`dt:text-is("${label}") + dd`);
}

/** From the menu beside the title of a record's page. */
export async function chooseAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('menuitem', { name }).click();
}
