import { expect, type Page } from '@playwright/test';
import { emptyCompany, newCompanyLink } from '../server/testing/companies.ts';
import { newEmail, PASSWORD } from '../server/testing/values.ts';
import { companyWithEachLight } from './support/companies.ts';
import {
  button,
  heading,
  memberMenu,
  openAs,
  PHONE_WINDOW,
  rows,
  submitSignIn,
} from './support/office.ts';
import { testWithAxe } from './support/test-with-axe.ts';

async function openAssetList(page: Page) {
  const { admin } = await companyWithEachLight();
  await openAs(page, admin);
  await expect(rows(page)).toHaveCount(3);
}

const VIEWS: Record<string, (page: Page) => Promise<void>> = {
  'a refused sign-in': async (page) => {
    await page.goto('/');
    await submitSignIn(page, newEmail());
    await expect(page.getByRole('alert')).toBeVisible();
  },
  'an invite with errors': async (page) => {
    await page.goto(await newCompanyLink());
    await button(page, 'Accept invite').click();
    await expect(page.getByRole('alert')).toHaveCount(2);
  },
  'a dead invite': async (page) => {
    await page.goto('/invite#token=dead');
    await expect(heading(page, "Can't open this invite")).toBeVisible();
  },
  'the welcome': async (page) => {
    const { admin } = await emptyCompany();
    await page.goto((await admin.invite()).link);
    await page.getByLabel('Choose a password').fill(PASSWORD);
    await page.getByLabel('Your name').fill('Sam Scanner');
    await page.keyboard.press('Enter');
    await expect(heading(page, 'Welcome to Cascade Coffee')).toBeVisible();
  },
  'a page that is not found': async (page) => {
    await page.goto('/nowhere');
    await expect(heading(page, 'Page not found')).toBeVisible();
  },
  'the asset list': openAssetList,
  'the asset list in a narrow window': async (page) => {
    await page.setViewportSize(PHONE_WINDOW);
    await openAssetList(page);
  },
  'the asset list of an empty company': async (page) => {
    const { admin } = await emptyCompany();
    await openAs(page, admin);
    await expect(heading(page, 'No assets yet')).toBeVisible();
  },
  'an open filter over a list with no match': async (page) => {
    const { admin, account } = await companyWithEachLight();
    await openAs(page, admin, `/equipment?q=samovar&accountId=${account.id}`);
    await button(page, 'Location').click();
    await expect(page.getByRole('option')).toHaveCount(2);
    await page.keyboard.press('ArrowDown');
  },
  "the member's menu": async (page) => {
    await openAssetList(page);
    await memberMenu(page).click();
    await expect(page.getByRole('menu')).toBeVisible();
  },
  'the sections in a narrow window': async (page) => {
    await page.setViewportSize(PHONE_WINDOW);
    await openAssetList(page);
    await button(page, 'Open the menu').click();
    await expect(page.getByRole('dialog')).toBeVisible();
  },
};

testWithAxe(VIEWS);
