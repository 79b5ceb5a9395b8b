import { pageOf, pageQuery } from '@tracking/domain/schemas/page';
import { listedTaskSchema, type TaskFilter } from '@tracking/domain/schemas/task';
import { readSnapshot } from '../../db/snapshot.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { listTasks } from '../tasks/list-tasks.ts';

const GROUPS: { path: string; summary: string; filter: TaskFilter }[] = [
  {
    path: '/attention/failed-tasks',
    summary: 'List tasks that could not be done',
    filter: { state: 'failed' },
  },
  {
    path: '/attention/late-tasks',
    summary: 'List open tasks that are past their date',
    filter: { late: true },
  },
];

export function taskGroupRoutes(api: Api, services: Services): void {
  for (const { path, summary, filter } of GROUPS) {
    api.get(path, {
      config: { access: 'administer' },
      schema: { summary, querystring: pageQuery, response: { 200: pageOf(listedTaskSchema) } },
      handler: ({ caller: { company }, query }) =>
        readSnapshot(services.db, (db) =>
          listTasks({ db, company, now: services.clock.now() }, { ...query, ...filter }),
        ),
    });
  }
}
