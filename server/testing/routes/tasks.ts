import { randomUUID } from 'node:crypto';
import { failureOf } from '../tasks.ts';
import { page, type Fixture, type RouteCase } from './fixture.ts';

function plan({ scanner }: Fixture): object {
  return { assigneeId: scanner.member.id, dueOn: '2031-05-06', note: 'Ask for Pat' };
}

const record: RouteCase['record'] = ({ task }) => task;

export const tasks: Record<string, RouteCase> = {
  'GET /tasks': {
    access: 'member',
    query: ({ account, location, asset, scanner }) => ({
      ...page,
      state: 'open',
      late: 'false',
      kind: 'pickUp',
      personId: scanner.member.id,
      accountId: account.id,
      locationId: location.id,
      assetId: asset.id,
    }),
  },
  'GET /tasks/assignees': { access: 'manageTasks' },
  'POST /tasks/drivers': {
    access: 'manageTasks',
    body: ({ location, account, asset }) => ({
      locationId: location.id,
      accountId: account.id,
      assetIds: [asset.id],
    }),
  },
  'GET /tasks/:id': { access: 'member', record },
  'POST /tasks': {
    access: 'manageTasks',
    body: (fixture) => ({
      id: randomUUID(),
      kind: 'deliver',
      locationId: fixture.location.id,
      assetIds: [],
      category: 'Urn',
      count: 2,
      ...plan(fixture),
    }),
  },
  'POST /tasks/by-site': {
    access: 'manageTasks',
    body: (fixture) => ({ kind: 'service', assetIds: [fixture.asset.id], ...plan(fixture) }),
  },
  'GET /attention/failed-tasks': { access: 'administer', query: () => page },
  'GET /attention/late-tasks': { access: 'administer', query: () => page },
  'POST /accounts/:id/pickup': {
    access: 'manageTasks',
    record: ({ account }) => account,
    body: plan,
  },
  'PUT /tasks/:id': {
    access: 'manageTasks',
    record,
    body: (fixture) => ({ version: fixture.task.version, ...plan(fixture) }),
  },
  'POST /tasks/:id/close': { access: 'manageTasks', record, usesUpFixture: true },
  'POST /tasks/:id/cancel': { access: 'manageTasks', record, usesUpFixture: true },
  'POST /tasks/:id/reopen': { access: 'manageTasks', record, body: plan },
  'POST /task-failures': { access: 'member', body: ({ task }) => [failureOf(task)] },
};
