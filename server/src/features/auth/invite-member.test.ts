import type { SentInvite } from '@tracking/domain/schemas/auth';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { emptyCompany, newCompanyLink } from '../../../testing/companies.ts';
import { accept } from '../../../testing/invites.ts';
import { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { startServer } from '../../../testing/start-server.ts';
import { tokenOf } from '../../../testing/values.ts';

describe('inviting', () => {
  test('mails the link over SMTP', async () => {
    const { admin } = await emptyCompany();

    const { member, link } = await admin.invite();

    await expect
      .poll(() => server.inbox.mailTo(member.email))
      .toMatchObject([{ text: expect.stringContaining(link) }]);
  });

  test('while the mail server is down, mails the link once it is back', async () => {
    const { admin, scanner } = await emptyCompany();
    await expect.poll(() => server.inbox.mailTo(scanner.member.email)).toHaveLength(1);
    server.inbox.isDown = true;

    const { member } = await admin.invite();
    await expect.poll(() => server.inbox.refusals).toBeGreaterThan(0);
    server.inbox.isDown = false;

    await expect.poll(() => server.inbox.mailTo(member.email)).toHaveLength(1);
  });

  test('with no mail server set says so, and gives the link to copy', async () => {
    const withoutMail = await startServer({ hasMailServer: false });
    process.env.TEST_SERVER_URL = withoutMail.url;
    onTestFinished(async () => {
      process.env.TEST_SERVER_URL = server.url;
      await withoutMail.stop();
    });
    const { admin } = await emptyCompany();

    expect(await admin.invite()).toMatchObject({
      mailed: false,
      message: expect.stringContaining('No mail server'),
      link: expect.stringContaining('/invite#token='),
    });
  });

  test('leaves the token readable neither with the invite nor in the mail queue', async () => {
    const { admin } = await emptyCompany();

    const { link } = await admin.invite();

    const stored = sql`select invites::text from invites union all select data::text from pgboss.job`;
    const { rows } = await stored.execute(server.db);
    expect(JSON.stringify(rows)).not.toContain(tokenOf(link));
  });

  test('someone who is already a member is refused, in any case of the address', async () => {
    const { admin, scanner } = await emptyCompany();

    const email = scanner.member.email.toUpperCase();
    const reply = await admin.attempt('POST', '/auth/invite', { email, role: 'admin' });

    expect(reply.status).toBe(409);
  });

  test('again cancels the earlier link', async () => {
    const { admin } = await emptyCompany();
    const first = await admin.invite();

    await admin.invite({ email: first.member.email });

    expect(await accept(first.link)).toMatchObject({ body: { code: 'invite_not_valid' } });
  });

  test('again after the invite expired gives a link that works', async () => {
    const { admin } = await emptyCompany();
    const { member } = await admin.invite();
    server.clock.daysAhead = 8;

    const { link } = await admin.invite({ email: member.email });

    expect(await accept(link)).toMatchObject({ status: 200 });
  });
});

describe('renewing an invite', () => {
  function renew(admin: Person, member: { id: string }, mail: boolean) {
    return admin.call<SentInvite>('POST', `/members/${member.id}/invite`, { mail });
  }

  test('mails the new link', async () => {
    const { admin } = await emptyCompany();
    const { member } = await admin.invite();

    const { link } = await renew(admin, member, true);

    await expect
      .poll(() => server.inbox.mailTo(member.email).map((mail) => mail.text))
      .toContainEqual(expect.stringContaining(link));
  });

  test('to copy its link cancels the earlier one', async () => {
    const { admin } = await emptyCompany();
    const { member, link } = await admin.invite();

    await renew(admin, member, false);

    expect(await accept(link)).toMatchObject({ body: { code: 'invite_not_valid' } });
  });

  test('that was cancelled brings it back with its permissions', async () => {
    const { admin } = await emptyCompany();
    const { member } = await admin.invite({ canEdit: true });
    await admin.editMember(member, { active: false });

    const { link } = await renew(admin, member, false);

    expect(await accept(link)).toMatchObject({ body: { member: { canEdit: true } } });
  });

  test('that was accepted is refused, so an administrator gets no way into a login', async () => {
    const { admin, scanner } = await emptyCompany();

    await expect(renew(admin, scanner.member, false)).rejects.toThrow('already a member');
  });
});

test.each([
  [`<b>Joe's</b> "Urn" & Co`, `<b>Joe's</b> "Urn" & Co`],
  ['Café\r\nBcc: spy@example.com', 'Café Bcc: spy@example.com'],
])('the name %j stays text in the subject and body of an invite', async (name, shown) => {
  const admin = await Person.fromInvite(await newCompanyLink(name), name);

  const { member } = await admin.invite();

  await expect
    .poll(() => server.inbox.mailTo(member.email))
    .toMatchObject([
      {
        subject: `Join ${shown} on Equipment Asset Tracking`,
        text: expect.stringContaining(
          `${shown} has invited you to track the equipment of ${shown}.`,
        ),
      },
    ]);
});
