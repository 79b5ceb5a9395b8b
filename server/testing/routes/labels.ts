import { page, type RouteCase } from './fixture.ts';

const kind = { stock: 'avery-5160', symbology: 'qr', unprintableNames: 'omit' };

export const labelCases: Record<string, RouteCase> = {
  'POST /labels': {
    access: 'editAssets',
    body: ({ asset }) => ({ ...kind, firstPosition: 2, assetIds: [asset.id] }),
  },
  'POST /labels/runs': {
    access: 'editAssets',
    body: () => ({ ...kind, prefix: 'CC', count: 3 }),
  },
  'GET /labels/runs': { access: 'editAssets', query: () => page },
  'GET /labels/runs/:id/pdf': {
    access: 'editAssets',
    record: ({ labelRunId }) => ({ id: labelRunId }),
    query: () => ({ ...kind, firstPosition: '2', fromCode: 'TAG-000002' }),
  },
};
