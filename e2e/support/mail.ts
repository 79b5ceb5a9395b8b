import { expect } from '@playwright/test';
import { linksMailedTo } from '../../server/testing/mailed-links.ts';

/** Waits until the SMTP server has one mail for the address, and gives the link in it. */
export async function linkMailedTo(email: string): Promise<string> {
  await expect.poll(() => linksMailedTo(email), { timeout: 90_000 }).toHaveLength(1);
  const [link = ''] = await linksMailedTo(email);
  return link;
}
