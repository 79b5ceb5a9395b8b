import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import { categoryNamed } from '../../server/testing/definitions.ts';
import type { Person } from '../../server/testing/person.ts';
import { logService } from '../../server/testing/service.ts';
import { daysAgo } from '../../server/testing/values.ts';

interface CompanyWithTechnician extends CompanyWithOneAsset {
  technician: Person;
}

export async function companyWithTechnician(): Promise<CompanyWithTechnician> {
  const company = await companyWithOneAsset({ asset: { category: 'Brewers' } });
  const grants = { canMove: true, canService: true };
  return { ...company, technician: await company.admin.addMember(grants, 'Tess Tech') };
}

/** Sam Scanner reported two days ago that BR-001 leaks. */
export async function companyWithFault(): Promise<CompanyWithTechnician> {
  const company = await companyWithTechnician();
  const report = { working: false, note: 'Leaks at the valve', scannedAt: daysAgo(2) };
  await company.scanner.scan(company.asset, report);
  return company;
}

interface CompanyWithSpare extends CompanyWithTechnician {
  van: Location;
  spare: AssetWithStatus;
}

/** BR-001 leaks, and Van 2 holds the spare brewer BR-002. */
export async function companyWithSpare(): Promise<CompanyWithSpare> {
  const company = await companyWithFault();
  const { admin } = company;
  const van = await admin.addLocation({ name: 'Van 2', isVehicle: true, lat: null, lng: null });
  const spare = await admin.addAsset(van, { code: 'BR-002', name: 'Spare brewer' });
  return { ...company, van, spare };
}

/** Brewers are maintained every 90 days, and BR-001 last was 100 days ago. */
export async function companyWithDueAsset(): Promise<CompanyWithTechnician> {
  const company = await companyWithTechnician();
  const { admin, asset } = company;
  const { id } = await categoryNamed(admin, 'Brewers');
  await admin.edit(`/categories/${id}`, { serviceIntervalDays: 90 });
  await logService(admin, asset, {
    kind: 'maintenance',
    workingAgain: false,
    doneAt: daysAgo(100),
  });
  return company;
}
