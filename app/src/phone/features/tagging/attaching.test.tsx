import { fireEvent, screen } from '@testing-library/react-native';
import type { NewAsset } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { lostReply, unavailable } from '../../../../testing/faults.ts';
import { onFirstWrite } from '../../../../testing/on-first-write.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';
import { listUnknownTags } from '../../store/outbox/unknown-tags.ts';

async function inScanner(asset: Partial<NewAsset> = {}) {
  const company = await companyWithOneAsset({ asset });
  const phone = await phoneOf(company.admin);
  await phone.tap('Scan');
  return { ...company, phone };
}

async function inFormOfNewTag(asset: Partial<NewAsset> = {}) {
  const company = await inScanner(asset);
  await company.phone.showCode('NEW-01');
  await screen.findByRole('button', { name: /^Location: Harbor/ });
  return company;
}

async function tryToAttach(phone: Phone): Promise<void> {
  await phone.tap('Attach to an existing asset');
  await phone.tap(/Brewer/);
}

async function attach(phone: Phone): Promise<void> {
  await tryToAttach(phone);
  await phone.stopsShowing('Save');
}

describe('what was entered in the form', () => {
  test('goes to the asset along with the code', async () => {
    const { admin, asset, phone } = await inFormOfNewTag();
    await phone.type('Cost (USD)', '850');
    await fireEvent(screen.getByLabelText('Working'), 'valueChange', false);

    await attach(phone);

    expect(await admin.read(asset)).toMatchObject({
      code: 'NEW-01',
      costCents: 85_000,
      working: false,
    });
  });

  test('is named in the question, with what it replaces', async () => {
    const { phone } = await inFormOfNewTag({ costCents: 120_000 });
    await phone.type('Cost (USD)', '850');

    await attach(phone);

    expect(phone.questions[0]?.message).toContain('Its cost changes from “1200.00” to “850.00”.');
  });

  test('stops the attaching when it is invalid', async () => {
    const { admin, asset, phone } = await inFormOfNewTag({ costCents: 1000 });
    await phone.type('Salvage value (USD)', '11');

    await tryToAttach(phone);

    expect(await screen.findByText(/Not attached. Check the salvage value/)).toBeVisible();
    expect(await admin.read(asset)).toMatchObject({ code: 'BR-001' });
  });

  test('includes a location that the editor chose', async () => {
    const { admin, asset, phone } = await inFormOfNewTag();
    const cellar = await admin.addLocation({ name: 'Cellar' });
    await phone.refresh();
    await phone.tap(/^Location:/);
    await phone.tap(/Cellar/);

    await attach(phone);

    expect(await admin.read(asset)).toMatchObject({ locationId: cellar.id });
  });
});

test("blanks and the form's own suggestions replace nothing", async () => {
  const { admin, asset, phone } = await inFormOfNewTag();
  const depot = await admin.addLocation({ name: 'Depot' });
  const values = { locationId: depot.id, costCents: 500, working: false };
  await admin.edit(`/assets/${asset.id}`, values);
  await phone.refresh();

  await attach(phone);

  expect(await admin.read(asset)).toMatchObject({ ...values, code: 'NEW-01', name: 'Brewer' });
});

describe('a code that a colleague has just given the machine', () => {
  async function afterClash() {
    const company = await inFormOfNewTag();
    await company.admin.edit(`/assets/${company.asset.id}`, { code: 'THEIRS-7' });
    await tryToAttach(company.phone);
    await screen.findByText(/Not attached. Someone else changed the code to “THEIRS-7”/);
    return company;
  }

  test('is kept', async () => {
    const { admin, asset } = await afterClash();

    expect(await admin.read(asset)).toMatchObject({ code: 'THEIRS-7' });
  });

  test('is replaced by a second try, whose question names it', async () => {
    const { admin, asset, phone } = await afterClash();

    await attach(phone);

    expect(phone.questions[1]?.message).toContain('Its old code, THEIRS-7,');
    expect(await admin.read(asset)).toMatchObject({ code: 'NEW-01' });
  });
});

test('an attach whose reply was lost is finished by a second try', async () => {
  const { admin, asset, phone } = await inFormOfNewTag();
  await phone.type('Code', 'NEW-10');
  await phone.type('Cost (USD)', '850');
  phone.faults.set(`/assets/${asset.id}`, onFirstWrite(lostReply));
  await tryToAttach(phone);
  await screen.findByText(/Can't reach the server/);

  await attach(phone);

  expect(await admin.read(asset)).toMatchObject({ code: 'NEW-10', costCents: 85_000 });
});

test('the new code finds the asset though the download after attaching fails', async () => {
  const { asset, phone } = await inFormOfNewTag();
  phone.faults.set('/sync', unavailable);

  await attach(phone);

  expect(await phone.read({ code: 'NEW-01' })).toMatchObject({ id: asset.id });
});

describe.each([
  ['attaching', attach],
  ['saving a new asset', (phone: Phone) => phone.saveForm()],
])('a code that is corrected before %s', (_, finish) => {
  test('leaves no open tag, though its scan was still unsent', async () => {
    const { admin, phone } = await inScanner();
    phone.faults.set('/scans', unavailable);
    await phone.showCode('NEW-01');
    await screen.findByRole('button', { name: /^Location: Harbor/ });
    await phone.type('Code', 'NEW-10');
    await phone.type('Name', 'Brewer');
    phone.faults.clear();

    await finish(phone);

    expect(await listUnknownTags(phone.session)).toEqual([]);
    expect(await admin.list('/attention/unknown-tags')).toEqual([]);
  });

  test('shows the machine in the scanner, and no unknown tag', async () => {
    const { phone } = await inFormOfNewTag();
    await phone.type('Code', 'NEW-10');
    await phone.type('Name', 'Brewer');

    await finish(phone);

    expect(await screen.findByLabelText('Green: In place')).toBeVisible();
  });
});

test('a corrected code is not attached while its scan cannot be sent', async () => {
  const { admin, asset, phone } = await inScanner();
  phone.faults.set('/scans', unavailable);
  await phone.showCode('NEW-01');
  await phone.type('Code', 'NEW-10');

  await tryToAttach(phone);

  expect(await screen.findByText(/has yet to reach the server/)).toBeVisible();
  expect(await admin.read(asset)).toMatchObject({ code: 'BR-001' });
});
