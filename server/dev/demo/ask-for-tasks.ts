import type { Identity } from '@tracking/domain/schemas/auth';
import type { Task, TaskInput, TaskKind } from '@tracking/domain/schemas/task';
import type { Category } from './data/catalogue.ts';
import type { StaffRole } from './data/company.ts';
import { INCIDENTS, type Incident } from './data/incidents.ts';
import type { SiteKey } from './data/routes.ts';
import { assetAt, siteOf, type Demo } from './demo.ts';
import { sendBatch } from './scans.ts';
import { isCustomer } from './service-machines.ts';

interface Request {
  kind: TaskKind;
  at: SiteKey;
  /** A delivery asks for a number of this category, and any other task names the site's machine. */
  category: Category;
  count?: number;
  person?: StaffRole;
  dueInDays?: number;
  note?: string;
  /** Why the driver could not do it. */
  failure?: string;
}

/** By how many workdays ago each was asked for. None of them gets done. */
const UNFINISHED: [number, Request][] = [
  [
    5,
    {
      kind: 'pickUp',
      at: 'lantern/King Street',
      category: 'Brewer',
      dueInDays: 2,
      note: 'They have gone back to tea only.',
    },
  ],
  [
    3,
    {
      kind: 'pickUp',
      at: 'foundry/Occidental',
      category: 'Grinder',
      dueInDays: 1,
      failure: 'Closed for a private event, and nobody had the key to the back.',
    },
  ],
  [
    1,
    {
      kind: 'deliver',
      at: 'meridian/Lobby bar',
      category: 'Grinder',
      count: 2,
      person: 'driver',
      dueInDays: 4,
      note: 'Use the loading dock on Pike, before 11.',
    },
  ],
  [1, { kind: 'swap', at: 'gull/Pike Street', category: 'Brewer', note: 'The warmer is cracked.' }],
  [
    1,
    {
      kind: 'service',
      at: 'stitch/East Pine',
      category: 'Grinder',
      person: 'technician',
      dueInDays: 6,
      note: 'New burrs.',
    },
  ],
];

/** The office's morning: it asks for the day's moves and swaps, which then close their tasks. */
export async function askForTasks(demo: Demo, workdaysAgo: number): Promise<void> {
  for (const [day, incident] of INCIDENTS) {
    const request = day === workdaysAgo ? requestBehind(demo, incident) : null;
    if (request) await ask(demo, request);
  }
  for (const [day, request] of UNFINISHED) {
    if (day === workdaysAgo) await ask(demo, request);
  }
}

function requestBehind(demo: Demo, incident: Incident): Request | null {
  if (incident.kind !== 'swap' && incident.kind !== 'fieldMove') return null;
  const [at, category] = incident.asset;
  if (incident.kind === 'swap') return { kind: 'swap', at, category, person: 'technician' };

  const plan = { category, person: 'driver', dueInDays: 1 } as const;
  const isDelivery = isCustomer(siteOf(demo, incident.to));
  return isDelivery
    ? { kind: 'deliver', at: incident.to, ...plan }
    : { kind: 'pickUp', at, ...plan };
}

async function ask(demo: Demo, request: Request): Promise<void> {
  const { clock, staff } = demo;
  const { kind, at, category, count, person, dueInDays, note, failure } = request;
  const assignee = person && (await staff[person].call<Identity>('GET', '/me'));
  const machines =
    kind === 'deliver' ? { category, count } : { assetIds: [assetAt(demo, at, category).id] };

  const task = await staff.editor.call<Task>('POST', '/tasks', {
    kind,
    locationId: siteOf(demo, at).locationId,
    ...machines,
    assigneeId: assignee?.member.id,
    dueOn: dueInDays === undefined ? null : clock.dateDaysAgo(-dueInDays),
    note,
  } satisfies TaskInput);

  if (failure === undefined) return;
  const report = { taskId: task.id, failedAt: clock.now(), reason: failure };
  await sendBatch(staff.driver, '/task-failures', [{ clientId: crypto.randomUUID(), ...report }]);
}
