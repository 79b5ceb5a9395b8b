import { emptyCompany } from '../../../../server/testing/companies.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { readIsSoundOn, saveIsSoundOn } from './sound-setting.ts';

test('scan sounds stay off after a sign-out', async () => {
  const { scanner } = await emptyCompany();
  const handset = await handsetOf(scanner);
  await saveIsSoundOn(handset.session, false);

  await handset.signOut();
  await handset.signIn(scanner);

  expect(await readIsSoundOn(handset.session)).toBe(false);
});
