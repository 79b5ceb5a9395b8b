import { screen } from '@testing-library/react-native';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { PIN } from '../../../../../server/testing/values.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { allReceipts, companyWithVan, drawOnPad } from '../../../../testing/loans.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

const TERMS = 'The equipment stays our property.';

const AS_SIGNED = {
  ...PIN,
  signerName: 'Dana Whitfield',
  memberName: 'Dev Driver',
  accountName: 'Harbor Café',
  locationName: 'Front counter',
  terms: TERMS,
  lines: [
    { code: 'BR-001', name: 'Brewer', serial: 'B-77', action: 'pickedUp' },
    { code: 'GR-001', name: 'Grinder', serial: null, action: 'pickedUp' },
  ],
};

/** With no signal, the driver has done a pickup, taken a signature and restarted the app. */
async function pickedUpWithNoSignal() {
  const company = await companyWithVan();
  const { admin, driver, location, asset, grinder } = company;
  await admin.edit('/settings', { loanTerms: TERMS });
  const task = await addTask(admin, location, {
    assetIds: [asset.id, grinder.id],
    assigneeId: driver.member.id,
  });
  const phone = await phoneOf(driver);
  await phone.goOffline();
  await screen.findByText(/^Pick up 2/);

  await phone.follow(`/visit?locationId=${location.id}`);
  await phone.showCode('BR-001');
  await phone.showCode('GR-001');
  await screen.findByText('2 of 2 found');
  await phone.tap('Pick up');
  await phone.tap('Choose my van or storage');
  await phone.tap(/Van 2/);
  await phone.tap('Pick up 2 assets');
  await phone.stopsShowing('Pick up 2 assets');
  await phone.tap('Done');
  await phone.tap('Get signature');
  await screen.findByText(TERMS);
  await phone.type("Signer's name", 'Dana Whitfield');
  await drawOnPad();
  await phone.tap('Save receipt');
  await screen.findByText('Signed by Dana Whitfield');
  await phone.restart();
  return { ...company, task, phone };
}

/** The receipt's first reply is lost, so it is sent twice. */
async function reconnect(phone: Phone) {
  phone.faults.set('/receipts', lostReply);
  await phone.goOnline();
  phone.faults.clear();
  await phone.refresh();
}

test('a pickup that was signed for with no signal closes its task, and its receipt is stored once', async () => {
  const { admin, task, asset, van, phone } = await pickedUpWithNoSignal();

  await reconnect(phone);

  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ state: 'done' });
  expect(await allReceipts(admin)).toMatchObject([AS_SIGNED]);
  expect(await admin.read(asset)).toMatchObject({ locationId: van.id, status: 'green' });
  expect(phone.state).toMatchObject({ unsentCount: 0, rejected: [] });
});

test('the receipt reads as it was signed, whatever the office edited meanwhile', async () => {
  const { admin, task, asset, location, phone } = await pickedUpWithNoSignal();
  await admin.edit(`/assets/${asset.id}`, { code: 'BR-900', name: 'Old brewer', serial: 'X-1' });
  await admin.edit(`/locations/${location.id}`, { name: 'Back room' });
  await admin.edit('/settings', { loanTerms: 'New terms.' });

  await reconnect(phone);

  expect(await allReceipts(admin)).toMatchObject([AS_SIGNED]);
  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ state: 'done' });
});

test('the moves and the receipt are kept when the office cancelled the task meanwhile', async () => {
  const { admin, task, asset, van, phone } = await pickedUpWithNoSignal();
  await admin.call('POST', `/tasks/${task.id}/cancel`);

  await reconnect(phone);

  expect(await admin.get(`/tasks/${task.id}`)).toMatchObject({ state: 'cancelled' });
  expect(await allReceipts(admin)).toMatchObject([AS_SIGNED]);
  expect(await admin.read(asset)).toMatchObject({ locationId: van.id });
});
