import { expect, test } from 'vitest';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { logService } from '../../../testing/service.ts';
import { daysAgo, scanOf } from '../../../testing/values.ts';
import { logAction } from '../../db/change-log.ts';
import { writeCompany } from '../../db/write.ts';
import type { MailQueue } from '../../jobs/mail-queue.ts';
import type { Mail } from '../../services.ts';
import { receiveScans } from '../scans/receive-scans.ts';

async function companyThatAsks(): Promise<CompanyWithOneAsset> {
  const company = await companyWithOneAsset({ asset: { warrantyEndsOn: '2999-01-01' } });
  await company.admin.call('PUT', '/me/fault-mail', { wantsFaultMail: true });
  return company;
}

/** Receives a batch as the route does, and gives the mail that it queues. */
async function mailFor(sender: Person, scans: unknown[]): Promise<Mail[]> {
  const queued: Mail[] = [];
  const mailQueue: MailQueue = {
    start: async () => {},
    add: (_transaction, mail) => Promise.resolve(void queued.push(mail)),
  };
  await receiveScans({ ...server, mailQueue }, sender, scans);
  return queued;
}

test('a fault is mailed to those who asked, and to nobody else', async () => {
  const { admin, scanner, asset } = await companyThatAsks();

  const mail = await mailFor(scanner, [scanOf(asset, { working: false })]);

  expect(mail).toMatchObject([
    {
      to: admin.member.email,
      subject: 'Non-working: Brewer BR-001 at Harbor Café · Front counter',
    },
  ]);
});

test('the mail has the note on one line, its reporter and the warranty', async () => {
  const { scanner, asset } = await companyThatAsks();

  const [mail] = await mailFor(scanner, [
    scanOf(asset, { working: false, note: 'Leaks\n\nbadly' }),
  ]);

  expect(mail?.text).toContain(
    'Reported by Sam Scanner\n“Leaks badly”\nUnder warranty until 2999-01-01',
  );
});

test('a second report of the same fault is not mailed', async () => {
  const { scanner, asset } = await companyThatAsks();
  await mailFor(scanner, [scanOf(asset, { working: false, scannedAt: daysAgo(1) })]);

  expect(await mailFor(scanner, [scanOf(asset, { working: false })])).toEqual([]);
});

test('a fault that was repaired before its report arrived is not mailed', async () => {
  const { admin, scanner, asset } = await companyThatAsks();
  await logService(admin, asset);

  const mail = await mailFor(scanner, [scanOf(asset, { working: false, scannedAt: daysAgo(1) })]);

  expect(mail).toEqual([]);
});

test('a report that is sent again after a restore is not mailed', async () => {
  const { admin, scanner, asset } = await companyThatAsks();
  await writeCompany(server, admin.member, (write) =>
    logAction(write, 'restored', 'company', admin.company, { restoredTo: '2026-03-01 02:00' }),
  );

  const mail = await mailFor(scanner, [scanOf(asset, { working: false, scannedAt: daysAgo(1) })]);

  expect(mail).toEqual([]);
});

test('the faults of one batch share one mail', async () => {
  const { admin, scanner, asset, location } = await companyThatAsks();
  const assets = [asset, await admin.addAsset(location)];

  const mail = await mailFor(
    scanner,
    assets.map((broken) => scanOf(broken, { working: false })),
  );

  expect(mail).toMatchObject([{ subject: '2 machines are non-working' }]);
});

test('a deactivated member gets no mail', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.call('PUT', '/me/fault-mail', { wantsFaultMail: true });
  await admin.editMember(scanner.member, { active: false });

  expect(await mailFor(admin, [scanOf(asset, { working: false })])).toEqual([]);
});

test('a fault that is entered in the office is mailed too', async () => {
  const { admin, asset } = await companyThatAsks();

  await admin.edit(`/assets/${asset.id}`, { working: false });

  const subjects = () => server.inbox.mailTo(admin.member.email).map((mail) => mail.subject);
  await expect.poll(subjects).toContainEqual(expect.stringMatching(/^Non-working/));
});
