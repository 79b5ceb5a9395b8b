import { fireEvent, screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';
import type { Surroundings } from '../../../../testing/stand-ins/world.ts';

const SCANNED_AT = metersNorthOf(PIN, 5000);
const FINISHED_AT = metersNorthOf(SCANNED_AT, 33_000);

/** The form of a tag that was scanned 5 km from the only site. */
async function finishingMilesLater(surroundings: Partial<Surroundings> = {}) {
  const { admin } = await companyWithOneAsset();
  const phone = await phoneOf(admin);
  await phone.set({ position: SCANNED_AT, ...surroundings });
  await phone.tap('Scan');
  await phone.showCode('NEW-01');
  await phone.type('Name', 'Grinder');
  await phone.passTime(5000);
  await phone.standAt(FINISHED_AT);
  return { admin, phone };
}

describe('a new machine that is given a site far from its scan', () => {
  async function aboutToSave() {
    const { admin, phone } = await finishingMilesLater();
    await phone.tap('Location: Choose');
    await phone.tap(/Front counter/);
    return { admin, phone };
  }

  test('is not saved when the editor, told the distance, backs out', async () => {
    const { admin, phone } = await aboutToSave();
    phone.agrees = false;

    await phone.tap('Save');

    expect(phone.questions[0]?.message).toContain('5.0 km from where the tag was scanned');
    expect(await admin.list('/assets?code=NEW-01')).toEqual([]);
  });

  test('is green once the editor agrees', async () => {
    const { admin, phone } = await aboutToSave();

    await phone.saveForm();

    expect(await admin.list('/assets?code=NEW-01')).toMatchObject([{ status: 'green' }]);
  });
});

describe('a location that is added for a tag', () => {
  async function startAddingDepot(phone: Phone): Promise<void> {
    await phone.tap('New location');
    await phone.tap('Account: Choose');
    await phone.tap('Company storage');
    await phone.type('Location name', 'Depot');
  }

  async function saveLocation(phone: Phone): Promise<void> {
    await phone.tap('Save location');
    await phone.stopsShowing('Save location');
  }

  test('is pinned where the tag was scanned, not where the phone is', async () => {
    const { admin, phone } = await finishingMilesLater();
    await startAddingDepot(phone);
    expect(screen.getByRole('radio', { name: 'Where it was scanned' })).toBeChecked();

    await saveLocation(phone);

    expect(await admin.list('/locations?q=Depot')).toMatchObject([SCANNED_AT]);
  });

  test('takes its machine with no question', async () => {
    const { phone } = await finishingMilesLater();
    await startAddingDepot(phone);
    await saveLocation(phone);

    await phone.saveForm();

    expect(phone.questions).toEqual([]);
  });

  test('has no pin yet when its site is somewhere else', async () => {
    const { phone } = await finishingMilesLater();
    await startAddingDepot(phone);

    await fireEvent.press(screen.getByRole('radio', { name: 'Somewhere else' }));

    expect(await screen.findByText(/^No pin yet/)).toBeVisible();
  });

  test("can be pinned at the phone's position instead", async () => {
    const { admin, phone } = await finishingMilesLater();
    await startAddingDepot(phone);

    await fireEvent.press(screen.getByRole('radio', { name: 'Somewhere else' }));
    await phone.passTime(1000);
    await phone.tap('Use my position');
    await saveLocation(phone);

    expect(await admin.list('/locations?q=Depot')).toMatchObject([FINISHED_AT]);
  });

  test.each([
    ['poor', { accuracyM: 101 }],
    ['mocked', { isGpsMocked: true }],
  ])('is not offered the place of a scan with a %s fix', async (_, surroundings) => {
    const { phone } = await finishingMilesLater(surroundings);

    await startAddingDepot(phone);

    expect(screen.queryByText('Where it was scanned')).toBeNull();
  });
});
