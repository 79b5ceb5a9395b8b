import { lightLimits, type LightLimits } from '@tracking/domain/light';
import {
  assetFilterSchema,
  assetQuerySchema,
  assetWithStatusSchema,
  listFilterSchema,
  statusCountsSchema,
  type AssetWithStatus,
} from '@tracking/domain/schemas/asset';
import { matchingAssetsSchema } from '@tracking/domain/schemas/bulk-assets';
import { pageOf, type Page } from '@tracking/domain/schemas/page';
import { valueCountQuerySchema, valueCountsSchema } from '@tracking/domain/schemas/value-counts';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import type { Caller } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { countByStatus } from './count-assets.ts';
import { countByValue } from './count-by-value.ts';
import { listAssets } from './list-assets.ts';
import { listedAssets, nameAssets } from './listed-assets.ts';

export function assetListRoutes(api: Api, services: Services): void {
  function limitsFor(caller: Caller): LightLimits {
    return lightLimits(caller.company, services.clock.now());
  }

  api.get('/assets', {
    config: { access: 'member' },
    schema: {
      summary: 'List assets with their lights',
      querystring: assetQuerySchema,
      response: { 200: pageOf(assetWithStatusSchema) },
    },
    handler({ caller, query }) {
      const list = (db: Database): Promise<Page<AssetWithStatus>> =>
        listAssets(db, caller.member, limitsFor(caller), query);
      // Only a search takes several queries.
      return query.q ? readSnapshot(services.db, list) : list(services.db);
    },
  });

  api.get('/assets/counts', {
    config: { access: 'member' },
    schema: {
      summary: 'Count assets by light',
      querystring: assetFilterSchema,
      response: { 200: statusCountsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) =>
        countByStatus(db, caller.member, limitsFor(caller), query),
      ),
  });

  api.get('/assets/value-counts', {
    config: { access: 'member' },
    schema: {
      summary: 'Count assets by category, model or route',
      description: 'Every filter applies but those of the field that is counted.',
      querystring: valueCountQuerySchema,
      response: { 200: valueCountsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) =>
        countByValue(db, caller.member, limitsFor(caller), query),
      ),
  });

  api.get('/assets/matching', {
    config: { access: 'moveAssets' },
    schema: {
      summary: 'Name every asset that passes the filters, to change them together',
      querystring: listFilterSchema,
      response: { 200: matchingAssetsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) => ({
        items: await nameAssets(listedAssets(db, caller.member, limitsFor(caller), query)),
      })),
  });
}
