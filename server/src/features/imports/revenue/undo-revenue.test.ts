import type { Account } from '@tracking/domain/schemas/account';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import { mergeAccount } from '../../../../testing/merges.ts';
import type { Person } from '../../../../testing/person.ts';
import {
  companyWithThreeAccounts,
  importOctober,
  importWith,
  october,
  storedFigures,
} from '../../../../testing/revenue-imports.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { writeCompany } from '../../../db/write.ts';
import { storeFigures } from '../../revenue/store-figures.ts';

function typeOctober(admin: Person, { id }: Account, cents: number): Promise<void> {
  const figure = { accountId: id, month: '2025-10', cents, isTyped: true };
  return writeCompany(server, admin.member, (write) => storeFigures(write, [figure]));
}

test('an undo brings back the month that was replaced, with its typed figure', async () => {
  const { admin, fir } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,1', 'Elm,2');
  await typeOctober(admin, fir, 300);

  await undoList(admin, await importOctober(admin, 'Ash,5', 'Fir,6'));

  expect(await storedFigures(admin)).toEqual({
    'Ash 2025-10': 1,
    'Elm 2025-10': 2,
    'Fir 2025-10': 3,
  });
});

test('undoing the only import gives an account its typed annual revenue again', async () => {
  const { admin } = await emptyCompany();
  const { id } = await admin.addAccount({ name: 'Ash', annualRevenueCents: 700 });

  await undoList(admin, await importOctober(admin, 'Ash,5'));

  expect(await admin.get(`/accounts/${id}`)).toMatchObject({ annualRevenueCents: 700 });
});

test('an undo leaves a figure that was typed since', async () => {
  const { admin, ash } = await companyWithThreeAccounts();
  const imported = await importOctober(admin, 'Ash,1', 'Elm,2');
  await typeOctober(admin, ash, 900);

  await undoList(admin, imported);

  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 9 });
});

test('an undo leaves a month that was imported again since', async () => {
  const { admin } = await companyWithThreeAccounts();
  const first = await importList(admin, 'revenue', [',Sep 2025,Oct 2025', 'Ash,1,2']);
  await importOctober(admin, 'Ash,5');

  const { months } = await undoPreviewOf(admin, first);
  await undoList(admin, first);

  expect(months).toEqual({ undone: ['2025-09'], kept: ['2025-10'] });
  expect(await storedFigures(admin)).toEqual({ 'Ash 2025-10': 5 });
});

test('an undo after a merge gives the survivor both earlier figures', async () => {
  const { admin, ash, elm } = await companyWithThreeAccounts();
  await importOctober(admin, 'Ash,1', 'Elm,2');
  const second = await importOctober(admin, 'Ash,10', 'Elm,20');
  await mergeAccount(admin, ash, elm);

  await undoList(admin, second);

  expect(await storedFigures(admin)).toEqual({ 'Elm 2025-10': 3 });
});

test('an undo forgets the names that its import had remembered', async () => {
  const { admin } = await companyWithThreeAccounts();

  await undoList(admin, await importWith(admin, october('Ash,1', 'Oak,2'), 'ignore'));

  expect(await admin.list('/revenue-names')).toEqual([]);
});
