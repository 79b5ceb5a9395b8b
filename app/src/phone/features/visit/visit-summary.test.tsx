import { fireEvent, screen } from '@testing-library/react-native';
import { visiting } from '../../../../testing/visits.ts';

async function select(name: string) {
  await fireEvent.press(await screen.findByRole('checkbox', { name: `Report ${name}` }));
}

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
    await phone.pause();

    await phone.tap('Finish visit');

    expect(await screen.findByRole('button', { name: 'Start visit' })).toBeVisible();
    expect(phone.state.unsentCount).toBe(0);
  });

  test('a double tap on Done does not go on to finish the visit', async () => {
    const { phone } = await atSummary();

    await phone.tap('Finish visit');

    expect(phone.questions).toEqual([]);
    expect(screen.getByText('2 not found')).toBeVisible();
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
