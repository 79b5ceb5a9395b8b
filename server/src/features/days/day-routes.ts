import {
  dayPageSchema,
  dayScansQuerySchema,
  daysQuerySchema,
  stopSchema,
  stopsQuerySchema,
} from '@tracking/domain/schemas/day';
import { pageOf } from '@tracking/domain/schemas/page';
import { scanSchema } from '@tracking/domain/schemas/scan';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { requirePermission, type Caller } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import type { DayContext } from './day-sql.ts';
import { listDayScans } from './list-day-scans.ts';
import { listDays } from './list-days.ts';
import { listStops } from './list-stops.ts';

/** All of this is worked out from the scans. Nobody's position is known between them. */
export function dayRoutes(api: Api, services: Services): void {
  api.get('/days', {
    config: { access: 'member' },
    schema: {
      summary: 'List the days on which a member scanned, newest first',
      querystring: daysQuerySchema,
      response: { 200: dayPageSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listDays(contextOf(db, caller, query), query)),
  });

  api.get('/days/stops', {
    config: { access: 'member' },
    schema: {
      summary: "List the stops of a member's day",
      querystring: stopsQuerySchema,
      response: { 200: pageOf(stopSchema) },
    },
    handler: ({ caller, query }) => listStops(contextOf(services.db, caller, query), query),
  });

  api.get('/days/scans', {
    config: { access: 'member' },
    schema: {
      summary: "List the scans of a member's day, newest first",
      querystring: dayScansQuerySchema,
      response: { 200: pageOf(scanSchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listDayScans(contextOf(db, caller, query), query)),
  });
}

/** Refuses another person's days to all but administrators. */
function contextOf(
  db: Database,
  { member, company }: Caller,
  { memberId = member.id }: { memberId?: string },
): DayContext {
  if (memberId !== member.id) requirePermission(member, 'administer');
  return { db, company, memberId };
}
