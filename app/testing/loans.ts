import { fireEvent, screen } from '@testing-library/react-native';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { ListedReceipt, Receipt } from '@tracking/domain/schemas/receipt';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../server/testing/companies.ts';
import type { Person } from '../../server/testing/person.ts';

export interface CompanyWithVan extends CompanyWithOneAsset {
  driver: Person;
  grinder: AssetWithStatus;
  van: Location;
  urn: AssetWithStatus;
}

/** Harbor Café has the brewer BR-001 and the grinder GR-001. Van 2 holds the urn UR-001. */
export async function companyWithVan(): Promise<CompanyWithVan> {
  const company = await companyWithOneAsset({ asset: { serial: 'B-77' } });
  const { admin, location } = company;
  const grinder = await admin.addAsset(location, { code: 'GR-001', name: 'Grinder' });
  const van = await admin.addLocation({ name: 'Van 2', isVehicle: true, lat: null, lng: null });
  const urn = await admin.addAsset(van, { code: 'UR-001', name: 'Urn' });
  const driver = await admin.addMember({ canMove: true }, 'Dev Driver');
  return { ...company, driver, grinder, van, urn };
}

/** Drags a finger through these points of a 300 by 150 pad, which lies at 20, 500 on the display. */
export async function drawOnPad(
  points: [number, number][] = [
    [30, 120],
    [150, 30],
  ],
): Promise<void> {
  const pad = await screen.findByLabelText('Signature pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 300, height: 150 } } });
  for (const [index, [x, y]] of points.entries()) {
    const nativeEvent = { locationX: x, locationY: y, pageX: x + 20, pageY: y + 500 };
    await fireEvent(pad, index === 0 ? 'responderGrant' : 'responderMove', { nativeEvent });
  }
}

/** The company's receipts, with their lines. */
export async function allReceipts(person: Person): Promise<Receipt[]> {
  const listed = await person.list<ListedReceipt>('/receipts');
  return Promise.all(listed.map(({ id }) => person.get<Receipt>(`/receipts/${id}`)));
}
