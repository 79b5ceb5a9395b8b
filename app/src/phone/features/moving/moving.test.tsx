import { fireEvent, screen } from '@testing-library/react-native';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { companyWithVan } from '../../../../testing/loans.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { saveMyVan } from '../../store/my-van.ts';

/** With no signal, the driver has scanned both of Harbor Café's machines on a visit. */
async function scannedBoth() {
  const company = await companyWithVan();
  const phone = await phoneOf(company.driver);
  await saveMyVan(phone.session, company.van.id);
  await phone.goOffline();
  await phone.follow(`/visit?locationId=${company.location.id}`);
  await phone.showCode('BR-001');
  await phone.showCode('GR-001');
  await screen.findByText('2 of 2 found');
  return { ...company, phone };
}

describe('Pick up', () => {
  test('takes only the selected machines, and says where the driver stood', async () => {
    const { admin, asset, grinder, location, van, phone } = await scannedBoth();

    await phone.tap('Pick up');
    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Grinder, GR-001' }));
    await phone.tap('Pick up 1 asset');
    await screen.findByLabelText('Picked up: Brewer, BR-001');
    await phone.goOnline();

    const [move] = await admin.historyOf(asset);
    expect(move).toMatchObject({ locationId: van.id, visitedLocationId: location.id });
    expect(await admin.read(grinder)).toMatchObject({ locationId: location.id });
  });

  test('leaves nothing missing or misplaced, though a sticker is read again on the way out', async () => {
    const { admin, asset, van, phone } = await scannedBoth();
    await phone.tap('Pick up');
    await phone.tap('Pick up 2 assets');
    await screen.findByText('Picked up (2)');
    await phone.passTime(60_000);

    await phone.showCode('BR-001');
    await phone.tap('Done');

    expect(await screen.findByText('Everything picked up')).toBeVisible();
    await phone.goOnline();
    expect(await admin.read(asset)).toMatchObject({ locationId: van.id, status: 'green' });
  });

  test('of the only machine that was found is not summed up as 0 found', async () => {
    const { driver, location, van } = await companyWithVan();
    const phone = await phoneOf(driver);
    await saveMyVan(phone.session, van.id);
    await phone.follow(`/visit?locationId=${location.id}`);
    await phone.showCode('BR-001');
    await phone.tap('Pick up');
    await phone.tap('Pick up 1 asset');
    await screen.findByText('Picked up (1)');

    await phone.tap('Done');

    expect(await screen.findByLabelText('1 picked up')).toBeVisible();
    expect(screen.queryByText('0 found')).toBeNull();
  });

  test("gives storage that has no pin none at the customer's", async () => {
    const { admin, phone } = await scannedBoth();
    const depot = await admin.addLocation({ name: 'Depot', lat: null, lng: null });
    await phone.goOnline();

    await phone.tap('Pick up');
    await phone.tap('Goes to: Van 2');
    await phone.tap(/Depot/);
    await screen.findByLabelText('Goes to: Depot');
    await phone.tap('Pick up 2 assets');
    await screen.findByText('Picked up (2)');
    await phone.refresh();

    expect(await admin.get(`/locations/${depot.id}`)).toMatchObject({ lat: null });
  });

  test('does not suggest a machine that was just delivered', async () => {
    const { phone } = await scannedBoth();
    await phone.showCode('UR-001');
    await phone.tap('Move here');
    await screen.findByText('3 of 3 found');

    await phone.tap('Pick up');

    expect(await screen.findByRole('checkbox', { name: 'Urn, UR-001' })).not.toBeChecked();
  });

  test('moves nothing when the phone is full, and says so', async () => {
    const { phone } = await scannedBoth();
    await phone.tap('Pick up');
    phone.outboxDb.isFull = true;

    await phone.tap('Pick up 2 assets');

    expect(await screen.findByText('Nothing was moved')).toBeVisible();
  });
});

describe('Move all here', () => {
  test('loads a van in one tap, on a visit to it', async () => {
    const { admin, driver, asset, grinder, van } = await companyWithVan();
    const phone = await phoneOf(driver);
    await phone.follow(`/visit?locationId=${van.id}`);
    await phone.showCode('BR-001');
    await phone.showCode('GR-001');

    await phone.tap('Move all here');
    await screen.findByText('2 of 3 found');
    await phone.refresh();

    const inVan = { locationId: van.id, status: 'green' };
    expect([await admin.read(asset), await admin.read(grinder)]).toMatchObject([inVan, inVan]);
  });

  test('in a quick scan unloads what was scanned at this stop, and nothing from the last', async () => {
    const { admin, driver, asset, location, urn } = await companyWithVan();
    const depotPin = metersNorthOf(PIN, 5000);
    const depot = await admin.addLocation({ name: 'Depot', ...depotPin });
    const phone = await phoneOf(driver);
    await phone.standAt(metersNorthOf(PIN, 2000));
    await phone.tap('Quick scan');
    await phone.showCode('BR-001');
    await phone.passTime(60_000);
    await phone.standAt(depotPin);
    await phone.showCode('UR-001');

    await phone.tap('Move all here');
    await phone.stopsShowing('Move all here');
    await phone.refresh();

    expect(await admin.read(urn)).toMatchObject({ locationId: depot.id, status: 'green' });
    expect(await admin.read(asset)).toMatchObject({ locationId: location.id });
  });
});
