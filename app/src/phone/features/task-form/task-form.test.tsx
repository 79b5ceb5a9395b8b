import { fireEvent, screen } from '@testing-library/react-native';
import type { ListedTask } from '@tracking/domain/schemas/task';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { lostReply } from '../../../../testing/faults.ts';
import { phoneOf } from '../../../../testing/phone.tsx';

async function formFrom(record: 'account' | 'location' | 'asset') {
  const company = await companyWithOneAsset({ asset: { category: 'Brewers' } });
  const phone = await phoneOf(company.admin);
  await phone.follow(`/${record}/${company[record].id}`);
  await phone.tap('More actions');
  await phone.tap('New task');
  const listTasks = () => company.admin.list<ListedTask>('/tasks');
  return { ...company, phone, listTasks };
}

test('an editor asks a person to pick up a machine by a date', async () => {
  const { phone, listTasks, asset, scanner } = await formFrom('asset');
  await phone.tap(/^Who:/);
  await phone.tap(/^Sam Scanner/);
  await phone.pickDate('Due', '2090-01-05');

  await phone.saveForm();

  expect(await listTasks()).toMatchObject([
    { kind: 'pickUp', assetIds: [asset.id], assigneeId: scanner.member.id, dueOn: '2090-01-05' },
  ]);
});

test("a delivery of two of a category shows on its location's screen", async () => {
  const { phone } = await formFrom('location');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Delivery' }));
  await phone.tap(/^Or any of a category:/);
  await phone.tap('Brewers');
  await phone.type('How many', '2');

  await phone.saveForm();

  expect(await screen.findByText('Deliver 2 × Brewers')).toBeVisible();
});

test("an account's only site is chosen, and one tap names everything there", async () => {
  const { phone, listTasks, asset, location } = await formFrom('account');

  await phone.tap('Everything here (1)');
  await phone.saveForm();

  expect(await listTasks()).toMatchObject([{ locationId: location.id, assetIds: [asset.id] }]);
});

describe('after a save whose reply was lost', () => {
  async function afterLostReply() {
    const form = await formFrom('asset');
    await form.phone.type('Note (optional)', 'Back door');
    form.phone.faults.set('/tasks', lostReply);
    await form.phone.tap('Save');
    await screen.findByText(/Can't reach the server/);
    form.phone.faults.clear();
    return form;
  }

  test('the note is still there, and saving again makes no second task', async () => {
    const { phone, listTasks } = await afterLostReply();

    await phone.saveForm();

    expect(await listTasks()).toMatchObject([{ note: 'Back door' }]);
  });

  test('a change to the form is not passed off as saved', async () => {
    const { phone } = await afterLostReply();
    await phone.type('Note (optional)', 'Front door');

    await phone.tap('Save');

    expect(await screen.findByText(/An earlier try was saved/)).toBeVisible();
  });
});
