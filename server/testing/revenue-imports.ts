import type { Account } from '@tracking/domain/schemas/account';
import type { Import } from '@tracking/domain/schemas/import';
import { emptyCompany } from './companies.ts';
import { commitList, importList, previewList } from './imports.ts';
import type { Person } from './person.ts';
import { server } from './server-of-this-file.ts';

/** Stored directly, which is far quicker than the import that would teach it. */
export function addRevenueName({ company }: Person): Promise<{ id: string }> {
  return server.db
    .insertInto('revenueNames')
    .values({ companyId: company.id, name: 'Gull Inn', nameKey: 'gull inn' })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Gives the first open question this answer, and returns the new preview. */
export function answer(admin: Person, upload: Import, value: string): Promise<Import> {
  const [question] = upload.questions;
  if (!question) throw new Error('The preview has no open question.');
  const answers = { ...upload.choices.answers, [question.id]: value };
  return admin.call('PUT', `/import/${upload.id}`, { ...upload.choices, answers });
}

/** Such as `{ 'Alder 2025-10': 1200 }`, in dollars. */
export async function storedFigures({ company }: Person): Promise<Record<string, number>> {
  const figures = await server.db
    .selectFrom('revenueFigures')
    .innerJoin('accounts', 'accounts.id', 'revenueFigures.accountId')
    .select(['name', 'month', 'cents'])
    .where('revenueFigures.companyId', '=', company.id)
    .execute();
  return Object.fromEntries(
    figures.map(({ name, month, cents }) => [`${name} ${month}`, cents / 100]),
  );
}

export async function companyWithThreeAccounts(): Promise<{
  admin: Person;
  ash: Account;
  elm: Account;
  fir: Account;
}> {
  const { admin } = await emptyCompany();
  const ash = await admin.addAccount({ name: 'Ash' });
  const elm = await admin.addAccount({ name: 'Elm' });
  const fir = await admin.addAccount({ name: 'Fir', customerNumber: 'C-3' });
  return { admin, ash, elm, fir };
}

export function october(...rows: string[]): string[] {
  return ['Customer,Oct 2025', ...rows];
}

export function importOctober(admin: Person, ...rows: string[]): Promise<Import> {
  return importList(admin, 'revenue', october(...rows));
}

/** Imports a revenue file whose one question gets this reply. */
export async function importWith(admin: Person, list: string[], reply: string): Promise<Import> {
  return commitList(admin, await answer(admin, await previewList(admin, 'revenue', list), reply));
}
