import type { TaskWork } from './schemas/task.ts';

export interface MachineMove extends Omit<TaskWork, 'action' | 'locationId'> {
  /** Where it was assigned until then. Null for a new machine that was tagged where it stands. */
  fromLocationId: string | null;
  toLocationId: string;
}

/** A move from one customer to the next is both a pickup and a delivery. */
export function workOfMove({ fromLocationId, toLocationId, ...move }: MachineMove): TaskWork[] {
  if (fromLocationId === toLocationId) {
    return [{ ...move, action: 'stayed', locationId: toLocationId }];
  }
  const arrival: TaskWork = { ...move, action: 'arrived', locationId: toLocationId };
  if (fromLocationId === null) return [arrival];
  return [{ ...move, action: 'left', locationId: fromLocationId }, arrival];
}
