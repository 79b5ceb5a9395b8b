import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

async function afterATypo(scanner: 'Scan' | 'Quick scan' = 'Quick scan') {
  const company = await companyWithOneAsset();
  const phone = await phoneOf(company.scanner);
  await phone.tap(scanner);
  await phone.typeCode('BR-010');
  await screen.findByText('No asset in your list has this code');
  return { admin: company.admin, phone };
}

test.each(['Scan', 'Quick scan'] as const)('a typo in %s is not reported', async (scanner) => {
  const { admin } = await afterATypo(scanner);

  expect(await admin.allScans()).toEqual([]);
});

test('a typo that is corrected saves only the right code', async () => {
  const { admin, phone } = await afterATypo();

  await phone.type('Code on the sticker', 'BR-001');
  await phone.tap('Use code');

  expect(await admin.allScans()).toMatchObject([{ rawCode: 'BR-001' }]);
});

test('an unknown code can be used as it is', async () => {
  const { admin, phone } = await afterATypo();

  await phone.tap('Use it as it is');

  expect(await admin.allScans()).toMatchObject([{ rawCode: 'BR-010', typed: true }]);
});

test('a second tap on Use code does not report the typo', async () => {
  const { admin, phone } = await afterATypo();

  await phone.tap('Use code');

  expect(await admin.allScans()).toEqual([]);
});

test('a machine with no sticker is scanned by its serial', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset({ asset: { serial: 'BU-4849563' } });
  const phone = await phoneOf(scanner);
  await phone.tap('Quick scan');

  await phone.typeCode('bu4849563');
  await phone.tap('Use BR-001');

  expect(await admin.allScans()).toMatchObject([{ assetId: asset.id, typed: true }]);
});
