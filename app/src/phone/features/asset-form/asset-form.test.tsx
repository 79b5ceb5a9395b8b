import { screen } from '@testing-library/react-native';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

async function editing(fields: Partial<NewAsset> = {}) {
  const company = await companyWithOneAsset({ asset: fields });
  const phone = await phoneOf(await company.admin.addEditor());
  await phone.follow(`/asset-form?id=${company.asset.id}`);
  return { ...company, phone };
}

test('figures are saved to the cent and the day', async () => {
  const { admin, asset, phone } = await editing();

  await phone.type('Cost (USD)', '$1,249.50');
  await phone.type('Salvage value (USD)', '19.99');
  await phone.type('Useful life (years)', '5');
  await phone.pickDate('Purchase date', '2025-01-01');
  await phone.saveForm();

  expect(await admin.read(asset)).toMatchObject({
    costCents: 124_950,
    salvageCents: 1999,
    usefulLifeYears: 5,
    purchaseDate: '2025-01-01',
  });
});

test('figures that are blank are unknown, not 0 or today', async () => {
  const { admin, asset, phone } = await editing({ costCents: 500, purchaseDate: '2025-01-01' });

  await phone.type('Cost (USD)', '');
  await phone.tap('Clear');
  await phone.saveForm();

  expect(await admin.read(asset)).toMatchObject({
    costCents: null,
    purchaseDate: null,
    usefulLifeYears: null,
  });
});

test.each([
  ['Code', 'AB', 'Use at least 3 characters.'],
  ['Name', ' ', 'Fill this in.'],
  ['Cost (USD)', '1.249', 'This can be read two ways. Type 1249, or use at most two decimals.'],
  ['Useful life (years)', '2.5', 'Enter a whole number from 1 to 40.'],
  ['Salvage value (USD)', '10.01', 'Salvage value cannot be more than the cost.'],
])('%s refuses "%s" without asking the server', async (label, typed, message) => {
  const { phone } = await editing({ costCents: 1000 });
  await phone.goOffline();

  await phone.type(label, typed);
  await phone.tap('Save');

  expect(await screen.findByText(message)).toBeVisible();
});

test('a code that is taken is refused, and stays in its field', async () => {
  const { admin, location, phone } = await editing();
  await admin.addAsset(location, { code: 'BR-002' });

  await phone.type('Code', 'br-002');
  await phone.tap('Save');

  expect(await screen.findByText('Another asset has this code.')).toBeVisible();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('br-002');
});

test('input that could not be saved offline is saved once back online', async () => {
  const { admin, asset, phone } = await editing();
  await phone.goOffline();
  await phone.type('Name', 'Twin brewer');
  await phone.tap('Save');
  await screen.findByText(/Can't reach the server/);

  await phone.goOnline();
  await phone.saveForm();

  expect(await admin.read(asset)).toMatchObject({ name: 'Twin brewer' });
});

test('a saved asset shows its new values though the download after it fails', async () => {
  const { asset, phone } = await editing();
  phone.faults.set('/sync', unavailable);

  await phone.type('Name', 'Twin brewer');
  await phone.saveForm();

  expect(await phone.read(asset)).toMatchObject({ name: 'Twin brewer' });
});

test("input is kept when the app's root renders again", async () => {
  const { phone } = await editing();
  await phone.type('Name', 'Twin brewer');

  await phone.redraw();

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Twin brewer');
});

test("an editor's save leaves the use-tax flag, which they cannot see, alone", async () => {
  const { admin, asset, phone } = await editing({ useTaxPaid: true });

  await phone.type('Name', 'Twin brewer');
  await phone.saveForm();

  expect(await admin.read(asset)).toMatchObject({ name: 'Twin brewer', useTaxPaid: true });
});

test('going back asks first, and declining keeps the input', async () => {
  const { phone } = await editing();
  await phone.type('Name', 'Twin brewer');
  await screen.findByDisplayValue('Twin brewer');
  phone.agrees = false;

  await phone.goBack();

  expect(phone.questions).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Twin brewer');
});

test('a link to the form gives a member who may only scan no form', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);

  await phone.follow(`/asset-form?id=${asset.id}`);

  expect(await screen.findByText('Ask your administrator for access.')).toBeVisible();
});

describe('a stale save', () => {
  test('saving again keeps both the typed name and a move made in the field', async () => {
    const { admin, asset, phone } = await editing();
    await phone.type('Name', 'Twin brewer');
    const patio = await admin.addLocation({ name: 'Patio' });
    await admin.scan(asset, { kind: 'move', locationId: patio.id });
    await phone.tap('Save');
    await screen.findByText(/Someone else changed this/);

    await phone.saveForm();

    expect(await admin.read(asset)).toMatchObject({ name: 'Twin brewer', locationId: patio.id });
  });

  test('a move made in the field replaces the location chosen in the form', async () => {
    const { admin, asset, phone } = await editing();
    await admin.addLocation({ name: 'Cellar' });
    await phone.refresh();
    await phone.tap(/^Location:/);
    await phone.tap(/Cellar/);
    const patio = await admin.addLocation({ name: 'Patio' });
    await admin.scan(asset, { kind: 'move', locationId: patio.id });

    await phone.tap('Save');

    expect(await screen.findByRole('button', { name: 'Location: Storage · Patio' })).toBeVisible();
    expect(screen.getByText('The asset was moved here while you were editing.')).toBeVisible();
  });

  test('a field that both changed keeps the typed text and shows the other', async () => {
    const { admin, asset, phone } = await editing();
    await phone.type('Name', 'Twin brewer');
    await admin.edit(`/assets/${asset.id}`, { name: 'Big brewer' });

    await phone.tap('Save');

    expect(await screen.findByText('Someone else put “Big brewer”.')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Twin brewer');
  });

  test("the banner names each field that both changed, with the other's value", async () => {
    const { admin, asset, phone } = await editing({ costCents: 500 });
    await phone.pickDate('Purchase date', '2025-01-01');
    await phone.type('Cost (USD)', '900');
    const theirs = { name: 'Big brewer', purchaseDate: '2024-03-05', costCents: null };
    await admin.edit(`/assets/${asset.id}`, theirs);

    await phone.tap('Save');

    expect(await screen.findByText(/^Not saved. Someone/)).toHaveTextContent(
      'Not saved. Someone else changed the purchase date to Mar 5, 2024 and cleared the cost. Save again to replace that with yours.',
    );
  });

  test('the banner names the location that replaced the chosen one', async () => {
    const { admin, account, asset, phone } = await editing();
    await admin.addLocation({ name: 'Cellar' });
    await phone.refresh();
    await phone.tap(/^Location:/);
    await phone.tap(/Cellar/);
    const patio = await admin.addLocation({ accountId: account.id, name: 'Patio' });
    await admin.edit(`/assets/${asset.id}`, { locationId: patio.id });

    await phone.tap('Save');

    expect(await screen.findByText(/changed the location to Harbor Café · Patio/)).toBeVisible();
  });
});
