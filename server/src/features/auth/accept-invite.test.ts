import type { OpenInvite } from '@tracking/domain/schemas/auth';
import { describe, expect, test } from 'vitest';
import { callApi } from '../../../testing/call-api.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { accept } from '../../../testing/invites.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { PASSWORD, tokenOf } from '../../../testing/values.ts';

describe('an invite link', () => {
  test('tells whose it is before it is used', async () => {
    const { admin } = await emptyCompany();
    const { member, link } = await admin.invite();

    const { body } = await callApi<OpenInvite>('POST', '/auth/invite/describe', {
      body: { token: tokenOf(link) },
    });

    expect(body).toEqual({ email: member.email, companyName: admin.company.name, hasLogin: false });
  });

  test('signs its holder in with the permissions that were granted', async () => {
    const { admin } = await emptyCompany();
    const { link } = await admin.invite({ canEdit: true });

    const { body } = await accept(link);

    expect(body.member).toMatchObject({ name: 'Nia', canEdit: true, canModifyAssets: false });
  });

  test('works only once, even for two requests at the same time', async () => {
    const { admin } = await emptyCompany();
    const { link } = await admin.invite();

    const replies = await Promise.all([accept(link), accept(link)]);

    expect(replies.map((reply) => reply.status).toSorted()).toEqual([200, 400]);
  });

  test('expires after 7 days', async () => {
    const { admin } = await emptyCompany();
    const { link } = await admin.invite();

    server.clock.daysAhead = 7;

    expect(await accept(link)).toMatchObject({ body: { code: 'invite_not_valid' } });
  });

  test('refuses a common password', async () => {
    const { admin } = await emptyCompany();
    const { link } = await admin.invite();

    expect(await accept(link, { password: 'Password1' })).toMatchObject({
      body: { fields: { password: expect.stringContaining('too common') } },
    });
  });
});

describe('an invite for an address that has a login', () => {
  async function invitedElsewhere({ stillActive }: { stillActive: boolean }) {
    const { admin, scanner } = await emptyCompany();
    const member = await admin.editMember(scanner.member, { active: stillActive });
    const other = await emptyCompany();
    return other.admin.invite({ email: member.email });
  }

  test("is accepted with that login's password", async () => {
    const { link } = await invitedElsewhere({ stillActive: false });

    expect(await accept(link, { password: PASSWORD })).toMatchObject({ status: 200 });
  });

  test('cannot set a new password', async () => {
    const { link } = await invitedElsewhere({ stillActive: false });

    expect(await accept(link, { password: 'another password' })).toMatchObject({ status: 400 });
  });

  test('is refused while the login is active in another company', async () => {
    const { link } = await invitedElsewhere({ stillActive: true });

    expect(await accept(link, { password: PASSWORD })).toMatchObject({ status: 409 });
  });
});
