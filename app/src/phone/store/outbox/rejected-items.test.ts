import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { discardRejected, retryRejected } from './rejected-items.ts';

async function phoneWithRefusedMove() {
  const company = await companyWithOneAsset();
  const depot = await company.admin.addLocation();
  const phone = await handsetOf(company.scanner);
  const move = await phone.scan(company.asset, { kind: 'move', movedToLocationId: depot.id });
  return { ...company, phone, depot, move };
}

describe('a scan that the server rejects', () => {
  test('keeps its reason, across a restart too, though the reply was a 403', async () => {
    const { phone } = await phoneWithRefusedMove();

    await phone.restart();

    expect(phone.state.rejected).toMatchObject([
      { rejection: expect.stringMatching(/permission/) },
    ]);
    expect(phone.postedScans).toHaveLength(1);
  });

  test('blocks no other scan of its batch', async () => {
    const { admin, scanner, asset, location } = await companyWithOneAsset();
    const phone = await handsetOf(scanner);
    await phone.goOffline();
    await phone.scan(asset, { kind: 'move', movedToLocationId: location.id });
    const allowed = await phone.scan(asset);

    await phone.goOnline();

    expect(await admin.allScans()).toMatchObject([{ id: allowed.id }]);
  });

  test('no longer shows on the asset', async () => {
    const { phone, asset, location } = await phoneWithRefusedMove();

    expect(await phone.read(asset)).toMatchObject({
      locationId: location.id,
      reason: 'neverScanned',
    });
  });

  test('goes through when it is retried with the permission granted', async () => {
    const { phone, admin, scanner, asset, depot, move } = await phoneWithRefusedMove();
    await admin.editMember(scanner.member, { canModifyAssets: true });

    await retryRejected(phone.session, move.id);

    expect(await admin.read(asset)).toMatchObject({ locationId: depot.id });
  });

  test('is gone once it is discarded', async () => {
    const { phone, move } = await phoneWithRefusedMove();

    await discardRejected(phone.session, move.id);

    expect(phone.state.rejected).toEqual([]);
  });
});
