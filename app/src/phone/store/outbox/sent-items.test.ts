import { DAY_MS } from '@tracking/domain/time';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { handsetOf } from '../../../../testing/handset.ts';

async function phoneWithSentScan() {
  const company = await companyWithOneAsset();
  const phone = await handsetOf(company.scanner);
  await phone.scan(company.asset);
  return { ...company, phone };
}

describe('a sent scan', () => {
  test('is not sent again by a refresh', async () => {
    const { phone } = await phoneWithSentScan();

    await phone.refresh();

    expect(phone.postedScans).toHaveLength(1);
  });

  test('is sent again, unchanged, after a sign-in within 14 days', async () => {
    const { phone, scanner } = await phoneWithSentScan();
    const [first] = phone.postedScans;
    await phone.signOut();
    await phone.passTime(14 * DAY_MS);

    await phone.signIn(scanner);

    expect(phone.postedScans).toEqual([first, first]);
  });

  test('is forgotten after 14 days', async () => {
    const { phone, scanner } = await phoneWithSentScan();
    await phone.signOut();
    await phone.passTime(14 * DAY_MS + 1);

    await phone.signIn(scanner);

    expect(phone.postedScans).toHaveLength(1);
  });

  test('is sent again after a sync reset', async () => {
    const { phone, admin, scanner } = await phoneWithSentScan();
    await admin.editMember(scanner.member, { canEdit: true });

    await phone.refresh();

    expect(phone.postedScans).toHaveLength(2);
  });

  test('does not count as waiting while it is due to be sent again', async () => {
    const { phone, scanner } = await phoneWithSentScan();
    await phone.signOut();
    phone.faults.set('/scans', unavailable);

    await phone.signIn(scanner);

    expect(phone.state.unsentCount).toBe(0);
  });
});
