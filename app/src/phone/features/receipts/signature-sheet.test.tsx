import { fireEvent, screen } from '@testing-library/react-native';
import { PIN } from '../../../../../server/testing/values.ts';
import { allReceipts, companyWithVan, drawOnPad } from '../../../../testing/loans.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';
import { visiting } from '../../../../testing/visits.ts';
import { listUnsyncedReceipts } from '../../store/outbox/receipts.ts';

/** The driver has installed the urn from its scan card, and has tapped Get signature. */
async function signingForInstall(email: string | null = null) {
  const { admin, driver, location } = await companyWithVan();
  await admin.edit(`/locations/${location.id}`, { email });
  const phone = await phoneOf(driver);
  await phone.tap('Scan');
  await phone.showCode('UR-001');
  await phone.tap('Move to Harbor Café · Front counter');
  await phone.tap('Get signature');
  await phone.type("Signer's name", 'Dana Whitfield');
  return { admin, phone };
}

async function saveReceipt(phone: Phone) {
  await phone.tap('Save receipt');
  await screen.findByText('Signed by Dana Whitfield');
  await phone.refresh();
}

test('a single install can be signed for, with the stroke as it was drawn and the position', async () => {
  const { admin, phone } = await signingForInstall();

  await drawOnPad([
    [30, 120],
    [150, 30],
  ]);
  await saveReceipt(phone);

  expect(await allReceipts(admin)).toMatchObject([
    {
      ...PIN,
      lines: [{ code: 'UR-001', action: 'delivered' }],
      signature: [
        [
          [0.1, 0.8],
          [0.5, 0.2],
        ],
      ],
    },
  ]);
});

test('a cleared pad is no signature', async () => {
  const { phone } = await signingForInstall();
  await drawOnPad();

  await phone.tap('Clear');
  await phone.tap('Save receipt');

  expect(await screen.findByText('Sign in the box first.')).toBeVisible();
});

test('no copy is offered where there is no address', async () => {
  await signingForInstall();

  expect(screen.queryByLabelText(/^Mail a copy/)).toBeNull();
});

test("the driver can have it mailed to the site's contact", async () => {
  const { phone } = await signingForInstall('dana@harbor.example');
  await phone.goOffline();

  const mailSwitch = await screen.findByLabelText('Mail a copy to dana@harbor.example');
  await fireEvent(mailSwitch, 'valueChange', true);
  await drawOnPad();
  await saveReceipt(phone);

  const stored = await listUnsyncedReceipts(phone.outboxDb, phone.session.owner);
  expect(stored).toMatchObject([{ receipt: { mail: true } }]);
});

test('a receipt that cannot be stored keeps its signature for another try', async () => {
  const { admin, phone } = await signingForInstall();
  await drawOnPad();
  phone.outboxDb.isFull = true;
  await phone.tap('Save receipt');
  await screen.findByText('The receipt was not saved');

  phone.outboxDb.isFull = false;
  await saveReceipt(phone);

  expect(await allReceipts(admin)).toHaveLength(1);
});

test('Sign for everything here lists what was found, and leaves out what was not scanned', async () => {
  const { admin, scanner, location } = await companyWithVan();
  const phone = await phoneOf(scanner);
  await phone.follow(`/visit?locationId=${location.id}`);
  await phone.showCode('BR-001');
  await phone.tap('Done');

  await phone.tap('Sign for everything here');
  await screen.findByLabelText('Include 1 not scanned on this visit');
  await phone.type("Signer's name", 'Dana Whitfield');
  await drawOnPad();
  await saveReceipt(phone);

  expect(await allReceipts(admin)).toMatchObject([
    { lines: [{ code: 'BR-001', serial: 'B-77', action: 'held' }] },
  ]);
});

test('a delivery is still offered for signing after a restart, and skipping it costs no tap', async () => {
  const { driver, location } = await companyWithVan();
  const phone = await phoneOf(driver);
  await phone.follow(`/visit?locationId=${location.id}`);
  for (const code of ['BR-001', 'GR-001', 'UR-001']) await phone.showCode(code);
  await phone.tap('Move here');
  await screen.findByText('3 of 3 found');
  await phone.restart();
  await phone.tap('Continue visit');
  await phone.tap('Done');
  await screen.findByText('To sign: 1 delivered');
  await phone.pause();

  await phone.tap('Finish visit');

  await phone.stopsShowing('Finish visit');
  expect(phone.questions).toEqual([]);
});

test("a machine that was installed just before a visit is on the visit's receipt", async () => {
  const { driver } = await companyWithVan();
  const phone = await phoneOf(driver);
  await phone.tap('Scan');
  await phone.showCode('UR-001');
  await phone.tap('Move to Harbor Café · Front counter');
  await screen.findByText('Saved');
  await phone.goBack();
  await phone.passTime(60_000);

  await phone.tap('Start visit');
  await phone.tap('Done');

  expect(await screen.findByText('To sign: 1 delivered')).toBeVisible();
});

test('Move here for a machine that is recorded at the depot is not signed for as a delivery', async () => {
  const { phone } = await visiting('admin');
  await phone.showCode('UR-001');
  await phone.tap('Move here');
  await screen.findByText('1 of 3 found');
  await phone.tap('Done');

  await phone.tap('Get signature');

  expect(await screen.findByText('On site (1)')).toBeVisible();
});
