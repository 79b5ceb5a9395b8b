import { expect, type Page } from '@playwright/test';
import { emptyCompany } from '../server/testing/companies.ts';
import { NEW_PASSWORD, PASSWORD } from '../server/testing/values.ts';
import { axeFindings } from './support/axe.ts';
import { linkMailedTo } from './support/mail.ts';
import {
  button,
  heading,
  link,
  memberMenu,
  signInAs,
  signOut,
  submitSignIn,
} from './support/office.ts';
import { test } from './support/test.ts';

async function openMailedResetLink(page: Page) {
  const { admin } = await emptyCompany();
  await page.goto('/sign-in');
  await link(page, 'Forgot your password?').click();
  await expect(heading(page, 'Forgot your password?')).toBeVisible();
  await page.getByLabel('E-mail').fill(admin.member.email);
  await button(page, 'Send link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  await page.goto(await linkMailedTo(admin.member.email));
  return admin.member.email;
}

async function changePassword(page: Page, currentPassword: string) {
  const { scanner } = await emptyCompany();
  await signInAs(page, scanner);
  await memberMenu(page).click();
  await page.getByRole('menuitem', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await button(page, 'Change password').click();
  return scanner.member.email;
}

test('a forgotten password is replaced through the mailed link', async ({ page }) => {
  const email = await openMailedResetLink(page);

  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await button(page, 'Set password').click();

  await link(page, 'Go to sign-in').click();
  await submitSignIn(page, email, NEW_PASSWORD);
  await expect(memberMenu(page)).toBeVisible();
});

test('a dead reset link leads to asking for a new one', async ({ page }) => {
  await page.goto('/reset-password#token=dead');

  await link(page, 'Ask for a new link').click();

  await expect(button(page, 'Send link')).toBeVisible();
});

test('a changed password signs the member in', async ({ page }) => {
  const email = await changePassword(page, PASSWORD);
  await expect(page.getByText('Password changed')).toBeVisible();

  await signOut(page);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await submitSignIn(page, email, NEW_PASSWORD);

  await expect(memberMenu(page)).toBeVisible();
});

test('axe finds nothing on the request for a reset link', async ({ page }) => {
  await page.goto('/forgot-password');
  await button(page, 'Send link').click();
  await expect(page.getByRole('alert')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on the choice of a new password', async ({ page }) => {
  await openMailedResetLink(page);
  await expect(button(page, 'Set password')).toBeVisible();

  expect(await axeFindings(page)).toEqual([]);
});

test('axe finds nothing on a refused change of password', async ({ page }) => {
  await changePassword(page, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('This is not your current password.');

  expect(await axeFindings(page)).toEqual([]);
});
