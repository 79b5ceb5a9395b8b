import { sql } from 'kysely';
import type { Database } from '../src/db/database.ts';
import { getCompany } from '../src/db/read-company.ts';
import { deferredWorkDone } from './deferred-work-done.ts';
import { callApi, type Method, type Reply } from './call-api.ts';
import { ROUTES } from './route-table.ts';
import type { Fixture } from './routes/fixture.ts';

export interface RouteRequest {
  method: Method;
  path: string;
  id?: string;
  query?: Record<string, string | string[]>;
  body?: unknown;
  headers?: Record<string, string>;
}

/** The route table's request for a route, about the fixture's records. */
export function requestFor(route: string, fixture: Fixture): RouteRequest {
  const [method, path] = route.split(' ') as [Method, string];
  const { record, query, body } = ROUTES[route] ?? {};
  return { method, path, id: record?.(fixture).id, query: query?.(fixture), body: body?.(fixture) };
}

export function urlOf(request: RouteRequest): string {
  const path = request.path.replace(':id', encodeURIComponent((request.id ?? '').toWellFormed()));
  const query = new URLSearchParams();
  for (const [key, values] of Object.entries(request.query ?? {})) {
    for (const value of [values].flat()) query.append(key, value);
  }
  return `${path}?${query.toString()}`;
}

export async function sendRequest(request: RouteRequest, token?: string): Promise<Reply> {
  const { isMultipart, file } = ROUTES[`${request.method} ${request.path}`] ?? {};
  const body = file ?? (isMultipart ? formOf(request.body) : request.body);
  return callApi(request.method, urlOf(request), { body, token, extraHeaders: request.headers });
}

/** A body that has no fields stays as it is. */
function formOf(body: unknown): unknown {
  if (body === null || typeof body !== 'object') return body;
  const form = new FormData();
  for (const [field, value] of Object.entries(body)) {
    form.set(
      field,
      value instanceof File || typeof value === 'string' ? value : JSON.stringify(value),
    );
  }
  return form;
}

/** Every row that the database holds for a company, but for its counter, which any write bumps. */
export async function storedRowsOf(db: Database, companyId: string): Promise<unknown> {
  await deferredWorkDone(db, companyId);
  const rowsByTable: Record<string, unknown[]> = { companies: [await getCompany(db, companyId)] };
  for (const { name, columns } of await db.introspection.getTables()) {
    const isCompanyData = columns.some((column) => column.name === 'company_id');
    if (!isCompanyData || name === 'company_counters') continue;

    const rows = sql`select t::text from ${sql.table(name)} as t where company_id = ${companyId} order by 1`;
    rowsByTable[name] = (await rows.execute(db)).rows;
  }
  return rowsByTable;
}
