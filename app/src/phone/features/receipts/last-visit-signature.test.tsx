import { screen } from '@testing-library/react-native';
import { allReceipts, companyWithVan, drawOnPad } from '../../../../testing/loans.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { saveMyVan } from '../../store/my-van.ts';
import { SAME_STOP_MS } from '../../store/receipts/read-handovers.ts';

/** With no signal, the driver has picked up the brewer and finished the visit unsigned. */
async function finishedUnsigned() {
  const company = await companyWithVan();
  const phone = await phoneOf(company.driver);
  await saveMyVan(phone.session, company.van.id);
  await phone.goOffline();
  await phone.tap('Start visit');
  await phone.showCode('BR-001');
  await phone.tap('Pick up');
  await phone.tap('Pick up 1 asset');
  await screen.findByText('Picked up (1)');
  await phone.tap('Done');
  await screen.findByText('1 not found');
  await phone.pause();
  await phone.tap('Finish visit');
  await screen.findByRole('button', { name: 'No signature needed' });
  return { ...company, phone };
}

test('a pickup can still be signed for on Home after the visit is finished', async () => {
  const { admin, phone } = await finishedUnsigned();

  await phone.tap('Get signature');
  await phone.type("Signer's name", 'Dana Whitfield');
  await drawOnPad();
  await phone.tap('Save receipt');
  await phone.stopsShowing('To sign: 1 picked up');
  await phone.goOnline();

  expect(await allReceipts(admin)).toMatchObject([
    { lines: [{ code: 'BR-001', action: 'pickedUp' }] },
  ]);
});

test('a new visit to the site offers it too', async () => {
  const { phone } = await finishedUnsigned();

  await phone.tap('Start visit');
  await phone.tap('Done');

  await screen.findByText('Finish visit');
  expect(await screen.findByText('To sign: 1 picked up')).toBeVisible();
});

test('the offer can be dismissed', async () => {
  const { phone } = await finishedUnsigned();

  await phone.tap('No signature needed');

  await phone.stopsShowing('Get signature');
});

test('the offer goes by itself after an hour', async () => {
  const { phone } = await finishedUnsigned();

  phone.clock.skip(SAME_STOP_MS + 1);
  await phone.goOnline();

  await phone.stopsShowing('Get signature');
});
