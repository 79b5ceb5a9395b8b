import {
  bulkDeletionSchema,
  bulkEditResultSchema,
  bulkEditSchema,
  bulkRestorationSchema,
  bulkResultSchema,
  editUndoSchema,
} from '@tracking/domain/schemas/bulk-assets';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { deleteAssets } from './bulk-delete.ts';
import { editAssets } from './bulk-edit.ts';
import { restoreAssets } from './bulk-restore.ts';
import { undoEdits } from './undo-edits.ts';

export function bulkAssetRoutes(api: Api, services: Services): void {
  api.post('/assets/edit', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Give many assets the same values',
      body: bulkEditSchema,
      response: { 200: bulkEditResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => editAssets(write, caller.member, body)),
  });

  api.post('/assets/edit/undo', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Put back what an edit of many assets replaced',
      body: editUndoSchema,
      response: { 200: bulkResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) =>
        undoEdits(write, caller.member, body.changeIds),
      ),
  });

  api.post('/assets/delete', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Delete many assets',
      description: '`proceedsCents` is for each asset.',
      body: bulkDeletionSchema,
      response: { 200: bulkResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => deleteAssets(write, body)),
  });

  api.post('/assets/restore', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Restore many deleted assets',
      body: bulkRestorationSchema,
      response: { 200: bulkResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => restoreAssets(write, body.assetIds)),
  });
}
