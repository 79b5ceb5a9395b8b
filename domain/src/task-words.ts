import type { Task, TaskKind, TaskWork } from './schemas/task.ts';
import { countOf } from './text.ts';

export const TASK_NOUNS: Record<TaskKind, string> = {
  deliver: 'Delivery',
  pickUp: 'Pickup',
  swap: 'Swap',
  service: 'Service',
  search: 'Search',
};

/** What was done to a machine. One that stayed was moved to where it already was. */
export const WORK_WORDS: Record<TaskWork['action'], string> = {
  arrived: 'Delivered',
  stayed: 'Delivered',
  left: 'Picked up',
  serviced: 'Serviced',
  seen: 'Found',
};

const TASK_VERBS: Record<TaskKind, string> = {
  deliver: 'Deliver',
  pickUp: 'Pick up',
  swap: 'Swap',
  service: 'Service',
  search: 'Look for',
};

type Request = Pick<Task, 'kind' | 'machines' | 'category' | 'count'>;

/** "Pick up Brewer", "Swap 3 machines" or "Deliver 2 × Grinder". */
export function describeTask(task: Request): string {
  return `${TASK_VERBS[task.kind]} ${describeMachines(task)}`;
}

function describeMachines({ machines, category, count }: Request): string {
  const [first] = machines;
  if (first !== undefined && machines.length === 1) return first.name;
  // A category is the company's own word, and has no plural that we know.
  if (category !== null) return `${count} × ${category}`;
  return countOf(count ?? machines.length, 'machine');
}

/** "1 of 3", or null unless it is partly done. */
export function describeProgress({
  doneCount,
  wantedCount,
}: Pick<Task, 'doneCount' | 'wantedCount'>): string | null {
  return doneCount > 0 && doneCount < wantedCount ? `${doneCount} of ${wantedCount}` : null;
}
