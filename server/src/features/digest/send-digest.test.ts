import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { digestsQueuedFor } from '../../../testing/digests.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { createSmtpMailer } from '../../adapters/smtp-mailer.ts';
import { createServer } from '../../create-server.ts';
import { writeCompany } from '../../db/write.ts';
import { sendDigestIfDue } from './send-digest.ts';

async function adminOfWeekOldCompany() {
  const { admin } = await companyWithOneAsset();
  server.clock.daysAhead = 7;
  return admin;
}

test('a digest that was missed is mailed when a server starts', async ({ onTestFinished }) => {
  const admin = await adminOfWeekOldCompany();
  const mailer = createSmtpMailer(server.inbox.smtpUrl, server.config.mailFrom);
  const restarted = createServer({ ...server, mailer, logLevel: 'error' });
  onTestFinished(() => restarted.close());

  await restarted.ready();

  await expect
    .poll(() => server.inbox.mailTo(admin.member.email))
    .toMatchObject([{ subject: 'Weekly digest for Cascade Coffee: no new reds' }]);
});

test('a new company waits for its first Monday', async () => {
  const { admin } = await companyWithOneAsset();

  expect(await digestsQueuedFor(admin)).toEqual([]);
});

test('a company with no assets gets none', async () => {
  const { admin } = await emptyCompany();
  server.clock.daysAhead = 7;

  expect(await digestsQueuedFor(admin)).toEqual([]);
});

test('a week has one digest', async () => {
  const admin = await adminOfWeekOldCompany();

  expect(await digestsQueuedFor(admin)).toHaveLength(1);
  expect(await digestsQueuedFor(admin)).toHaveLength(0);
});

test('of several senders at once, only one mails it', async () => {
  const admin = await adminOfWeekOldCompany();

  const queued = await Promise.all([1, 2, 3, 4].map(() => digestsQueuedFor(admin)));

  expect(queued.flat()).toHaveLength(1);
});

test('a digest that could not be queued is still due', async () => {
  const admin = await adminOfWeekOldCompany();
  const mailQueue = { start: async () => {}, add: () => Promise.reject(new Error('Cut off')) };

  await expect(sendDigestIfDue({ ...server, mailQueue }, admin.company)).rejects.toThrow('Cut off');

  expect(await digestsQueuedFor(admin)).toHaveLength(1);
});

test('it needs no turn among the company’s writes', async () => {
  const admin = await adminOfWeekOldCompany();

  const queued = await writeCompany(server, admin.member, () => digestsQueuedFor(admin));

  expect(queued).toHaveLength(1);
});

test('it goes only to active administrators who have accepted', async () => {
  const { admin } = await companyWithOneAsset();
  const second = await admin.addMember({ role: 'admin' });
  const former = await admin.addMember({ role: 'admin' });
  await admin.editMember(former.member, { active: false });
  await admin.invite({ role: 'admin' });
  server.clock.daysAhead = 7;

  const recipients = (await digestsQueuedFor(admin)).map(({ to }) => to);

  expect(recipients.toSorted()).toEqual([admin.member.email, second.member.email].toSorted());
});

test('an administrator turns it off for themselves alone', async () => {
  const { admin } = await companyWithOneAsset();
  const second = await admin.addMember({ role: 'admin' });

  await admin.call('PUT', '/me/digest', { wantsDigest: false });
  server.clock.daysAhead = 7;

  expect(await digestsQueuedFor(admin)).toMatchObject([{ to: second.member.email }]);
});
