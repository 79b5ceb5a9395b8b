import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { Person } from '../../server/testing/person.ts';
import { button, heading, openAs } from './office.ts';

/** Opens the Import page for that kind of list, and picks a file that holds `content`. */
export async function uploadAs(
  page: Page,
  person: Person,
  kind: string,
  content: string | Buffer,
  name = 'list.csv',
): Promise<void> {
  await openAs(page, person, `/import?kind=${kind}`);
  const picker = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').press('Enter');
  await (await picker).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function sayUseTaxWasPaid(page: Page): Promise<void> {
  await page.getByLabel('Yes, already paid').check();
}

/** `things` is what the button promises, such as "2 assets". */
export async function commit(page: Page, things: string): Promise<void> {
  await button(page, `Import ${things}`).click();
  await expect(heading(page, `Imported ${things}`)).toBeVisible();
}

export async function textDownloadedBy(control: Locator): Promise<string> {
  const download = control.page().waitForEvent('download');
  await control.click();
  return readFile(await (await download).path(), 'utf8');
}
