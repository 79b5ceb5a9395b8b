import { EXPORTS } from '@tracking/domain/schemas/export';
import { assets } from './assets.ts';
import { attention } from './attention.ts';
import { deliveryRoutes } from './delivery-routes.ts';
import type { RouteCase } from './fixture.ts';
import { history } from './history.ts';
import { people } from './people.ts';
import { places } from './places.ts';
import { reports } from './reports.ts';
import { scans } from './scans.ts';
import { service } from './service.ts';
import { settings } from './settings.ts';
import { tasks } from './tasks.ts';
import { tax } from './tax.ts';

const lists = {
  ...assets,
  ...attention,
  ...deliveryRoutes,
  ...history,
  ...people,
  ...places,
  ...reports,
  ...scans,
  ...service,
  ...settings,
  ...tasks,
  ...tax,
};

/** An export is asked with the query of its list. */
function caseOf(list: string, access: RouteCase['access']): RouteCase {
  const listCase = lists[`GET ${list}`];
  if (listCase === undefined) throw new Error(`${list} is no list of the route table.`);
  return { access, query: (fixture) => ({ ...listCase.query?.(fixture), format: 'csv' }) };
}

export const exportCases: Record<string, RouteCase> = Object.fromEntries(
  Object.entries(EXPORTS).map(([name, { list, access }]) => [
    `GET /exports/${name}`,
    caseOf(list, access),
  ]),
);
