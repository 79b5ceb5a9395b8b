import type { Stay } from '@tracking/domain/schemas/history';
import type { Person } from './person.ts';

/** Adds an asset, and moves it to the location from a desk. Gives that move. */
export async function addDeskMove(admin: Person, to: { id: string }): Promise<{ id: string }> {
  const asset = await admin.addAsset(await admin.addLocation());
  await admin.call('POST', '/assets/move', { assetIds: [asset.id], locationId: to.id });
  const [stay] = await admin.list<Stay>(`/stays?assetId=${asset.id}`);
  if (!stay?.deskMoveId) throw new Error('The move began no stay.');
  return { id: stay.deskMoveId };
}
