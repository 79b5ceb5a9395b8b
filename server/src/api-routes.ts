import { sql } from 'kysely';
import { z } from 'zod';
import { errors } from './errors.ts';
import { accountRoutes } from './features/accounts/account-routes.ts';
import { assetRoutes } from './features/assets/asset-routes.ts';
import { bulkAssetRoutes } from './features/assets/bulk-routes.ts';
import { assetListRoutes } from './features/assets/list-routes.ts';
import { attachmentRoutes } from './features/attachments/attachment-routes.ts';
import { taskGroupRoutes } from './features/attention/task-group-routes.ts';
import { authRoutes } from './features/auth/auth-routes.ts';
import { passwordRoutes } from './features/auth/password-routes.ts';
import { findCaller } from './features/auth/sessions.ts';
import { backupRoutes } from './features/backups/backup-routes.ts';
import { categoryRoutes } from './features/categories/category-routes.ts';
import { faultMailRoutes } from './features/faults/fault-mail-routes.ts';
import { fieldRoutes } from './features/fields/field-routes.ts';
import { reportRoutes } from './features/reports/report-routes.ts';
import { attentionRoutes } from './features/attention/attention-routes.ts';
import { dayRoutes } from './features/days/day-routes.ts';
import { deliveryRouteRoutes } from './features/delivery-routes/delivery-route-routes.ts';
import { digestRoutes } from './features/digest/digest-routes.ts';
import { historyRoutes } from './features/history/history-routes.ts';
import type { ImportJobs } from './features/imports/import-jobs.ts';
import { importRoutes } from './features/imports/import-routes.ts';
import { undoRoutes } from './features/imports/undoing/undo-routes.ts';
import { exportRoutes } from './features/exports/export-routes.ts';
import { labelRoutes } from './features/labels/label-routes.ts';
import { locationRoutes } from './features/locations/location-routes.ts';
import { mapRoutes } from './features/maps/map-routes.ts';
import { memberRoutes } from './features/members/member-routes.ts';
import { mergeRoutes } from './features/merges/merge-routes.ts';
import { receiptRoutes } from './features/receipts/receipt-routes.ts';
import { restoreRoutes } from './features/restores/restore-routes.ts';
import { revenueRoutes } from './features/revenue/revenue-routes.ts';
import { scanRoutes } from './features/scans/scan-routes.ts';
import { serviceRoutes } from './features/service/service-routes.ts';
import { settingsRoutes } from './features/settings/settings-routes.ts';
import { statementRoutes } from './features/statements/statement-routes.ts';
import { syncRoutes } from './features/sync/sync-routes.ts';
import { taskRoutes } from './features/tasks/task-routes.ts';
import { taxExportRoutes } from './features/tax/exports/tax-export-routes.ts';
import { taxActionRoutes } from './features/tax/tax-action-routes.ts';
import { taxBalanceRoutes } from './features/tax/tax-balance-routes.ts';
import { taxRoutes } from './features/tax/tax-routes.ts';
import { guardRoutes } from './http/access.ts';
import { allowEmptyJson, validateWithSchemas, type Api } from './http/api.ts';
import { checkProtocol } from './http/check-protocol.ts';
import { limitCalls, limitInviteMail } from './http/limit-rates.ts';
import type { Limits } from './http/limits.ts';
import { serveOpenApi } from './http/openapi.ts';
import type { FileServices } from './services.ts';

interface Parts {
  services: FileServices;
  importJobs: ImportJobs;
  limits: Limits;
}

export async function apiRoutes(api: Api, { services, importJobs, limits }: Parts): Promise<void> {
  allowEmptyJson(api);
  validateWithSchemas(api);
  checkProtocol(api);
  limitCalls(api, limits);
  if (services.mailQueue !== null) limitInviteMail(api, limits);
  guardRoutes(api, (token) => findCaller(services, token));
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  api.setNotFoundHandler(() => {
    throw errors.notFound('address in the API');
  });

  await serveOpenApi(api);

  api.get('/health', {
    config: { access: 'public' },
    handlerTimeout: 5000,
    schema: {
      summary: 'Check that the database answers',
      response: { 200: z.object({ status: z.string() }) },
    },
    handler: async () => {
      await sql`select 1`.execute(services.db);
      return { status: 'ok' };
    },
  });

  authRoutes(api, services);
  passwordRoutes(api, services);
  memberRoutes(api, services);
  digestRoutes(api, services);
  faultMailRoutes(api, services);
  settingsRoutes(api, services);
  backupRoutes(api, services);
  accountRoutes(api, services);
  revenueRoutes(api, services);
  locationRoutes(api, services);
  deliveryRouteRoutes(api, services);
  dayRoutes(api, services);
  mergeRoutes(api, services);
  assetListRoutes(api, services);
  assetRoutes(api, services);
  bulkAssetRoutes(api, services);
  categoryRoutes(api, services);
  fieldRoutes(api, services);
  scanRoutes(api, services);
  serviceRoutes(api, services);
  taskRoutes(api, services);
  attachmentRoutes(api, services);
  receiptRoutes(api, services);
  statementRoutes(api, services);
  syncRoutes(api, services);
  reportRoutes(api, services);
  attentionRoutes(api, services);
  taskGroupRoutes(api, services);
  historyRoutes(api, services);
  importRoutes(api, services, importJobs);
  undoRoutes(api, services, importJobs);
  exportRoutes(api, services);
  taxExportRoutes(api, services);
  labelRoutes(api, services);
  mapRoutes(api, services);
  restoreRoutes(api, services);
  taxRoutes(api, services);
  taxActionRoutes(api, services);
  taxBalanceRoutes(api, services);
}
