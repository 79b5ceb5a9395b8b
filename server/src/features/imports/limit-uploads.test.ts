import { expect, onTestFinished, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importForm } from '../../../testing/imports.ts';
import { beginLargeUploads } from '../../../testing/large-uploads.ts';
import type { Person } from '../../../testing/person.ts';

async function statusOfSmallUpload(admin: Person): Promise<number> {
  const { status } = await admin.attempt('POST', '/import', importForm('assets', brewerList(1)));
  return status;
}

test("a company's third large upload is refused before it is read", async () => {
  const { admin } = await emptyCompany();

  const { refusal, cancel } = await beginLargeUploads([admin, admin, admin]);
  cancel();

  expect(refusal).toMatchObject({ statusCode: 429, headers: { 'retry-after': '15' } });
});

test("one company's uploads leave room for another's", async () => {
  const { admin } = await emptyCompany();
  const other = await emptyCompany();
  const { cancel } = await beginLargeUploads([admin, admin, admin]);
  onTestFinished(cancel);

  expect(await statusOfSmallUpload(other.admin)).toBe(200);
});

test('the fifth large upload is refused, whichever companies send them', async () => {
  const companies = await Promise.all(Array.from({ length: 5 }, emptyCompany));

  const { refusal, cancel } = await beginLargeUploads(companies.map(({ admin }) => admin));
  cancel();

  expect(refusal.statusCode).toBe(429);
});

test('uploads that are cancelled give their room back', async () => {
  const { admin } = await emptyCompany();
  const { cancel } = await beginLargeUploads([admin, admin, admin]);

  cancel();

  await expect.poll(() => statusOfSmallUpload(admin)).toBe(200);
});
