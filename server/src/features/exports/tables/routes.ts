import type { RouteFigures } from '@tracking/domain/schemas/delivery-route';
import { readRouteReport } from '../../delivery-routes/route-report.ts';
import { number, text, type Column } from '../columns.ts';
import { rowsOf } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';

export async function routeTable({
  db,
  company,
  limits,
}: ExportContext): Promise<Table<RouteFigures>> {
  const { items, people } = await readRouteReport(db, company.id, limits);
  const columns: Column<RouteFigures>[] = [
    text('Route', (route) => route.name),
    text('Driver', (route) => people.find(({ id }) => id === route.driverId)?.name),
    number('Stops', (route) => route.stopCount),
    number('Due', (route) => route.dueCount),
    number('Visited', (route) => route.visitedCount),
    number('Machines', (route) => route.assetCount),
    number('Scanned in time', (route) => route.inTimeCount),
  ];
  return { columns, rows: rowsOf(items) };
}
