import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_ATTACHMENT_BYTES } from '@tracking/domain/schemas/attachment';
import { expect, test } from 'vitest';
import { attach, download, PDF, uploadPath } from '../../../testing/attachments.ts';
import { callApi, serverUrl } from '../../../testing/call-api.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { startLimitedServer } from '../../../testing/limited-server.ts';

const { admin, asset } = await companyWithOneAsset();
const owner = { assetId: asset.id };

function headOf(path: string, bytes: number): string {
  const headers = `Host: test\r\nAuthorization: Bearer ${admin.token}\r\nContent-Length: ${bytes}`;
  return `PUT /api${path} HTTP/1.1\r\n${headers}\r\n\r\n`;
}

test('the content decides the type, whatever the sender says', async () => {
  const extraHeaders = { 'Content-Type': 'image/png' };

  const reply = await callApi('PUT', uploadPath(owner), {
    body: PDF,
    token: admin.token,
    extraHeaders,
  });

  expect(reply.body).toMatchObject({ contentType: 'application/pdf', name: 'Document.pdf' });
});

test.each([
  ['nothing', ''],
  ['a web page', '<html><body>%PDF-1.4 %%EOF</body></html>'],
  ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused', async (_what, content) => {
  const reply = await admin.attempt('PUT', uploadPath(owner), Buffer.from(content));

  expect(reply).toMatchObject({ status: 415, body: { code: 'unsupported_file' } });
});

test('the refusal of a HEIC photo says what to do', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

  await expect(attach(admin, owner, heic)).rejects.toThrow('Export this one as a JPEG');
});

test('a file of exactly 20 MB is stored whole', async () => {
  const largest = Buffer.alloc(MAX_ATTACHMENT_BYTES, PDF);

  const added = await attach(admin, owner, largest);

  expect((await download(admin, added)).equals(largest)).toBe(true);
});

test('a larger one is refused before any of it has arrived', async () => {
  const { sendRaw } = await startLimitedServer();

  const socket = sendRaw(headOf(uploadPath(owner), MAX_ATTACHMENT_BYTES + 1));

  expect(String(await once(socket, 'data'))).toContain('larger than 20 MB');
  socket.destroy();
});

test('a larger one is refused also when it states no length', async () => {
  const streamed = {
    method: 'PUT',
    headers: { Authorization: `Bearer ${admin.token}` },
    body: new Blob([Buffer.alloc(MAX_ATTACHMENT_BYTES + 1, PDF)]).stream(),
    duplex: 'half',
  };

  const response = await fetch(`${serverUrl()}/api${uploadPath(owner)}`, streamed);

  expect(response.status).toBe(413);
});

test('an upload that is cut off stores nothing, and can be sent again', async () => {
  const { sendRaw } = await startLimitedServer();
  const id = randomUUID();
  const twoPdfs = Buffer.concat([PDF, PDF]);
  const socket = sendRaw(headOf(uploadPath(owner, id), twoPdfs.length) + PDF.toString());
  await once(socket.end().resume(), 'close');

  const added = await attach(admin, owner, twoPdfs, id);

  expect(await download(admin, added)).toEqual(twoPdfs);
});
