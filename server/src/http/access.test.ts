import { can } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import { describe, expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { requestFor, sendRequest, storedRowsOf } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture } from '../../testing/routes/fixture.ts';
import { server } from '../../testing/server-of-this-file.ts';

const SCANNER: Grants = {
  role: 'member',
  canAddLocations: false,
  canModifyAssets: false,
  canEdit: false,
};

/** From the fewest permissions to the most. */
const MEMBERS: Grants[] = [
  SCANNER,
  { ...SCANNER, canAddLocations: true },
  { ...SCANNER, canModifyAssets: true },
  { ...SCANNER, canEdit: true },
  { ...SCANNER, canAddLocations: true, canModifyAssets: true },
  { ...SCANNER, canAddLocations: true, canEdit: true },
  { ...SCANNER, canModifyAssets: true, canEdit: true },
  { ...SCANNER, canAddLocations: true, canModifyAssets: true, canEdit: true },
  { ...SCANNER, role: 'admin' },
];

test('every registered route is in the route table', () => {
  expect(server.routes.toSorted()).toEqual(Object.keys(ROUTES).toSorted());
});

describe.each(Object.entries(ROUTES))('%s', (route, { access, record }) => {
  async function statusFor(grants: Grants | undefined) {
    const fixture = await createFixture();
    const { token } = await fixture.admin.addMember(grants);
    const { status } = await sendRequest(requestFor(route, fixture), token);
    return status;
  }

  async function callAsOutsider() {
    const fixture = await createFixture();
    const { admin: outsider } = await emptyCompany();
    const rowsBefore = await storedRowsOf(server.db, fixture.admin.company.id);
    const reply = await sendRequest(requestFor(route, fixture), outsider.token);
    return { fixture, rowsBefore, reply };
  }

  if (access === 'public') {
    test('needs no token', async () => {
      const { status } = await sendRequest(requestFor(route, await createFixture()));

      expect(status).toBeLessThan(300);
    });
    return;
  }

  test('answers 401 without a token', async () => {
    const { status } = await sendRequest(requestFor(route, await createFixture()));

    expect(status).toBe(401);
  });

  test('lets in a member with no more than the permission it needs', async () => {
    const weakest = MEMBERS.find((member) => access === 'member' || can(member, access));

    expect(await statusFor(weakest)).toBeLessThan(300);
  });

  if (access !== 'member') {
    test('answers 403 to a member with every other permission', async () => {
      const strongest = MEMBERS.findLast((member) => !can(member, access));

      expect(await statusFor(strongest)).toBe(403);
    });
  }

  test("shows nothing of another company's", async () => {
    const { fixture, reply } = await callAsOutsider();

    const { admin, scanner, account, location, asset } = fixture;
    const ids = [admin.company, admin.member, scanner.member, account, location, asset].map(
      ({ id }) => id,
    );
    const secrets = [...ids, account.name, location.name, asset.name];
    expect(secrets.filter((secret) => JSON.stringify(reply.body).includes(secret))).toEqual([]);
  });

  if (!route.startsWith('GET')) {
    test("changes nothing of another company's", async () => {
      const { fixture, rowsBefore } = await callAsOutsider();

      expect(await storedRowsOf(server.db, fixture.admin.company.id)).toEqual(rowsBefore);
    });
  }

  if (record !== undefined) {
    test("answers 404 for another company's record", async () => {
      const { reply } = await callAsOutsider();

      expect(reply.status).toBe(404);
    });
  }
});
