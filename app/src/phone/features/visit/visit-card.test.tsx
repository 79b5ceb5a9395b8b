import { screen } from '@testing-library/react-native';
import { daysAgo, metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import type { Phone } from '../../../../testing/phone.tsx';
import { visiting } from '../../../../testing/visits.ts';

async function markNonWorking(phone: Phone, row: string | RegExp) {
  await phone.tap(row);
  await phone.tap('Mark non-working');
  await phone.tap('Save as non-working');
  await phone.stopsShowing('Back to visit');
}

test('marks a scanned asset non-working and leaves it green, also after driving off', async () => {
  const { admin, grinder, phone } = await visiting();
  await phone.showCode('GR-001');
  await phone.standAt(metersNorthOf(PIN, 2200));

  await markNonWorking(phone, 'Found: Grinder, GR-001');
  await phone.goOnline();

  expect(await admin.read(grinder)).toMatchObject({ working: false, status: 'green' });
});

test('marks an asset that belongs elsewhere non-working', async () => {
  const { admin, urn, phone } = await visiting();
  await phone.showCode('UR-001');

  await markNonWorking(phone, /^Urn/);
  await phone.goOnline();

  expect(await admin.read(urn)).toMatchObject({ working: false });
});

test('ticks off an unscanned asset that is marked non-working', async () => {
  const { phone } = await visiting();

  await markNonWorking(phone, 'To find: Grinder, GR-001');

  expect(await screen.findByLabelText('Found: Grinder, GR-001. Non-working')).toBeVisible();
});

test('cannot turn an unscanned asset green, though the phone is at the pin', async () => {
  const { admin, grinder, phone } = await visiting();

  await markNonWorking(phone, 'To find: Grinder, GR-001');
  await phone.passTime(5000);
  await phone.goOnline();

  expect(await admin.read(grinder)).toMatchObject({ working: false, reason: 'noPosition' });
});

test('cannot turn an unscanned asset green by moving it after the mark', async () => {
  const { admin, grinder, urn, phone } = await visiting('admin');
  await markNonWorking(phone, 'To find: Grinder, GR-001');

  await phone.tap(/^Found: Grinder/);
  await phone.tap('Move');
  await phone.tap(/Depot/);
  await phone.stopsShowing('Back to visit');
  await phone.goOnline();

  expect(await admin.read(grinder)).toMatchObject({
    locationId: urn.locationId,
    status: 'yellow',
  });
});

test('does not call an unscanned asset in place because of an earlier scan', async () => {
  const { admin, grinder, phone } = await visiting();
  await admin.scan(grinder, { scannedAt: daysAgo(8) });
  await phone.goOnline();

  await phone.tap('To find: Grinder, GR-001');

  await screen.findByLabelText(/^Last seen: .* ago/);
  expect(screen.queryByLabelText('Green: In place')).toBeNull();
});

test('the card gives the serial, by which a machine with no sticker is known', async () => {
  const { admin, grinder, phone } = await visiting();
  await admin.edit(`/assets/${grinder.id}`, { serial: 'BU5001597' });
  await phone.goOnline();

  await phone.tap('To find: Grinder, GR-001');

  expect(await screen.findByLabelText('Serial: BU5001597')).toBeOnTheScreen();
});

test('offers neither Confirm nor Move for an unscanned asset', async () => {
  const { phone } = await visiting('admin');

  await phone.tap('To find: Grinder, GR-001');

  await screen.findByText('You have not scanned it on this visit');
  expect(screen.queryByRole('button', { name: /Confirm|Move/ })).toBeNull();
});

test('keeps the camera from saving while it is open', async () => {
  const { phone } = await visiting();
  await phone.tap('To find: Grinder, GR-001');

  await phone.showCode('BR-001');

  expect(phone.state.unsentCount).toBe(0);
});
