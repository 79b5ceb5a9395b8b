import { metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Task } from '@tracking/domain/schemas/task';
import type { DueLocation } from '../cache/read-due-list.ts';
import type { Site } from '../cache/read-sites.ts';

export interface TaskAtStop {
  key: string;
  kind: 'task';
  task: Task;
  stop: DueLocation;
}

export interface DueStop {
  key: string;
  kind: 'stop';
  stop: DueLocation;
}

export interface DueAsset {
  key: string;
  kind: 'asset';
  asset: AssetWithStatus;
  site: Site | undefined;
}

export type HomeRow =
  TaskAtStop | DueStop | DueAsset | { key: string; kind: 'heading'; words: string };

/** One list of places to go. A due stop that has a task is there as that task, and not twice. */
export function arrangeByLocation(
  tasks: TaskAtStop[],
  stops: DueStop[],
  near: Point | null,
): HomeRow[] {
  const open = tasks.filter(isOpen);
  const idsWithTask = new Set(open.map(({ stop }) => stop.id));
  const otherStops = stops.filter(({ stop }) => !idsWithTask.has(stop.id));
  return [...nearestFirst([...open, ...otherStops], near), ...endedToday(tasks)];
}

/** The member's tasks, above the due list. */
export function arrangeByAsset(
  tasks: TaskAtStop[],
  assets: DueAsset[],
  near: Point | null,
): HomeRow[] {
  if (tasks.length === 0) return assets;
  return [
    ...nearestFirst(tasks.filter(isOpen), near),
    ...endedToday(tasks),
    ...underHeading('Due or red', assets),
  ];
}

function isOpen({ task }: TaskAtStop): boolean {
  return task.state === 'open';
}

function endedToday(tasks: TaskAtStop[]): HomeRow[] {
  const ended = tasks.filter((row) => !isOpen(row));
  return underHeading('Earlier today', ended);
}

function underHeading(words: string, rows: HomeRow[]): HomeRow[] {
  return rows.length === 0 ? [] : [{ key: words, kind: 'heading', words }, ...rows];
}

/** With no position, the order stays as it is given: tasks by their date, then stops by name. */
function nearestFirst(rows: (TaskAtStop | DueStop)[], near: Point | null): HomeRow[] {
  if (near === null) return rows;
  const measured = rows.map((row) => {
    const pin = pointOf(row.stop);
    // A task is not buried for want of a pin, as at a new customer. A mere stop with none goes last.
    const withoutPin = row.kind === 'task' ? 0 : Number.MAX_VALUE;
    return { row, meters: pin ? metersBetween(near, pin) : withoutPin };
  });
  return measured.sort((one, other) => one.meters - other.meters).map(({ row }) => row);
}
