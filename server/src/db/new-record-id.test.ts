import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../testing/companies.ts';

describe.each(['asset', 'account', 'location'] as const)('a new %s', (kind) => {
  const path = `/${kind}s`;

  /** Each kind of record ignores the fields that are not its own. */
  function urn({ location }: CompanyWithOneAsset, id: string) {
    return { id, name: 'Urn', code: 'URN-1', locationId: location.id };
  }

  test('gets the id that the client chose', async () => {
    const company = await companyWithOneAsset();
    const id = randomUUID();

    expect(await company.admin.call('POST', path, urn(company, id))).toMatchObject({ id });
  });

  test('is refused under an id that was used before, whatever its other fields', async () => {
    const company = await companyWithOneAsset();

    const reply = await company.admin.attempt('POST', path, urn(company, company[kind].id));

    expect(reply).toMatchObject({ status: 409, body: { fields: { id: expect.any(String) } } });
  });

  test('is refused under the id of another kind of record', async () => {
    const company = await companyWithOneAsset();

    const reply = await company.admin.attempt('POST', path, urn(company, company.admin.member.id));

    expect(reply.status).toBe(409);
  });

  test('can be a copy of a record as it was read, and gets an id of its own', async () => {
    const company = await companyWithOneAsset();
    const copy = { ...company[kind], name: 'Urn', code: 'URN-1' };

    const created = await company.admin.call('POST', path, copy);

    expect(created).toMatchObject({ name: 'Urn', id: expect.not.stringContaining(copy.id) });
  });

  test("under the id of another company's record neither reveals nor changes that one", async () => {
    const theirs = await companyWithOneAsset();
    const ours = await companyWithOneAsset();
    const { id } = theirs[kind];

    const created = await ours.admin.call('POST', path, urn(ours, id));

    expect(created).toMatchObject({ id, name: 'Urn' });
    expect(await theirs.admin.get(`${path}/${id}`)).toEqual(theirs[kind]);
  });
});
