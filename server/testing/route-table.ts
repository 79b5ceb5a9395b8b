import type { RouteCase } from './routes/fixture.ts';
import { assets } from './routes/assets.ts';
import { attachments } from './routes/attachments.ts';
import { attention } from './routes/attention.ts';
import { definitions } from './routes/definitions.ts';
import { history } from './routes/history.ts';
import { importCases } from './routes/imports.ts';
import { deliveryRoutes } from './routes/delivery-routes.ts';
import { exportCases } from './routes/exports.ts';
import { labelCases } from './routes/labels.ts';
import { maps } from './routes/maps.ts';
import { merges } from './routes/merges.ts';
import { people } from './routes/people.ts';
import { places } from './routes/places.ts';
import { receipts } from './routes/receipts.ts';
import { reports } from './routes/reports.ts';
import { revenue } from './routes/revenue.ts';
import { scans } from './routes/scans.ts';
import { service } from './routes/service.ts';
import { settings } from './routes/settings.ts';
import { tasks } from './routes/tasks.ts';
import { tax } from './routes/tax.ts';

/** Every route of the API, who may call it, and a request that an administrator gets through. */
export const ROUTES: Record<string, RouteCase> = {
  'GET /health': { access: 'public' },
  'GET /openapi.json': { access: 'public' },
  ...people,
  ...settings,
  ...places,
  ...deliveryRoutes,
  ...merges,
  ...assets,
  ...definitions,
  ...scans,
  ...service,
  ...tasks,
  ...attachments,
  ...receipts,
  ...importCases,
  ...exportCases,
  ...labelCases,
  ...maps,
  ...reports,
  ...revenue,
  ...attention,
  ...history,
  ...tax,
};
