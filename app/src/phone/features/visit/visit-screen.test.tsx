import { fireEvent, screen } from '@testing-library/react-native';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { mergeLocation } from '../../../../../server/testing/merges.ts';
import { daysAgo, metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { phoneOf, type Phone } from '../../../../testing/phone.tsx';

const WEEK_MS = 7 * 24 * 60 * 60_000;

/** Offline, on a visit to a site that has BR-001 and GR-001. UR-001 belongs at the Depot. */
async function visiting(as: 'scanner' | 'admin' = 'scanner') {
  const company = await companyWithOneAsset();
  const { admin, location } = company;
  const grinder = await admin.addAsset(location, { code: 'GR-001', name: 'Grinder' });
  const depot = await admin.addLocation({ name: 'Depot', ...metersNorthOf(PIN, 5000) });
  const urn = await admin.addAsset(depot, { code: 'UR-001', name: 'Urn' });
  const phone = await phoneOf(company[as]);
  await phone.goOffline();
  await phone.tap('Start visit');
  return { admin, location, grinder, urn, phone };
}

async function select(name: string) {
  await fireEvent.press(await screen.findByRole('checkbox', { name: `Report ${name}` }));
}

test('visiting the site I stand at and learning what is missing takes two taps', async () => {
  const { admin, scanner, location } = await companyWithOneAsset();
  await admin.addAsset(location, { code: 'GR-001', name: 'Grinder' });
  const phone = await phoneOf(scanner);

  await phone.tap('Start visit');
  await phone.showCode('BR-001');
  await phone.tap('Done');

  expect(await screen.findByText('1 not found')).toBeVisible();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Report Grinder, GR-001');
});

test('an expected asset ticks off', async () => {
  const { phone } = await visiting();

  await phone.showCode('BR-001');

  expect(await screen.findByLabelText('Found: Brewer, BR-001')).toBeVisible();
  expect(screen.getByText('1 of 2 found')).toBeVisible();
});

test('a visit keeps its ticks when the office merges its location', async () => {
  const { admin, location, phone } = await visiting();
  await phone.showCode('BR-001');
  const kitchen = await admin.addLocation({ accountId: location.accountId });
  await admin.addAsset(kitchen);
  await mergeLocation(admin, location, kitchen);

  await phone.goOnline();

  expect(await screen.findByText('1 of 3 found')).toBeVisible();
});

test('every scan carries the location visited', async () => {
  const { admin, location, phone } = await visiting();
  for (const code of ['BR-001', 'UR-001', 'NEW-01']) await phone.showCode(code);

  await phone.goOnline();

  const visited = { visitedLocationId: location.id };
  expect(await admin.allScans()).toMatchObject([visited, visited, visited]);
});

test('an asset that belongs elsewhere feels like a wrong place, even with no GPS', async () => {
  const { phone } = await visiting();
  await phone.set({ isGpsHanging: true });
  await phone.passTime(60_000);

  await phone.showCode('UR-001');

  expect(phone.world.getState().vibrations).toEqual(['wrongPlace']);
});

test('a scanner sees what is unexpected set apart, with no way to change it', async () => {
  const { phone } = await visiting();

  await phone.showCode('UR-001');
  await phone.showCode('NEW-01');

  expect(await screen.findByText('Unexpected (2)')).toBeVisible();
  expect(screen.getByText('Belongs elsewhere')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Move here|Add asset/ })).toBeNull();
});

test('the line under the camera counts what is unexpected, whose rows may be out of view', async () => {
  const { phone } = await visiting();

  await phone.showCode('UR-001');

  expect(await screen.findByText('+1 unexpected')).toBeVisible();
});

test('Move here assigns the asset to the site, and ticks it off', async () => {
  const { admin, location, urn, phone } = await visiting('admin');
  await phone.showCode('UR-001');

  await phone.tap('Move here');
  await screen.findByText('1 of 3 found');
  await phone.goOnline();

  expect(await admin.read(urn)).toMatchObject({ locationId: location.id, status: 'green' });
});

test("an editor opens the asset form from an unknown tag's row", async () => {
  const { phone } = await visiting('admin');
  await phone.showCode('NEW-01&x=#1');

  await phone.tap('Add asset');

  expect(await screen.findByDisplayValue('NEW-01&x=#1')).toBeVisible();
});

test('an asset added from an unknown tag takes its place, also with a corrected code', async () => {
  const { phone } = await visiting('admin');
  await phone.showCode('MISREAD-01');
  await phone.goOnline();

  await phone.tap('Add asset');
  await phone.type('Code', 'NEW-01');
  await phone.type('Name', 'Kettle');
  await phone.saveForm();

  expect(await screen.findByLabelText('Found: Kettle, NEW-01')).toBeVisible();
  expect(screen.queryByText('MISREAD-01')).toBeNull();
});

test('after starting at the wrong site, another can be chosen from Home', async () => {
  const { phone } = await visiting();
  await screen.findByText('0 of 2 found');
  await phone.goBack();
  await screen.findByRole('button', { name: 'Continue visit' });

  await phone.tap('Elsewhere');
  await phone.tap(/Depot.*km/);

  expect(await screen.findByLabelText('To find: Urn, UR-001')).toBeVisible();
});

test('Done counts what was found, not found and unexpected', async () => {
  const { phone } = await visiting();
  for (const code of ['BR-001', 'UR-001', 'NEW-01']) await phone.showCode(code);

  await phone.tap('Done');

  expect(await screen.findByText('2 unexpected')).toBeVisible();
  expect(screen.getByText('1 found')).toBeVisible();
  expect(screen.getByText('1 not found')).toBeVisible();
});

test('Done and then Keep scanning does not save the same sticker again', async () => {
  const { phone } = await visiting();
  await phone.showCode('BR-001');
  await phone.tap('Done');

  await phone.tap('Keep scanning');
  await phone.showCode('BR-001');

  expect(phone.state.unsentCount).toBe(1);
});

test('a sticker that was quick-scanned a moment before the visit is saved on it too', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await phoneOf(scanner);
  await phone.tap('Quick scan');
  await phone.showCode('NEW-01');
  await phone.goBack();

  await phone.tap('Start visit');
  await phone.showCode('NEW-01');

  expect(await screen.findByText('+1 unexpected')).toBeVisible();
});

test('Move here after leaving saves where the sticker was read', async () => {
  const { admin, urn, phone } = await visiting('admin');
  await phone.showCode('UR-001');
  await phone.tap('Done');
  await phone.passTime(120_000);
  await phone.standAt(metersNorthOf(PIN, 2200));

  await phone.tap('Move here');
  await screen.findByText('1 found');
  await phone.goOnline();

  expect(await admin.historyOf(urn)).toMatchObject([{ kind: 'move', ...PIN }, PIN]);
});

describe("a row's card", () => {
  async function markNonWorking(phone: Phone, row: string | RegExp) {
    await phone.tap(row);
    await phone.tap('Mark non-working');
    await phone.tap('Save as non-working');
    await phone.stopsShowing('Back to visit');
  }

  test('marks a scanned asset non-working and leaves it green, also after driving off', async () => {
    const { admin, grinder, phone } = await visiting();
    await phone.showCode('GR-001');
    await phone.standAt(metersNorthOf(PIN, 2200));

    await markNonWorking(phone, 'Found: Grinder, GR-001');
    await phone.goOnline();

    expect(await admin.read(grinder)).toMatchObject({ working: false, status: 'green' });
  });

  test('marks an asset that belongs elsewhere non-working', async () => {
    const { admin, urn, phone } = await visiting();
    await phone.showCode('UR-001');

    await markNonWorking(phone, /^Urn/);
    await phone.goOnline();

    expect(await admin.read(urn)).toMatchObject({ working: false });
  });

  test('ticks off an unscanned asset that is marked non-working', async () => {
    const { phone } = await visiting();

    await markNonWorking(phone, 'To find: Grinder, GR-001');

    expect(await screen.findByLabelText('Found: Grinder, GR-001. Non-working')).toBeVisible();
  });

  test('cannot turn an unscanned asset green, though the phone is at the pin', async () => {
    const { admin, grinder, phone } = await visiting();

    await markNonWorking(phone, 'To find: Grinder, GR-001');
    await phone.passTime(5000);
    await phone.goOnline();

    expect(await admin.read(grinder)).toMatchObject({ working: false, reason: 'noPosition' });
  });

  test('cannot turn an unscanned asset green by moving it after the mark', async () => {
    const { admin, grinder, urn, phone } = await visiting('admin');
    await markNonWorking(phone, 'To find: Grinder, GR-001');

    await phone.tap(/^Found: Grinder/);
    await phone.tap('Move');
    await phone.tap(/Depot/);
    await phone.stopsShowing('Back to visit');
    await phone.goOnline();

    expect(await admin.read(grinder)).toMatchObject({
      locationId: urn.locationId,
      status: 'yellow',
    });
  });

  test('does not call an unscanned asset in place because of an earlier scan', async () => {
    const { admin, grinder, phone } = await visiting();
    await admin.scan(grinder, { scannedAt: daysAgo(8) });
    await phone.goOnline();

    await phone.tap('To find: Grinder, GR-001');

    await screen.findByLabelText(/^Last seen: .* ago/);
    expect(screen.queryByLabelText('Green: In place')).toBeNull();
  });

  test('offers neither Confirm nor Move for an unscanned asset', async () => {
    const { phone } = await visiting('admin');

    await phone.tap('To find: Grinder, GR-001');

    await screen.findByText('You have not scanned it on this visit');
    expect(screen.queryByRole('button', { name: /Confirm|Move/ })).toBeNull();
  });

  test('keeps the camera from saving while it is open', async () => {
    const { phone } = await visiting();
    await phone.tap('To find: Grinder, GR-001');

    await phone.showCode('BR-001');

    expect(phone.state.unsentCount).toBe(0);
  });
});

describe('after Done, with nothing scanned', () => {
  async function atSummary() {
    const visit = await visiting();
    await visit.phone.tap('Done');
    await screen.findByText('2 not found');
    return visit;
  }

  test('a reported asset is red on Home at once, with no signal', async () => {
    const { phone } = await atSummary();

    await select('Grinder, GR-001');
    await phone.tap('Report 1 not found');

    expect(await screen.findByLabelText('Red: Not found on a visit')).toBeVisible();
  });

  test('only the selected asset is reported', async () => {
    const { admin, phone } = await atSummary();

    await select('Grinder, GR-001');
    await phone.tap('Report 1 not found');
    await phone.goOnline();

    expect(await admin.allScans()).toMatchObject([{ kind: 'missing', rawCode: 'GR-001' }]);
  });

  test('nothing is reported by default', async () => {
    const { phone } = await atSummary();

    await phone.tap('Finish visit');

    expect(await screen.findByRole('button', { name: 'Start visit' })).toBeVisible();
    expect(phone.state.unsentCount).toBe(0);
  });

  test('nothing is reported when the driver thinks better of it', async () => {
    const { phone } = await atSummary();
    phone.agrees = false;

    await phone.tap('Select all');
    await phone.tap('Report 2 not found');

    expect(phone.questions).toMatchObject([{ title: 'Report 2 assets as not found?' }]);
    expect(phone.state.unsentCount).toBe(0);
  });

  test('the driver can go back to scanning', async () => {
    const { phone } = await atSummary();

    await phone.tap('Keep scanning');
    await phone.showCode('GR-001');

    expect(await screen.findByText('1 of 2 found')).toBeVisible();
  });

  test('reports that cannot be stored leave the visit open, and say so', async () => {
    const { phone } = await atSummary();
    await phone.tap('Select all');
    phone.outboxDb.isFull = true;

    await phone.tap('Report 2 not found');

    expect(await screen.findByText('The visit is still open')).toBeVisible();
  });
});

describe('with one asset ticked off', () => {
  async function partWay() {
    const { phone } = await visiting();
    await phone.showCode('BR-001');
    await screen.findByText('1 of 2 found');
    return phone;
  }

  async function startingAtTheDepot() {
    const phone = await partWay();
    await phone.standAt(metersNorthOf(PIN, 5000));
    await phone.restart();
    await phone.tap('Start visit');
    return phone;
  }

  test('the visit survives the app being closed', async () => {
    const phone = await partWay();

    await phone.restart();
    await phone.tap('Continue visit');

    expect(await screen.findByText('1 of 2 found')).toBeVisible();
  });

  test('a week later, Home says that the visit has expired', async () => {
    const phone = await partWay();

    phone.clock.skip(WEEK_MS);
    await phone.restart();

    expect(await screen.findByText('An unfinished visit has expired')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Continue visit' })).toBeNull();
  });

  test("a screen left open for a week does not keep last week's ticks", async () => {
    const phone = await partWay();

    phone.clock.skip(WEEK_MS);
    await phone.leaveAndReturn();

    expect(await screen.findByText('0 of 2 found')).toBeVisible();
  });

  test('starting at another site offers to go on with this one', async () => {
    const phone = await startingAtTheDepot();

    await phone.tap('Continue that visit');

    expect(await screen.findByText('1 of 2 found')).toBeVisible();
  });

  test('it can be ended for a visit to another site', async () => {
    const phone = await startingAtTheDepot();

    await phone.tap('End it and start here');

    expect(await screen.findByLabelText('To find: Urn, UR-001')).toBeVisible();
  });
});

describe('a note on an asset that was not found', () => {
  async function withNoteOnGrinder() {
    const { admin, grinder, phone } = await visiting();
    await phone.tap('Done');
    await select('Grinder, GR-001');
    await phone.tap('Add note');
    await phone.type('What do you know about it?', 'The owner took it home');
    await phone.tap('Add to report');
    return { admin, grinder, phone };
  }

  test("goes with that asset's report alone", async () => {
    const { admin, grinder, phone } = await withNoteOnGrinder();
    await select('Brewer, BR-001');

    await phone.tap('Report 2 not found');
    await phone.goOnline();

    const noted = (await admin.allScans()).filter(({ note }) => note !== null);
    expect(noted).toMatchObject([{ assetId: grinder.id, note: 'The owner took it home' }]);
  });

  test('is still there after Keep scanning', async () => {
    const { phone } = await withNoteOnGrinder();

    await phone.tap('Keep scanning');
    await phone.tap('Done');
    await select('Grinder, GR-001');

    expect(screen.getByText('The owner took it home')).toBeVisible();
  });
});
