import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { taxAssetListing } from '../tax/exports/assets.ts';
import { sendSnapshot } from './send-snapshot.ts';
import { exportContextOf } from './table.ts';
import { writeCsv } from './write-csv.ts';

test('an edit made while a file is written is not in it', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  const file = { fileName: 'assets.csv', format: 'csv' } as const;
  const downloads = Fastify().get('/', (_, reply) =>
    sendSnapshot(reply, exportContextOf(server, admin), file, async (snapshot) => {
      const listing = await taxAssetListing(snapshot, { year: 2024, sort: 'code' });
      await admin.edit(`/assets/${asset.id}`, { costCents: 99_900 });
      return writeCsv(listing);
    }),
  );

  const { body } = await downloads.inject('/');

  expect(body).toContain(',1200.00,');
});
