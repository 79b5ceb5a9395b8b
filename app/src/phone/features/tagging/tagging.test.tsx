import { screen } from '@testing-library/react-native';
import { companyWithOneAsset, emptyCompany } from '../../../../../server/testing/companies.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { onFirstWrite } from '../../../../testing/on-first-write.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

const AT_HARBOR = 'Location: Harbor Café · Front counter';

async function scanningNewTag(person: Person, code = 'NEW-01') {
  const phone = await phoneOf(person);
  await phone.tap('Scan');
  await phone.showCode(code);
  await screen.findByLabelText('Name');
  return phone;
}

async function nameAndSave(phone: Phone, name: string) {
  await screen.findByRole('button', { name: AT_HARBOR });
  await phone.type('Name', name);
  await phone.saveForm();
}

test('an unknown code opens the form with it, and saves as a green asset', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await scanningNewTag(await admin.addEditor());
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('NEW-01');

  await nameAndSave(phone, 'Grinder');

  expect(await screen.findByLabelText('Green: In place')).toBeVisible();
  expect(await admin.list('/assets?code=NEW-01')).toMatchObject([{ status: 'green' }]);
});

test('NEW-01 at an unheard-of customer ends as one green asset, one scan and a pin', async () => {
  const { admin } = await emptyCompany();
  const phone = await scanningNewTag(await admin.addEditor());
  await phone.type('Name', 'Grinder');

  await phone.tap('New location');
  await phone.type('Location name', 'Kitchen');
  await phone.tap('New account');
  await phone.type('Account name', 'Pier Diner');
  await phone.tap('Save account');
  await screen.findByRole('button', { name: 'Account: Pier Diner' });
  await phone.tap('Save location');
  await screen.findByText('0 m from where the tag was scanned.');
  await phone.saveForm();

  expect(await admin.list('/assets')).toMatchObject([
    { code: 'NEW-01', name: 'Grinder', accountName: 'Pier Diner', status: 'green' },
  ]);
  expect(await admin.allScans()).toMatchObject([{ assetName: 'Grinder' }]);
  expect(await admin.list('/locations?q=Kitchen')).toMatchObject([PIN]);
});

test('a second machine at a site takes a name and Save, also with several sites in range', async () => {
  const { admin, location } = await companyWithOneAsset();
  await admin.addLocation({ name: 'Next door' });
  const phone = await scanningNewTag(admin);
  await phone.tap('Location: Choose');
  await phone.tap(/Front counter/);
  await phone.type('Category', 'Grinders');
  await nameAndSave(phone, 'Left grinder');

  await phone.showCode('NEW-02');
  await nameAndSave(phone, 'Right grinder');

  expect(await admin.list('/assets?code=NEW-02')).toMatchObject([
    { locationId: location.id, category: 'Grinders', status: 'green' },
  ]);
});

test('far from the last site, the form asks for a location', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await scanningNewTag(admin);
  await nameAndSave(phone, 'Grinder');
  await phone.standAt(metersNorthOf(PIN, 5000));

  await phone.showCode('NEW-02');
  await phone.type('Name', 'Urn');
  await phone.tap('Save');

  expect(await screen.findByText('Choose a location.')).toBeVisible();
});

test('a sticker that is still in view after leaving its form is not scanned again', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await scanningNewTag(admin);
  await phone.passTime(60_000);
  await phone.goBack();

  await phone.showCode('NEW-01');

  expect(await admin.allScans()).toHaveLength(1);
});

test('a code that looks like part of an address reaches the form as it is', async () => {
  const { admin } = await emptyCompany();

  await scanningNewTag(admin, 'A%20B/?c=1&d#e');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('A%20B/?c=1&d#e');
});

test('a save whose reply was lost is finished by a second Save', async () => {
  const { admin } = await companyWithOneAsset();
  const phone = await scanningNewTag(admin);
  await screen.findByRole('button', { name: AT_HARBOR });
  phone.faults.set('/assets', onFirstWrite(lostReply));
  await phone.type('Name', 'Grinder');
  await phone.tap('Save');
  await screen.findByText(/Can't reach the server/);

  await phone.saveForm();

  expect(await admin.list('/assets?q=Grinder')).toMatchObject([{ status: 'green' }]);
});

describe('a new sticker for an asset that exists', () => {
  test('the asset takes the code and the scan', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const phone = await scanningNewTag(admin);

    await phone.tap('Attach to an existing asset');
    await phone.tap(/Brewer/);

    expect(await screen.findByLabelText('Green: In place')).toBeVisible();
    expect(await admin.list('/assets')).toMatchObject([{ id: asset.id, code: 'NEW-01' }]);
  });

  test("the site's own assets are listed first", async () => {
    const { admin } = await companyWithOneAsset();
    const depot = await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 5000) });
    await admin.addAsset(depot, { name: 'Airpot', code: 'AP-001' });
    const phone = await scanningNewTag(admin);
    await screen.findByRole('button', { name: AT_HARBOR });

    await phone.tap('Attach to an existing asset');

    const [first, second] = await screen.findAllByText(/Airpot|Brewer/);
    expect(first).toHaveTextContent('Brewer');
    expect(second).toHaveTextContent('Airpot');
  });

  test('it is offered when the serial matches', async () => {
    const { admin, asset } = await companyWithOneAsset({ asset: { serial: 'SN-77' } });
    const phone = await scanningNewTag(admin);

    await phone.type('Serial number', ' sn-77');
    await phone.tap('Attach the tag to it');

    await screen.findByLabelText('Green: In place');
    expect(await admin.list('/assets')).toMatchObject([{ id: asset.id, code: 'NEW-01' }]);
  });
});

describe('a new asset with a serial that another has', () => {
  async function aboutToSaveTwin() {
    const { admin } = await companyWithOneAsset({ asset: { serial: 'SN-77' } });
    const phone = await scanningNewTag(admin);
    await screen.findByRole('button', { name: AT_HARBOR });
    await phone.type('Name', 'Twin');
    await phone.type('Serial number', 'SN-77');
    return { admin, phone };
  }

  test('is not saved when the editor thinks better of it', async () => {
    const { admin, phone } = await aboutToSaveTwin();
    phone.agrees = false;

    await phone.tap('Save');

    expect(phone.questions).toMatchObject([{ title: 'Add a second asset with serial SN-77?' }]);
    expect(await admin.list('/assets')).toHaveLength(1);
  });

  test('is saved once the editor agrees', async () => {
    const { admin, phone } = await aboutToSaveTwin();

    await phone.saveForm();

    expect(await admin.list('/assets')).toHaveLength(2);
  });

  test('has no tag to attach while its code is blank', async () => {
    const { admin } = await companyWithOneAsset({ asset: { serial: 'SN-77' } });
    const phone = await phoneOf(admin);
    await phone.follow('/asset-form');

    await phone.type('Serial number', 'SN-77');

    await screen.findByText('Brewer already has this serial');
    expect(screen.queryByRole('button', { name: 'Attach the tag to it' })).toBeNull();
  });
});

describe('grants', () => {
  test('a member who may not add locations is offered no new one', async () => {
    const { admin } = await emptyCompany();

    await scanningNewTag(await admin.addMember({ canModifyAssets: true }));

    expect(screen.queryByRole('button', { name: 'New location' })).toBeNull();
  });

  test('a member who may not edit accounts is offered no new one', async () => {
    const { admin } = await emptyCompany();
    const member = await admin.addMember({ canModifyAssets: true, canAddLocations: true });
    const phone = await scanningNewTag(member);

    await phone.tap('New location');

    await screen.findByLabelText('Location name');
    expect(screen.queryByRole('button', { name: 'New account' })).toBeNull();
  });
});

describe('offline', () => {
  async function backHomeWithUnknownTag(person: Person) {
    const phone = await phoneOf(person);
    await phone.goOffline();
    await phone.tap('Scan');
    await phone.showCode('NEW-01');
    await screen.findByText('Unknown tag, saved for later');
    await phone.goBack();
    return phone;
  }

  test('a tag that is finished later, miles away, goes to where it was scanned', async () => {
    const { admin, location } = await companyWithOneAsset();
    const phone = await backHomeWithUnknownTag(admin);
    await phone.standAt(metersNorthOf(PIN, 5000));
    await phone.goOnline();

    await phone.tap('Finish tagging');
    await phone.tap('Finish');
    await nameAndSave(phone, 'Grinder');

    expect(await screen.findByText('No tags to finish')).toBeVisible();
    expect(await admin.list('/assets?code=NEW-01')).toMatchObject([
      { locationId: location.id, status: 'green' },
    ]);
  });

  test('a tag from a visit is finished at the site visited, though others are in range', async () => {
    const { admin, location } = await companyWithOneAsset();
    await admin.addLocation({ name: 'Next door' });
    const phone = await phoneOf(admin);
    await phone.scan({ code: 'NEW-01' }, { visitedLocationId: location.id });

    await phone.tap('Finish tagging');
    await phone.tap('Finish');

    expect(await screen.findByRole('button', { name: AT_HARBOR })).toBeVisible();
  });

  test('a dismissed tag leaves the list, and its scan still reaches the office', async () => {
    const { admin } = await emptyCompany();
    const phone = await backHomeWithUnknownTag(admin);
    await phone.tap('Finish tagging');

    await phone.tap('Dismiss');
    await phone.goOnline();

    expect(await screen.findByText('No tags to finish')).toBeVisible();
    expect(await admin.allScans()).toMatchObject([{ kind: 'unknown', rawCode: 'NEW-01' }]);
  });
});
