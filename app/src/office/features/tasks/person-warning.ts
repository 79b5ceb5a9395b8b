import type { Assignee, SitesOfDriver, TaskKind } from '@tracking/domain/schemas/task';

export function lackOfPermission(name: string, kind: TaskKind): string {
  return `${name} does not have permission to ${kind === 'service' ? 'log service' : 'move machines'}.`;
}

/** Why the chosen person would not get the task done, if there is a reason. */
export function warnOfPerson(person: Assignee, kind: TaskKind): string | undefined {
  return person.kinds.includes(kind) ? undefined : lackOfPermission(person.name, kind);
}

/** The same, for a task that is left to the drivers of its sites' routes. */
export function warnOfDrivers(
  sites: SitesOfDriver[],
  people: Assignee[],
  kind: TaskKind,
): string | undefined {
  const undriven = sites.find(({ driverId }) => driverId === null);
  if (undriven) {
    const total = sites.reduce((sum, { siteCount }) => sum + siteCount, 0);
    const where = total === 1 ? 'this site' : `${undriven.siteCount} of the ${total} sites`;
    return `No driver has ${where} on their route, so nobody would get the task there. Choose a person.`;
  }

  const drivers = people.filter(({ id }) => sites.some(({ driverId }) => driverId === id));
  const unable = drivers.find(({ kinds }) => !kinds.includes(kind));
  return unable && `${lackOfPermission(unable.name, kind)} Choose a person who does.`;
}
