import { fireEvent, screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { daysAgo } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

async function openBrewerAs(person: Person): Promise<Phone> {
  const phone = await phoneOf(person);
  await phone.openTab('Assets');
  await phone.tap(/BR-001/);
  await screen.findByText('Details');
  return phone;
}

async function startDeleting(person: Person, reason: string): Promise<Phone> {
  const phone = await openBrewerAs(person);
  await phone.tap('More actions');
  await phone.tap('Delete');
  await fireEvent.press(await screen.findByRole('radio', { name: reason }));
  return phone;
}

test('an asset last scanned 45 days ago is yellow', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(45) });

  await openBrewerAs(scanner);

  expect(screen.getByLabelText('Yellow: 15 days overdue')).toBeVisible();
  expect(screen.getByLabelText(/^Last seen: 45 days ago/)).toBeVisible();
});

test("a scan's time is shown in the company's zone", async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit('/settings', { timeZone: 'Asia/Kathmandu' });
  await admin.scan(asset, { scannedAt: `${daysAgo(3).slice(0, 10)}T10:00:00.000Z` });

  await openBrewerAs(admin);

  expect(screen.getByLabelText(/^Last seen: .* 3:45\sPM$/)).toBeVisible();
});

test('a scanner has no Edit or Delete, and the server refuses an edit', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await openBrewerAs(scanner);
  const edit = { version: asset.version, name: 'Renamed' };
  const reply = await scanner.attempt('PUT', `/assets/${asset.id}`, edit);

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
  expect(reply.status).toBe(403);
});

test('Edit opens the form of that asset', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await openBrewerAs(admin);

  await phone.tap('Edit');

  expect(await screen.findByDisplayValue('Brewer')).toBeVisible();
});

test('an unknown cost is not shown as zero', async () => {
  const { admin } = await companyWithOneAsset();

  await openBrewerAs(admin);

  expect(screen.getByLabelText('Cost: Not known')).toBeVisible();
});

test('"Assigned to" opens the location', async () => {
  const { scanner } = await companyWithOneAsset({ location: { notes: 'Ring twice' } });
  const phone = await openBrewerAs(scanner);

  await phone.tap('Assigned to: Harbor Café · Front counter');

  expect(await screen.findByText('Ring twice')).toBeVisible();
});

test('a deletion records why and when', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await phone.pickDate('Disposal date', '2025-06-30');

  await phone.tap('Delete asset');

  await screen.findByText('No assets here yet');
  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'sold', disposedOn: '2025-06-30' });
});

test.each([
  ['350.50', 35_050],
  ['0', 0],
  ['', null],
])('a sale with "%s" typed as its proceeds records %s', async (typed, proceedsCents) => {
  const { admin, asset } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await fireEvent.changeText(screen.getByLabelText('Proceeds (USD)'), typed);

  await phone.tap('Delete asset');

  await screen.findByText('No assets here yet');
  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'sold', proceedsCents });
});

test('proceeds that are no amount are refused before the question', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await fireEvent.changeText(screen.getByLabelText('Proceeds (USD)'), 'plenty');

  await phone.tap('Delete asset');

  expect(await screen.findByText(/amount/)).toBeVisible();
  expect(phone.questions).toEqual([]);
});

test('a refused field is also pointed out beside the Delete button', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await phone.type('Proceeds (USD)', 'plenty');

  await phone.tap('Delete asset');

  expect(await screen.findByText('Not deleted. Check the marked fields.')).toBeVisible();
});

test('bad proceeds do not hold up the deletion of a mistake, which hides them', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await fireEvent.changeText(screen.getByLabelText('Proceeds (USD)'), 'plenty');
  await fireEvent.press(screen.getByRole('radio', { name: 'Entered by mistake' }));

  await phone.tap('Delete asset');

  expect(await screen.findByText('No assets here yet')).toBeVisible();
});

test('a deletion asks first, naming the asset', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Lost');
  phone.agrees = false;

  await phone.tap('Delete asset');

  expect(phone.questions).toMatchObject([{ title: 'Delete Brewer (BR-001)?' }]);
  expect(await admin.read(asset)).toMatchObject({ deletedAt: null });
});

test('an asset entered by mistake takes no date', async () => {
  const { admin } = await companyWithOneAsset();

  await startDeleting(admin, 'Entered by mistake');

  expect(screen.queryByRole('button', { name: /^Disposal date/ })).not.toBeOnTheScreen();
});

test('a disposal cannot be dated before the purchase', async () => {
  const { admin } = await companyWithOneAsset({ asset: { purchaseDate: '2025-01-01' } });
  const phone = await startDeleting(admin, 'Scrapped');
  await phone.pickDate('Disposal date', '2024-12-31');

  await phone.tap('Delete asset');

  expect(await screen.findByText('The date cannot be before the purchase date.')).toBeVisible();
  expect(phone.questions).toEqual([]);
});

test('offline, a deletion says that it failed and keeps the reason', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Sold');
  await phone.goOffline();

  await phone.tap('Delete asset');

  expect(await screen.findByText('Could not delete')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Sold' })).toBeChecked();
});

test('a theft is recorded with its note', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const phone = await startDeleting(admin, 'Stolen');
  await phone.type('Note', 'Police report 114');

  await phone.tap('Delete asset');

  await screen.findByText('No assets here yet');
  expect(await admin.read(asset)).toMatchObject({
    deleteReason: 'stolen',
    deleteNote: 'Police report 114',
  });
});

describe('a sale typed while a colleague writes the asset off', () => {
  async function sellTooLate() {
    const { admin, asset } = await companyWithOneAsset();
    const phone = await startDeleting(await admin.addEditor(), 'Sold');
    await phone.type('Proceeds (USD)', '850');
    await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
    await phone.tap('Delete asset');
    return { admin, asset, phone };
  }

  test('says what is recorded, and keeps what was typed', async () => {
    await sellTooLate();

    expect(await screen.findByText(/Someone else deleted.*written off as lost/)).toBeVisible();
    expect(screen.getByLabelText('Proceeds (USD)')).toHaveDisplayValue('850');
  });

  test('can replace what is recorded', async () => {
    const { admin, asset, phone } = await sellTooLate();

    await phone.tap('Replace with mine');

    await screen.findByText('No assets here yet');
    expect(await admin.read(asset)).toMatchObject({ deleteReason: 'sold', proceedsCents: 85_000 });
  });
});
