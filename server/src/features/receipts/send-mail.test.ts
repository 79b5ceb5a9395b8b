import { receiptFileName } from '@tracking/domain/receipts';
import type { Receipt } from '@tracking/domain/schemas/receipt';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { UNKNOWN_DOMAIN } from '../../../testing/inbox.ts';
import type { Person } from '../../../testing/person.ts';
import { pageTextsOf } from '../../../testing/printed-pages.ts';
import { receiptFor, sendReceipts, signFor } from '../../../testing/receipts.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, newEmail } from '../../../testing/values.ts';
import { logAction } from '../../db/change-log.ts';
import { writeCompany } from '../../db/write.ts';

/** Gives the receipt once its mail has gone, or has been given up. */
async function afterMailing(person: Person, { id }: { id: string }): Promise<Receipt> {
  const read = (): Promise<Receipt> => person.get(`/receipts/${id}`);
  await expect.poll(read).not.toMatchObject({ mailStatus: 'waiting' });
  return read();
}

test('a ticked receipt is mailed to the site, with its PDF', async () => {
  const email = newEmail();
  const { scanner, location, asset } = await companyWithOneAsset({ location: { email } });

  const receipt = await signFor(scanner, location, [asset], { mail: true });

  expect(await afterMailing(scanner, receipt)).toMatchObject({ mailStatus: 'sent', mailTo: email });
  const [file] = server.inbox.mailTo(email).flatMap((mail) => mail.attachments ?? []);
  expect(file?.filename).toBe(receiptFileName(receipt.id));
  expect(await pageTextsOf(file?.content ?? Buffer.of())).toEqual([
    expect.stringContaining('BR-001'),
  ]);
});

test('a receipt that is sent again is not mailed again', async () => {
  const email = newEmail();
  const { scanner, location, asset } = await companyWithOneAsset({ location: { email } });
  const receipt = receiptFor(location, [asset], { mail: true });
  await sendReceipts(scanner, [receipt]);
  await afterMailing(scanner, { id: receipt.clientId });

  await sendReceipts(scanner, [receipt]);

  await afterMailing(scanner, { id: receipt.clientId });
  expect(server.inbox.mailTo(email)).toHaveLength(1);
});

test('a receipt without the tick is not mailed', async () => {
  const email = newEmail();
  const { scanner, location, asset } = await companyWithOneAsset({ location: { email } });

  expect(await signFor(scanner, location, [asset])).toMatchObject({ mailStatus: null });
});

test('a typed name adds no line to the mail', async () => {
  const email = newEmail();
  const { scanner, location, asset } = await companyWithOneAsset({ location: { email } });
  const signerName = 'Dana\r\n\r\nPay now';

  await afterMailing(
    scanner,
    await signFor(scanner, location, [asset], { mail: true, signerName }),
  );

  expect(server.inbox.mailTo(email)[0]?.text).toContain('Signed by Dana Pay now on');
});

test('a refused address shows on the receipt', async () => {
  const email = `gone@${UNKNOWN_DOMAIN}`;
  const { scanner, location, asset } = await companyWithOneAsset({ location: { email } });

  const receipt = await signFor(scanner, location, [asset], { mail: true });

  expect(await afterMailing(scanner, receipt)).toMatchObject({
    mailStatus: 'notSent',
    mailProblem: 'The mail server said: 550 No such user',
  });
});

test('a receipt with nobody to mail is kept, and says so', async () => {
  const { scanner, location, asset } = await companyWithOneAsset();

  expect(await signFor(scanner, location, [asset], { mail: true })).toMatchObject({
    mailStatus: 'notSent',
    mailProblem: 'Neither the site nor its account has an e-mail address.',
  });
});

test('the office can mail a receipt once the account has an address', async () => {
  const { admin, account, location, asset } = await companyWithOneAsset();
  const receipt = await signFor(admin, location, [asset], { mail: true });
  const email = newEmail();
  await admin.edit(`/accounts/${account.id}`, { email });

  await admin.call('POST', `/receipts/${receipt.id}/mail`);

  expect(await afterMailing(admin, receipt)).toMatchObject({ mailStatus: 'sent', mailTo: email });
});

test('a receipt from before a restore is not mailed, since it may have gone already', async () => {
  const { admin, location, asset } = await companyWithOneAsset({ location: { email: newEmail() } });
  await writeCompany(server, admin.member, (write) =>
    logAction(write, 'restored', 'company', admin.company, { restoredTo: '2026-03-01 02:00' }),
  );

  const receipt = await signFor(admin, location, [asset], { mail: true, signedAt: daysAgo(1) });

  expect(receipt).toMatchObject({ mailStatus: 'notSent' });
});
