import type { PhoneSetup } from '@tracking/domain/schemas/phone-setup';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { codesInPng } from '../../../testing/printed-pages.ts';
import { server } from '../../../testing/server-of-this-file.ts';

const INSTALL_LINK = 'https://apps.example.com/assets?build=7';

test("a member's QR code holds the server and their own e-mail address", async () => {
  const { admin } = await emptyCompany();
  const email = `sam+${crypto.randomUUID()}&co@example.com`;
  const member = await admin.addMember({ email });

  const { qrCode } = await member.get<PhoneSetup>('/phone-setup');

  const [link = ''] = await codesInPng(Buffer.from(qrCode.split(',')[1] ?? '', 'base64'));
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({ server: server.url, email });
});

test('the link names the address that the page asks for', async () => {
  const { scanner } = await emptyCompany();

  const setup = await scanner.get<PhoneSetup>('/phone-setup?serverUrl=https://assets.example.com/');

  expect(new URL(setup.signInLink).searchParams.get('server')).toBe('https://assets.example.com');
});

test('every member gets the install link that an administrator set', async () => {
  const { admin, scanner } = await emptyCompany();

  await admin.edit('/settings', { androidInstallUrl: INSTALL_LINK });

  expect(await scanner.get('/phone-setup')).toMatchObject({
    androidInstallUrl: INSTALL_LINK,
    iosInstallUrl: null,
  });
});

test('a blank install link removes it', async () => {
  const { admin } = await emptyCompany();
  await admin.edit('/settings', { iosInstallUrl: INSTALL_LINK });

  expect(await admin.edit('/settings', { iosInstallUrl: ' ' })).toMatchObject({
    iosInstallUrl: null,
  });
});

test.each([
  'javascript:alert(1)',
  'data:text/html,hello',
  '//apps.example.com',
  'apps.example.com',
  'https:apps.example.com',
  'https://apps.example.com@other.example.com',
  'https://apps.example.com/a\nb',
])('%j is refused as an install link', async (iosInstallUrl) => {
  const { admin } = await emptyCompany();

  await expect(admin.edit('/settings', { iosInstallUrl })).rejects.toThrow('Enter a link');
});
