import { can, NO_GRANTS } from '@tracking/domain/permissions';
import type { Grants } from '@tracking/domain/schemas/member';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Reply } from '../../testing/call-api.ts';
import { newCompanyLink } from '../../testing/companies.ts';
import { Person } from '../../testing/person.ts';
import { requestFor, sendRequest, storedRowsOf } from '../../testing/route-requests.ts';
import { ROUTES } from '../../testing/route-table.ts';
import { createFixture, type Fixture } from '../../testing/routes/fixture.ts';
import { server } from '../../testing/server-of-this-file.ts';

/** From the fewest permissions to the most. */
const MEMBERS: Grants[] = [
  NO_GRANTS,
  { ...NO_GRANTS, canMove: true },
  { ...NO_GRANTS, canService: true },
  { ...NO_GRANTS, canMove: true, canService: true },
  { ...NO_GRANTS, canAddLocations: true },
  { ...NO_GRANTS, canModifyAssets: true },
  { ...NO_GRANTS, canEdit: true },
  { ...NO_GRANTS, canAddLocations: true, canModifyAssets: true },
  { ...NO_GRANTS, canAddLocations: true, canEdit: true },
  { ...NO_GRANTS, canModifyAssets: true, canEdit: true },
  { ...NO_GRANTS, canAddLocations: true, canModifyAssets: true, canEdit: true },
  { ...NO_GRANTS, canViewReports: true },
  {
    ...NO_GRANTS,
    canAddLocations: true,
    canModifyAssets: true,
    canEdit: true,
    canViewReports: true,
  },
  { ...NO_GRANTS, role: 'admin' },
];

// For reads, and for the requests that must change nothing.
const shared = await createFixture();
const sharedMembers = new Map<Grants, Person>();
for (const grants of MEMBERS) sharedMembers.set(grants, await shared.admin.addMember(grants));
const readingOutsider = await newOutsider();

async function newOutsider() {
  return Person.fromInvite(await newCompanyLink(), 'Otto Outsider');
}

test('every registered route is in the route table', () => {
  expect(server.routes.toSorted()).toEqual(Object.keys(ROUTES).toSorted());
});

describe.each(Object.entries(ROUTES))('%s', (route, { access, record }) => {
  const isWrite = !route.startsWith('GET');

  /** A write that gets through needs a company of its own. */
  async function fixtureToUse() {
    return isWrite ? createFixture(route) : shared;
  }

  async function statusFor(grants: Grants, fixture: Fixture) {
    const member =
      fixture === shared ? sharedMembers.get(grants) : await fixture.admin.addMember(grants);
    // An edit sends back what its form was given, and nobody is given a cost they may not see.
    const asset = (await member?.read(fixture.asset)) ?? fixture.asset;
    const { status } = await sendRequest(requestFor(route, { ...fixture, asset }), member?.token);
    return status;
  }

  if (access === 'public') {
    test('needs no token', async () => {
      const { status } = await sendRequest(requestFor(route, await fixtureToUse()));

      expect(status).toBeLessThan(300);
    });
    return;
  }

  test('answers 401 without a token', async () => {
    const { status } = await sendRequest(requestFor(route, shared));

    expect(status).toBe(401);
  });

  test('lets in a member with no more than the permission it needs', async () => {
    const weakest = MEMBERS.find((member) => access === 'member' || can(member, access));

    expect(await statusFor(weakest as Grants, await fixtureToUse())).toBeLessThan(300);
  });

  if (access !== 'member') {
    test('answers 403 to a member with every other permission', async () => {
      const strongest = MEMBERS.findLast((member) => !can(member, access));

      expect(await statusFor(strongest as Grants, shared)).toBe(403);
    });
  }

  describe("called by another company's administrator", () => {
    const storedRows = () => storedRowsOf(server.db, shared.admin.company.id);
    let rowsBefore: unknown;
    let reply: Reply;

    beforeAll(async () => {
      const outsider = isWrite ? await newOutsider() : readingOutsider;
      if (isWrite) rowsBefore = await storedRows();
      reply = await sendRequest(requestFor(route, shared), outsider.token);
    });

    test('shows nothing', () => {
      const { admin, scanner, account, location, asset } = shared;
      const ids = [admin.company, admin.member, scanner.member, account, location, asset].map(
        ({ id }) => id,
      );
      const secrets = [...ids, account.name, location.name, asset.name];
      expect(secrets.filter((secret) => JSON.stringify(reply.body).includes(secret))).toEqual([]);
    });

    if (isWrite) {
      test('changes nothing', async () => {
        expect(await storedRows()).toEqual(rowsBefore);
      });
    }

    if (record !== undefined) {
      test('answers 404', () => {
        expect(reply.status).toBe(404);
      });
    }
  });
});
