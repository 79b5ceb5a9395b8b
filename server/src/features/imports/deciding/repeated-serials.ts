import { sql } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { ImportContext } from './context.ts';
import { firstRowWith, type DecidedRow, type Decision } from './decision.ts';

const serialKeySql = sql<string>`upper(translate(serial, ' -', ''))`;

/** Two makers may use one serial, so a repeated one is pointed out and still stored. */
export async function withSerialWarnings<Plan>(
  context: ImportContext,
  decisions: Decision<Plan>[],
): Promise<Decision<Plan>[]> {
  const keys = decisions.map(({ row }) => newSerialKeyOf(row));
  const givenKeys = keys.filter((key) => key !== undefined);
  if (!context.isPreview || givenKeys.length === 0) return decisions;

  const assets = await context.db
    .selectFrom('assets')
    .select(['name', 'code', serialKeySql.as('key')])
    .where('companyId', '=', context.companyId)
    .where('deletedAt', 'is', null)
    .where(serialKeySql, '=', anyOf(givenKeys))
    .execute();
  const assetsByKey = Map.groupBy(assets, ({ key }) => key);

  return decisions.map((decision, index) => {
    const { row } = decision;
    const key = keys[index];
    if (key === undefined) return decision;

    const firstRow = firstRowWith(context, row, 'serial', key);
    const other = assetsByKey.get(key)?.find(({ code }) => code !== row.mergedValues?.code);
    if (!other && firstRow === row.row) return decision;
    const owner = other ? `${other.name} ${other.code}` : `Row ${firstRow}`;
    const serial = `${owner} has the serial ${row.values.serial} too.`;
    return { ...decision, row: { ...row, warnings: { ...row.warnings, serial } } };
  });
}

function newSerialKeyOf({ outcome, values, oldValues }: DecidedRow): string | undefined {
  const setsSerial =
    outcome === 'new' || (outcome === 'updated' && oldValues?.serial !== undefined);
  return setsSerial ? values.serial?.replace(/[ -]/g, '').toUpperCase() : undefined;
}
