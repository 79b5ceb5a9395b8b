import { dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { addCustomer } from '../../../testing/customers.ts';
import { addField } from '../../../testing/definitions.ts';
import { importList, previewList, undoList } from '../../../testing/imports.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo } from '../../../testing/values.ts';

const YEAR_2026 = { agreementStartsOn: '2026-01-01', agreementEndsOn: '2026-12-31' };
const UPDATE = { updateExisting: true };

function inDays(days: number): string {
  return dateIn('UTC', daysAgo(-days));
}

test('an edit cannot put the end before the stored start', async () => {
  const { admin } = await emptyCompany();
  const { id, version } = await admin.addAccount(YEAR_2026);

  const reply = await admin.attempt('PUT', `/accounts/${id}`, {
    version,
    agreementEndsOn: '2025-12-31',
  });

  expect(JSON.stringify(reply.body)).toContain(
    '"agreementEndsOn":"The agreement cannot end before',
  );
});

test.each(['/accounts', '/kpis/accounts', '/sync'])(
  '%s keeps the monthly minimum from a member who may not see revenue',
  async (path) => {
    const { admin, scanner } = await emptyCompany();
    await admin.addAccount({ agreementNumber: 'A-77', monthlyMinimumCents: 400_00 });

    const reply = JSON.stringify(await scanner.get(path));

    expect(reply).toContain('A-77');
    expect(reply).not.toContain('monthlyMinimumCents');
  },
);

test('Attention lists agreements that have ended or soon will, where machines remain', async () => {
  const { admin } = await emptyCompany();
  await addCustomer(admin, { name: 'Soon', agreementEndsOn: inDays(28), costs: [500_00, null] });
  await addCustomer(admin, { name: 'Ended', agreementEndsOn: inDays(-90), costs: [100_00] });
  await addCustomer(admin, { name: 'Later', agreementEndsOn: inDays(33), costs: [100_00] });
  await addCustomer(admin, { name: 'Collected', agreementEndsOn: inDays(5), costs: [] });

  expect(await admin.listAllPages('/attention/ending-agreements?limit=1')).toMatchObject([
    { name: 'Ended' },
    { name: 'Soon', assetCount: 2, valueCents: 500_00, unknownCostCount: 1 },
  ]);
  expect(await admin.get('/attention')).toMatchObject({ endingAgreements: { count: 2 } });
});

test.each(['Pier,2027-01-01,2026-01-01', 'Harbor,,2025-12-31'])(
  'the row %s of a list of accounts is rejected for ending before it starts',
  async (line) => {
    const { admin } = await emptyCompany();
    await admin.addAccount({ name: 'Harbor', ...YEAR_2026 });
    const list = ['Account,Contract Start,Contract End', line];

    const preview = await previewList(admin, 'accounts', list, UPDATE);

    expect(preview.errors).toMatchObject([{ field: 'agreementEndsOn' }]);
  },
);

test('an undo leaves an end date that would now come before the start', async () => {
  const { admin } = await emptyCompany();
  const { id } = await admin.addAccount({ name: 'Harbor', ...YEAR_2026 });
  const list = ['Account,Contract End', 'Harbor,2027-12-31'];
  const done = await importList(admin, 'accounts', list, UPDATE);
  await admin.edit(`/accounts/${id}`, { agreementStartsOn: '2027-01-01' });

  const undone = await undoList(admin, done);

  expect(undone.state).toBe('undone');
  expect(await admin.get(`/accounts/${id}`)).toMatchObject({ agreementEndsOn: '2027-12-31' });
});

/** As a company could have made it before accounts had an agreement. */
async function companyWithOwnAgreementField() {
  const company = await companyWithOneAsset();
  const { id } = await addField(company.admin, { recordType: 'account', type: 'text' });
  await server.db
    .updateTable('extraFields')
    .set({ name: 'Agreement number', nameKey: 'agreement number' })
    .where('id', '=', id)
    .execute();
  return { ...company, fieldId: id };
}

test('an extra field that was named like the agreement number can still be edited', async () => {
  const { admin, fieldId } = await companyWithOwnAgreementField();

  const field = await admin.edit(`/fields/${fieldId}`, { forEveryone: true });

  expect(field).toMatchObject({ name: 'Agreement number', forEveryone: true });
});

test('an export with both such columns is imported into the right fields', async () => {
  const { admin, account, fieldId } = await companyWithOwnAgreementField();
  const values = { agreementNumber: 'A-77', extra: { [fieldId]: 'OLD-1' } };
  await admin.edit(`/accounts/${account.id}`, values);
  const exported = await admin.get<string>('/exports/accounts');
  const edited = exported.replace('A-77', 'A-78').replace('OLD-1', 'OLD-2');

  await importList(admin, 'accounts', [edited], UPDATE);

  expect(await admin.get(`/accounts/${account.id}`)).toMatchObject({
    agreementNumber: 'A-78',
    extra: { [fieldId]: 'OLD-2' },
  });
});
