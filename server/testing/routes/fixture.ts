import type { Action } from '@tracking/domain/permissions';
import type { Member } from '@tracking/domain/schemas/member';
import { writeCompany } from '../../src/db/write.ts';
import { issueRun } from '../../src/features/labels/issue-run.ts';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../companies.ts';
import { brewerList, previewList } from '../imports.ts';
import { Person } from '../person.ts';
import { resetTokenOf } from '../reset-token.ts';
import { server } from '../server-of-this-file.ts';
import { tokenOf } from '../values.ts';

/** A company with one of each kind of record. */
export interface Fixture extends CompanyWithOneAsset {
  invitedMember: { id: string };
  inviteToken: string;
  resetToken: string;
  deletedAsset: { id: string };
  /** An import that has not been committed. */
  preview: { id: string };
  labelRunId: string;
}

export interface RouteCase {
  access: 'public' | 'member' | Action;
  /** The record that stands for `:id`. */
  record?: (fixture: Fixture) => { id: string };
  /** With every field filled in, because the bad-input test spoils each in turn. */
  query?: (fixture: Fixture) => Record<string, string>;
  body?: (fixture: Fixture) => object;
  /** The body is sent as a form, which may hold a `File`. */
  isMultipart?: true;
  /** The request gets through only once with one fixture. */
  usesUpFixture?: true;
}

export const FILED_YEAR = 2024;

export async function createFixture(): Promise<Fixture> {
  const company = await companyWithOneAsset({
    location: { useTaxRate: 8.5 },
    asset: { costCents: 120_000, purchaseDate: '2024-01-15', usefulLifeYears: 5 },
  });
  await company.scanner.scan(company.asset);
  const { link, member: invitedMember } = await company.admin.invite();
  const resetToken = await resetTokenOf(company.scanner);
  const deletedAsset = await company.admin.addAsset(company.location);
  await company.admin.call('DELETE', `/assets/${deletedAsset.id}`);
  const preview = await previewList(company.admin, 'assets', brewerList(1));
  const labelRunId = await writeCompany(server, company.admin.member, (write) =>
    issueRun(write, 'TAG', 2),
  );
  await company.admin.call('POST', '/tax/filings', { year: FILED_YEAR });
  return {
    ...company,
    deletedAsset,
    preview,
    labelRunId,
    invitedMember,
    inviteToken: tokenOf(link),
    resetToken,
  };
}

/** The records as they first were, at their current versions, so that no edit is refused as stale. */
export async function rereadFixture(fixture: Fixture): Promise<Fixture> {
  const { admin, scanner, account, location, asset } = fixture;

  async function atCurrentVersion<Item extends { id: string }>(
    list: string,
    item: Item,
  ): Promise<Item> {
    const { version } = await admin.get<{ version: number }>(`${list}/${item.id}`);
    return { ...item, version };
  }

  const [current] = await admin.list<Member>(`/members?q=${scanner.member.email}`);
  const member = { ...scanner.member, version: (current as Member).version };

  return {
    ...fixture,
    admin: await admin.reread(),
    scanner: new Person({ token: scanner.token, company: scanner.company, member }),
    account: await atCurrentVersion('/accounts', account),
    location: await atCurrentVersion('/locations', location),
    asset: await atCurrentVersion('/assets', asset),
  };
}

export const page = { limit: '50', cursor: '' };
