import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { ListedTask, TaskInput, TaskKind, TaskPlan } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { countOf } from '@tracking/domain/text';
import { failureOf } from '../../../common/api-failure.ts';
import type { Api } from '../../store/api.ts';
import type { MachineChoice } from './machine-fields.tsx';

/** The record from which the dialog was opened. With none, it asks for everything. */
export interface TaskOrigin {
  account?: { id: string; name: string };
  location?: { id: string; name: string };
  assets?: NamedAsset[];
}

export interface TaskValues {
  /** The same for every try, so that a lost reply makes no second task. */
  id: string;
  kind: TaskKind;
  locationId: string | null;
  machines: MachineChoice;
  plan: TaskPlan;
}

/** Gives the confirmation message. */
export async function sendTask(api: Api, origin: TaskOrigin, values: TaskValues): Promise<string> {
  const { id, kind, locationId, machines, plan } = values;
  const assetIds = origin.assets?.map((asset) => asset.id) ?? machines.assetIds;

  if (origin.account) {
    const { items } = await api.post('/accounts/:id/pickup', { id: origin.account.id, data: plan });
    return confirmationOf(items, 'Nothing is left to pick up');
  }
  if (origin.assets && kind !== 'deliver') {
    const { items } = await api.post('/tasks/by-site', { data: { kind, assetIds, ...plan } });
    return confirmationOf(items, 'This has been asked for already');
  }

  const anyMachines = { category: machines.category, count: Number(machines.count) };
  const wanted = assetIds.length > 0 ? { assetIds } : anyMachines;
  const task = await createOnce(api, {
    id,
    kind,
    locationId: locationId ?? '',
    ...wanted,
    ...plan,
  });
  return confirmationOfOne(task);
}

async function createOnce(api: Api, data: TaskInput): Promise<ListedTask> {
  try {
    return await api.post('/tasks', { data });
  } catch (error) {
    const wasCreatedEarlier = failureOf(error).fields?.id !== undefined;
    if (!wasCreatedEarlier) throw error;
    // The form may have changed since that try.
    const { id, assigneeId, dueOn, note } = data;
    const { version } = await api.get('/tasks/:id', { id });
    return api.put('/tasks/:id', { id, data: { version, assigneeId, dueOn, note } });
  }
}

function confirmationOf(tasks: ListedTask[], whenNone: string): string {
  const [first] = tasks;
  if (first === undefined) return whenNone;
  return tasks.length === 1 ? confirmationOfOne(first) : `Added ${countOf(tasks.length, 'task')}`;
}

function confirmationOfOne(task: ListedTask): string {
  return `Added task: ${describeTask(task)}`;
}
