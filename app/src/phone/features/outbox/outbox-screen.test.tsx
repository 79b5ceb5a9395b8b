import { screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { unavailable } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';
import { formatExactTime } from '../../../common/format-time.ts';

describe('a scan that has failed to go five times', () => {
  async function openFromHome() {
    const { admin, scanner, asset } = await companyWithOneAsset({ asset: { name: 'Brewer' } });
    const phone = await phoneOf(scanner);
    phone.faults.set('/scans', unavailable);
    await phone.scan(asset);
    const scannedAt = phone.clock.now();
    for (let failures = 1; failures < 5; failures += 1) await phone.refresh();
    await phone.tap('See what is waiting');
    await screen.findByText('Waiting (1)');
    return { admin, phone, scannedAt };
  }

  test('says what it is, when it was made and why it waits', async () => {
    const { phone, scannedAt } = await openFromHome();

    expect(screen.getByText('Brewer')).toBeVisible();
    const when = formatExactTime(scannedAt, phone.state.company.timeZone);
    expect(screen.getByText(`Scan · ${when}`)).toBeVisible();
    expect(screen.getByText('Sending failed 5 times')).toBeVisible();
  });

  test('blames the connection once the phone has none', async () => {
    const { phone } = await openFromHome();

    await phone.goOffline();

    expect(await screen.findByText('No connection')).toBeVisible();
  });

  test('goes on Send now', async () => {
    const { admin, phone } = await openFromHome();
    phone.faults.clear();

    await phone.tap('Send now');

    expect(await screen.findByText('All your work is sent')).toBeVisible();
    expect(await admin.allScans()).toHaveLength(1);
  });
});

describe('a refused scan', () => {
  async function openFromHome() {
    const { admin, scanner, asset, location } = await companyWithOneAsset();
    const phone = await phoneOf(scanner);
    await phone.scan(asset, { kind: 'move', movedToLocationId: location.id });
    await phone.tap('See why');
    return { admin, scanner, phone };
  }

  test('is shown with its reason', async () => {
    await openFromHome();

    expect(await screen.findByText(/do not have permission/)).toBeVisible();
  });

  test('can be retried', async () => {
    const { admin, scanner, phone } = await openFromHome();
    await admin.editMember(scanner.member, { canModifyAssets: true });

    await phone.tap('Retry');

    expect(await screen.findByText('All your work is sent')).toBeVisible();
    expect(await admin.allScans()).toMatchObject([{ kind: 'move' }]);
  });

  test('can be discarded, after a question that names it', async () => {
    const { phone } = await openFromHome();

    await phone.tap('Discard');

    expect(await screen.findByText('All your work is sent')).toBeVisible();
    expect(phone.questions).toMatchObject([{ title: 'Discard the move of BR-001?' }]);
  });

  test('says so when a full phone cannot discard it', async () => {
    const { phone } = await openFromHome();
    phone.outboxDb.isFull = true;

    await phone.tap('Discard');

    expect(await screen.findByText('That could not be saved')).toBeVisible();
  });
});
