import type { TaskWork } from './schemas/task.ts';

export interface RecordedWork extends TaskWork {
  /** The member was on a visit to its location. */
  isOnVisit?: boolean;
}

export interface MachineMove extends Omit<TaskWork, 'action' | 'locationId'> {
  /** Where it was assigned until then. Null for a new machine that was tagged where it stands. */
  fromLocationId: string | null;
  toLocationId: string;
  visitedLocationId: string | null;
}

/** A move from one customer to the next is both a pickup and a delivery. */
export function workOfMove(machineMove: MachineMove): RecordedWork[] {
  const { fromLocationId, toLocationId, visitedLocationId, ...move } = machineMove;

  function workAt(locationId: string, action: TaskWork['action']): RecordedWork {
    return { ...move, action, locationId, isOnVisit: locationId === visitedLocationId };
  }

  if (fromLocationId === toLocationId) return [workAt(toLocationId, 'stayed')];
  if (fromLocationId === null) return [workAt(toLocationId, 'arrived')];
  return [workAt(fromLocationId, 'left'), workAt(toLocationId, 'arrived')];
}
