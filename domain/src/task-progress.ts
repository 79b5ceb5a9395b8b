import type { Task, TaskFailure, TaskWork } from './schemas/task.ts';
import type { RecordedWork } from './task-work.ts';
import { addMinutes, type Instant } from './time.ts';

/** How long after a move a member who is still on site can take it back. */
export const MINUTES_TO_TAKE_BACK = 120;

interface Tally {
  task: Task;
  counted: TaskWork[];
}

/** A site can have thousands of tasks, so work is not tried on each. The lists go oldest first. */
interface TallyIndex {
  byNamedAsset: Map<string, Tally[]>;
  takingAnyByLocation: Map<string, Tally[]>;
}

/**
 * Gives each piece of work to the oldest task that it fits, and returns the tasks, in the order
 * given, as that leaves them. It starts afresh and goes by the time of the work, so the order in
 * which work arrived makes no difference.
 */
export function countWork(tasks: Task[], work: RecordedWork[]): Task[] {
  return tallyWork(tasks, inOrderOfTime(work)).map(({ task, counted }) => {
    const progress = progressOf(task, counted);
    return { ...task, ...progress, ...outcomeOf({ ...task, ...progress }) };
  });
}

function tallyWork(tasks: Task[], work: RecordedWork[]): Tally[] {
  const tallies = tasks.map((task): Tally => ({ task, counted: [] }));
  const index = indexTallies(tallies);

  for (const piece of work) {
    const candidates = candidatesFor(piece, index);
    const tally = candidates.find(({ task, counted }) => fits(piece, task, counted));
    if (tally) {
      tally.counted.push(piece);
      continue;
    }
    const takenBack = findTakenBack(piece, candidates);
    if (takenBack) {
      // Other work may count in its place, so the count starts again without the two.
      const rest = work.filter((other) => other !== piece && other !== takenBack);
      return tallyWork(tasks, rest);
    }
    exchangeForNamedWork(piece, index);
  }
  return tallies;
}

function indexTallies(tallies: Tally[]): TallyIndex {
  const index: TallyIndex = { byNamedAsset: new Map(), takingAnyByLocation: new Map() };
  for (const tally of oldestFirst(tallies)) {
    const { task } = tally;
    for (const assetId of task.assetIds) addTo(index.byNamedAsset, assetId, tally);
    if (takesAnyMachine(task)) addTo(index.takingAnyByLocation, task.locationId, tally);
  }
  return index;
}

function addTo(lists: Map<string, Tally[]>, key: string, tally: Tally): void {
  const list = lists.get(key) ?? [];
  list.push(tally);
  lists.set(key, list);
}

/** The only tasks that this work might fit, the oldest first. */
function candidatesFor({ assetId, locationId }: TaskWork, index: TallyIndex): Tally[] {
  const naming = index.byNamedAsset.get(assetId);
  const takingAny = index.takingAnyByLocation.get(locationId) ?? [];
  return naming ? oldestFirst([...naming, ...takingAny]) : takingAny;
}

function oldestFirst(tallies: Tally[]): Tally[] {
  return [...tallies].sort((a, b) => compareTasks(a.task, b.task));
}

/** The pickup of a machine that is now put back on the visit, or the other way round. */
function findTakenBack(spare: RecordedWork, tallies: Tally[]): TaskWork | undefined {
  if (!spare.isOnVisit) return undefined;
  const since = addMinutes(spare.at, -MINUTES_TO_TAKE_BACK);

  return tallies
    .flatMap(({ counted }) => counted)
    .find(({ assetId, locationId, action, at }) => {
      if (assetId !== spare.assetId || locationId !== spare.locationId || at < since) return false;
      if (action === 'left') return spare.action === 'arrived';
      return (action === 'arrived' || action === 'stayed') && spare.action === 'left';
    });
}

/**
 * A task that takes any machine may have taken one that a newer task names, and that task could then
 * never be done. So it passes that work on, once spare work does as well in its place.
 */
function exchangeForNamedWork(spare: TaskWork, index: TallyIndex): void {
  for (const giver of index.takingAnyByLocation.get(spare.locationId) ?? []) {
    for (const taken of giver.counted.filter(({ action }) => action === spare.action)) {
      const naming = index.byNamedAsset.get(taken.assetId) ?? [];
      const receiver = naming.find(
        ({ task, counted }) => task.locationId === spare.locationId && fits(taken, task, counted),
      );
      if (receiver === undefined) continue;
      const kept = giver.counted.filter((piece) => piece !== taken);
      if (!fits(spare, giver.task, kept)) continue;

      giver.counted = [...kept, spare];
      receiver.counted = inOrderOfTime([...receiver.counted, taken]);
      return;
    }
  }
}

/** A swap names only the machines that go out. */
export function takesAnyMachine({ count, kind }: Task): boolean {
  return count !== null || kind === 'swap';
}

export function workKey({ id, action }: Pick<TaskWork, 'id' | 'action'>): string {
  return `${id} ${action}`;
}

/** Of work that is given twice, the last copy is kept. */
function inOrderOfTime(work: RecordedWork[]): RecordedWork[] {
  const byKey = new Map(work.map((piece) => [workKey(piece), piece]));
  return [...byKey.values()].sort((a, b) => compare(a.at + workKey(a), b.at + workKey(b)));
}

function compareTasks(a: Task, b: Task): number {
  return compare(a.createdAt + a.id, b.createdAt + b.id);
}

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function fits(piece: TaskWork, task: Task, counted: TaskWork[]): boolean {
  const isNamed = task.assetIds.includes(piece.assetId);
  // A named machine may be taken to the workshop, and repaired there. A lost one may be anywhere.
  const countsAnywhere = isNamed && (piece.action === 'serviced' || piece.action === 'seen');
  if (piece.locationId !== task.locationId && !countsAnywhere) return false;
  if (!takesWorkAt(task, piece.at)) return false;
  if (counted.some(({ assetId }) => assetId === piece.assetId)) return false;

  switch (task.kind) {
    case 'deliver':
      if (piece.action === 'stayed') return isNamed;
      return piece.action === 'arrived' && isAskedFor(piece, task, counted);
    case 'pickUp':
      return piece.action === 'left' && isAskedFor(piece, task, counted);
    case 'swap':
      if (piece.action === 'arrived') return !isNamed && isReplacement(piece, task, counted);
      return piece.action === 'left' && isAskedFor(piece, task, counted);
    case 'service':
      return piece.action === 'serviced' && isAskedFor(piece, task, counted);
    case 'search':
      return piece.action === 'seen' && isNamed;
  }
}

/** One that was marked done keeps the work done until then. One that was cancelled keeps none. */
function takesWorkAt({ createdAt, closedByHand, closedAt, state }: Task, at: Instant): boolean {
  if (at < createdAt) return false;
  if (!closedByHand) return true;
  return state === 'done' && closedAt !== null && at <= closedAt;
}

function isAskedFor(piece: TaskWork, task: Task, counted: TaskWork[]): boolean {
  if (task.count === null) return task.assetIds.includes(piece.assetId);
  const hasRoom = countOfAction(counted, piece.action) < task.count;
  return hasRoom && (task.category === null || task.category === piece.category);
}

/** A grinder that is delivered does not replace a brewer, unless the two were recorded as a swap. */
function isReplacement(piece: TaskWork, task: Task, counted: TaskWork[]): boolean {
  if (countOfAction(counted, 'arrived') >= wantedCountOf(task, counted)) return false;
  if (piece.isReplacement || piece.category === null) return true;

  const replaced = task.count === null ? task.machines : [task];
  return replaced.some(({ category }) => category === null || category === piece.category);
}

function progressOf(
  task: Task,
  work: TaskWork[],
): Pick<Task, 'work' | 'doneCount' | 'wantedCount'> {
  const doneCount =
    task.kind === 'swap'
      ? Math.min(countOfAction(work, 'left'), countOfAction(work, 'arrived'))
      : work.length;
  return { work, doneCount, wantedCount: wantedCountOf(task, work) };
}

/** A named machine that has been deleted is no longer waited for. */
function wantedCountOf({ count, machines }: Task, counted: TaskWork[]): number {
  if (count !== null) return count;
  const wanted = machines.filter(
    ({ id, deletedAt }) => deletedAt === null || counted.some(({ assetId }) => assetId === id),
  );
  return wanted.length;
}

function countOfAction(work: TaskWork[], action: TaskWork['action']): number {
  return work.filter((piece) => piece.action === action).length;
}

function outcomeOf(task: Task): Pick<Task, 'state' | 'closedAt'> {
  if (task.closedByHand) return { state: task.state, closedAt: task.closedAt };

  if (task.wantedCount === 0) {
    const deletions = task.machines.flatMap(({ deletedAt }) => deletedAt ?? []);
    return { state: 'cancelled', closedAt: deletions.sort().at(-1) ?? task.createdAt };
  }
  if (task.doneCount >= task.wantedCount) {
    return { state: 'done', closedAt: task.work.at(-1)?.at ?? task.createdAt };
  }
  return { state: task.failure === null ? 'open' : 'failed', closedAt: null };
}

/**
 * The server's tasks as a phone's unsent work and failure reports leave them. Work that the server
 * has counted already counts only once.
 */
export function withUnsentWork(
  tasks: Task[],
  work: RecordedWork[],
  failures: (TaskFailure & { taskId: string })[],
): Task[] {
  const reported = tasks.map((task) => {
    const reports = failures.filter(({ taskId }) => taskId === task.id);
    const last = reports.sort((a, b) => compare(a.failedAt, b.failedAt)).at(-1);
    if (last === undefined) return task;
    const { taskId, ...failure } = last;
    return { ...task, failure };
  });
  // Where both have a piece of work, the server's time and place hold.
  return countWork(reported, [...work, ...tasks.flatMap((task) => task.work)]);
}
