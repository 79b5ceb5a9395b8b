import { randomUUID } from 'node:crypto';
import type { Action } from '@tracking/domain/permissions';
import type { BulkEditResult } from '@tracking/domain/schemas/bulk-assets';
import type { Category } from '@tracking/domain/schemas/category';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { Location } from '@tracking/domain/schemas/location';
import type { ServiceRecord } from '@tracking/domain/schemas/service';
import { writeCompany } from '../../src/db/write.ts';
import { issueRun } from '../../src/features/labels/issue-run.ts';
import { attach } from '../attachments.ts';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../companies.ts';
import { addField, addUnusedCategory, categoryNamed } from '../definitions.ts';
import { routeNamed } from '../delivery-routes.ts';
import { addDeskMove } from '../desk-move.ts';
import { brewerList, importList, previewList } from '../imports.ts';
import { Person } from '../person.ts';
import { signFor } from '../receipts.ts';
import { resetTokenOf } from '../reset-token.ts';
import { addRevenueName } from '../revenue-imports.ts';
import { server } from '../server-of-this-file.ts';
import { logService } from '../service.ts';
import { addTask } from '../tasks.ts';
import { FAR_AWAY, tokenOf } from '../values.ts';

/** A company with one of each kind of record. */
export interface Fixture extends CompanyWithOneAsset {
  invitedMember: { id: string };
  inviteToken: string;
  resetToken: string;
  deletedAsset: { id: string };
  spareAsset: { id: string; code: string };
  deskMove: { id: string };
  /** The last scan of `asset`. */
  scanId: string;
  serviceRecord: ServiceRecord;
  locationWithMovedPin: Location;
  unusedAccount: { id: string };
  /** Of the same account as `location`. */
  unusedLocation: { id: string };
  /** An import that has not been committed. */
  preview: { id: string };
  imported: { id: string };
  revenueName: { id: string };
  labelRunId: string;
  receipt: { id: string };
  /** Of an edit of many, made to `deletedAsset`. */
  changeIds: string[];
  category: Category;
  unusedCategory: Category;
  field: ExtraField;
  assetPhoto: { id: string };
  deliveryRoute: { id: string; version: number };
  task: { id: string; version: number };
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
  /** Sent as the body. */
  file?: Uint8Array;
  /** The request gets through only once with one fixture. */
  usesUpFixture?: true;
}

export const FILED_YEAR = 2024;

/** Stands in for a record that the fixture's route does not use. */
const NOT_MADE = { id: '' };

/**
 * Imports and photos take longer to make than all the rest, so a fixture that is made for one
 * route has them only if the route is theirs.
 */
export async function createFixture(route?: string): Promise<Fixture> {
  const needs = (path: string): boolean => route === undefined || route.includes(path);
  const company = await companyWithOneAsset({
    location: { useTaxRate: 8.5, email: 'counter@example.com' },
    asset: { costCents: 120_000, purchaseDate: '2024-01-15', usefulLifeYears: 5 },
  });
  const deskMove = await addDeskMove(company.admin, company.location);
  const scanId = randomUUID();
  await company.scanner.scan(company.asset, { clientId: scanId });
  const serviceRecord = await logService(company.admin, company.asset, { kind: 'maintenance' });
  const depot = await company.admin.addLocation();
  const locationWithMovedPin = await company.admin.edit<Location>(
    `/locations/${depot.id}`,
    FAR_AWAY,
  );
  const unusedAccount = await company.admin.addAccount();
  const unusedLocation = await company.admin.addLocation({ accountId: company.account.id });
  await company.admin.addLocation({ route: 'North' });
  const deliveryRoute = await routeNamed(company.admin, 'North');
  const { link, member: invitedMember } = await company.admin.invite();
  const resetToken = await resetTokenOf(company.scanner);
  const deletedAsset = await company.admin.addAsset(company.location, { category: 'Urn' });
  const { changeIds } = await company.admin.call<BulkEditResult>('POST', '/assets/edit', {
    assetIds: [deletedAsset.id],
    changes: { make: 'Fetco' },
  });
  await company.admin.call('DELETE', `/assets/${deletedAsset.id}`);
  const unusedCategory = await addUnusedCategory(company.admin, company.asset, 'Kettle');
  const category = await categoryNamed(company.admin, 'Urn');
  const preview = needs('/import/')
    ? await previewList(company.admin, 'assets', brewerList(1))
    : NOT_MADE;
  const imported = needs('/import/:id/undo')
    ? await importList(company.admin, 'accounts', ['Account', 'Gull Diner'])
    : NOT_MADE;
  const revenueName = needs('/revenue-names') ? await addRevenueName(company.admin) : NOT_MADE;
  const receipt = needs('/receipts')
    ? await signFor(company.scanner, company.location, [company.asset])
    : NOT_MADE;
  const labelRunId = await writeCompany(server, company.admin.member, (write) =>
    issueRun(write, 'TAG', 2),
  );
  const field = await addField(company.admin, { type: 'choice', options: ['110 V', '220 V'] });
  const assetPhoto = needs('/attachments')
    ? await attach(company.admin, { assetId: company.asset.id })
    : NOT_MADE;
  await company.admin.call('POST', '/tax/filings', { year: FILED_YEAR });
  const spareAsset = await company.admin.addAsset(company.location);
  const task = needs('/task')
    ? await addTask(company.admin, company.location)
    : { ...NOT_MADE, version: 1 };
  return {
    ...company,
    task,
    asset: await company.admin.read(company.asset),
    deletedAsset,
    spareAsset,
    deskMove,
    scanId,
    serviceRecord,
    locationWithMovedPin,
    unusedAccount,
    unusedLocation,
    preview,
    imported,
    revenueName,
    labelRunId,
    receipt,
    changeIds,
    category,
    unusedCategory,
    field,
    assetPhoto,
    deliveryRoute,
    invitedMember,
    inviteToken: tokenOf(link),
    resetToken,
  };
}

/** With the version that a record has just been saved at, so that the next edit is not stale. */
export function afterSaving(fixture: Fixture, reply: unknown): Fixture {
  const saved = (reply ?? {}) as { id?: string; version?: number };
  const { admin, scanner, account, location, asset, category, field, serviceRecord } = fixture;

  function current<Item extends { id: string }>(item: Item): Item {
    return item.id === saved.id ? { ...item, version: saved.version } : item;
  }
  function currentPerson({ token, member, company }: Person): Person {
    return new Person({ token, member: current(member), company: current(company) });
  }

  return {
    ...fixture,
    admin: currentPerson(admin),
    scanner: currentPerson(scanner),
    account: current(account),
    location: current(location),
    asset: current(asset),
    category: current(category),
    field: current(field),
    deliveryRoute: current(fixture.deliveryRoute),
    serviceRecord: current(serviceRecord),
    task: current(fixture.task),
  };
}

export const page = { limit: '50', cursor: '' };
