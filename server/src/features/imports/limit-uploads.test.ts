import { once } from 'node:events';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import';
import { expect, onTestFinished, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importForm } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';

/** Announces a file of the largest size, and sends none of it. */
function beginUpload({ token }: Person): ClientRequest {
  const upload = request(`${server.url}/api/import`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': MAX_IMPORT_BYTES,
    },
  });
  upload.on('error', () => {}).flushHeaders();
  onTestFinished(() => void upload.destroy());
  return upload;
}

async function firstAnswerTo(uploads: ClientRequest[]): Promise<IncomingMessage> {
  const answers = uploads.map((upload) => once(upload, 'response'));
  const [answer] = (await Promise.any(answers)) as [IncomingMessage];
  return answer;
}

async function statusOfSmallUpload(admin: Person): Promise<number> {
  const { status } = await admin.attempt('POST', '/import', importForm('assets', brewerList(1)));
  return status;
}

test("a company's third large upload is refused before it is read", async () => {
  const { admin } = await emptyCompany();

  const answer = await firstAnswerTo([admin, admin, admin].map(beginUpload));

  expect(answer).toMatchObject({ statusCode: 429, headers: { 'retry-after': '15' } });
});

test("one company's uploads leave room for another's", async () => {
  const { admin } = await emptyCompany();
  const other = await emptyCompany();
  await firstAnswerTo([admin, admin, admin].map(beginUpload));

  expect(await statusOfSmallUpload(other.admin)).toBe(200);
});

test('the fifth large upload is refused, whichever companies send them', async () => {
  const companies = await Promise.all(Array.from({ length: 5 }, emptyCompany));

  const answer = await firstAnswerTo(companies.map(({ admin }) => beginUpload(admin)));

  expect(answer.statusCode).toBe(429);
});

test('uploads that are cancelled give their room back', async () => {
  const { admin } = await emptyCompany();
  const uploads = [admin, admin, admin].map(beginUpload);
  await firstAnswerTo(uploads);

  for (const upload of uploads) upload.destroy();

  await expect.poll(() => statusOfSmallUpload(admin)).toBe(200);
});
