import type { Account } from '@tracking/domain/schemas/account';
import { emptyCompany } from '../../../server/testing/companies.ts';
import { addField } from '../../../server/testing/definitions.ts';
import { lostReply, unavailable, type Fault } from '../../testing/faults.ts';
import { handsetOf } from '../../testing/handset.ts';
import { onFirstWrite } from '../../testing/on-first-write.ts';
import { accountFormRules } from './account-form.ts';
import { createSaver } from './record-saver.ts';

/** The company has the account Harbor Café. The first save of the form meets the fault. */
async function formFor(what: 'new account' | 'Harbor Café', fault?: Fault) {
  const { admin } = await emptyCompany();
  const harbor = await admin.addAccount({ name: 'Harbor Café' });
  const opened = what === 'Harbor Café' ? harbor : null;
  const path = opened ? `/accounts/${opened.id}` : '/accounts';
  const phone = await handsetOf(admin);
  if (fault) phone.faults.set(path, onFirstWrite(fault));

  return {
    save: createSaver(phone.session.api, accountFormRules([]).endpoint, opened),
    admin,
    editElsewhere: (changes: Partial<Account>) => admin.edit(path, changes),
    names: async () => (await admin.list<Account>('/accounts')).map(({ name }) => name),
  };
}

test('a new record whose reply was lost is not made twice, even under a corrected name', async () => {
  const { save, names } = await formFor('new account', lostReply);
  await expect(save({ name: 'Pier Dinner' })).rejects.toThrow();

  await save({ name: 'Pier Diner' });

  expect(await names()).toEqual(['Harbor Café', 'Pier Diner']);
});

test("a new record whose reply was lost does not undo someone else's edit of it", async () => {
  const { save, admin } = await formFor('new account', lostReply);
  await expect(save({ name: 'Pier Dinner' })).rejects.toThrow();
  const [created] = await admin.list<Account>('/accounts?q=Pier');
  await admin.edit(`/accounts/${created?.id}`, { name: 'Pier Bar' });

  expect(await save({ name: 'Pier Diner' })).toMatchObject({
    outcome: 'stale',
    latest: { name: 'Pier Bar' },
  });
});

test('a record that was there before a failed try is never taken for the new one', async () => {
  const { save, names } = await formFor('new account', unavailable);
  await expect(save({ name: 'Harbor Café' })).rejects.toThrow();

  await save({ name: 'Harbor Café East' });

  expect(await names()).toEqual(['Harbor Café', 'Harbor Café East']);
});

test("an edit whose reply was lost is not mistaken for someone else's", async () => {
  const { save } = await formFor('Harbor Café', lostReply);
  await expect(save({ name: 'Harbor Bar' })).rejects.toThrow();

  expect(await save({ name: 'Harbor Bar' })).toMatchObject({ outcome: 'saved' });
});

test('an edit whose reply was lost can be taken back', async () => {
  const { save, names } = await formFor('Harbor Café', lostReply);
  await expect(save({ name: 'Harbor Bar' })).rejects.toThrow();

  await save({ name: 'Harbor Café' });

  expect(await names()).toEqual(['Harbor Café']);
});

test("someone else's change to a field that the form lacks is kept, and stops nothing", async () => {
  const { save, editElsewhere } = await formFor('Harbor Café');
  await editElsewhere({ customerNumber: 'C-7' });

  expect(await save({ name: 'Harbor Bar' })).toMatchObject({
    outcome: 'saved',
    record: { name: 'Harbor Bar', customerNumber: 'C-7' },
  });
});

test('an extra field that someone else filled in meanwhile is not emptied unseen', async () => {
  const { save, admin, editElsewhere } = await formFor('Harbor Café');
  const { id } = await addField(admin, { recordType: 'account' });
  await editElsewhere({ extra: { [id]: 'Net 30' } });

  const result = await save({ name: 'Harbor Bar', extra: { [id]: '' } });

  expect(result).toMatchObject({ outcome: 'stale', latest: { extra: { [id]: 'Net 30' } } });
});
