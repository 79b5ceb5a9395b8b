import { randomUUID } from 'node:crypto';
import { photo } from '../attachments.ts';
import { page, type RouteCase } from './fixture.ts';

const PHOTO = await photo();

const ofPhoto: RouteCase = { access: 'member', record: ({ assetPhoto }) => assetPhoto };

export const attachments: Record<string, RouteCase> = {
  'PUT /attachments/:id': {
    access: 'member',
    record: () => ({ id: randomUUID() }),
    query: ({ asset }) => ({
      assetId: asset.id,
      name: 'Front.jpg',
      addedAt: '2024-01-15T12:00:00Z',
    }),
    file: PHOTO,
  },
  'GET /attachments': { access: 'member', query: ({ asset }) => ({ ...page, assetId: asset.id }) },
  'GET /attachments/:id/file': ofPhoto,
  'GET /attachments/:id/thumbnail': ofPhoto,
  // The photo is someone else's.
  'DELETE /attachments/:id': { ...ofPhoto, access: 'editAssets' },
};
