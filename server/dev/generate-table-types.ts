import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { openDatabase } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { runCommand } from '../src/startup/setup-error.ts';
import { createScratchDatabase } from './databases.ts';

await runCommand(async () => {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.url);
  try {
    await migrate(db);
    await generate({
      db: db.withoutPlugins(),
      dialect: new PostgresDialect(),
      camelCase: true,
      // What the type parsers in database.ts give.
      typeMapping: { date: 'string', timestamptz: 'string', int8: 'number', numeric: 'number' },
      customImports: {
        CategoryIcon: '@tracking/domain/schemas/category',
        DistanceUnit: '@tracking/domain/distance',
        ExtraValues: '@tracking/domain/schemas/extra-field',
        FormerCode: '@tracking/domain/schemas/asset',
        ListedReceipt: '@tracking/domain/schemas/receipt',
        Signature: '@tracking/domain/schemas/receipt',
      },
      overrides: {
        columns: {
          'accounts.extra': 'Generated<ExtraValues>',
          'accounts.extra_search': 'Generated<Record<string, string>>',
          'assets.extra': 'Generated<ExtraValues>',
          'assets.extra_search': 'Generated<Record<string, string>>',
          // It is written as JSON text, since pg would send an array as one of PostgreSQL's own.
          'assets.former_codes': 'ColumnType<FormerCode[], string | undefined, string>',
          'categories.icon': 'Generated<CategoryIcon>',
          'companies.distance_unit': 'Generated<DistanceUnit>',
          'receipts.counts': "ColumnType<ListedReceipt['counts'], string, never>",
          'receipts.signature': 'ColumnType<Signature, string, never>',
        },
      },
      outFile: path.join(import.meta.dirname, '../src/db/tables.ts'),
    });
  } finally {
    await db.destroy();
    await scratch.drop();
  }
});
