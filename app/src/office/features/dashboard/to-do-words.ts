import type { AttentionGroup } from '@tracking/domain/schemas/attention';
import { countOf } from '@tracking/domain/text';

interface ToDoWords {
  noun: string;
  /** Follows the count and the noun. */
  trouble: string;
  nextStep: string;
}

const WORDS: Record<AttentionGroup, ToDoWords> = {
  wrongPlace: { noun: 'asset', trouble: 'in the wrong place', nextStep: 'Reassign' },
  missing: { noun: 'asset', trouble: 'not found or long overdue', nextStep: 'Track down' },
  unconfirmed: { noun: 'asset', trouble: 'unconfirmed', nextStep: 'Rescan' },
  neverScanned: { noun: 'asset', trouble: 'never scanned', nextStep: 'Visit' },
  unknownTags: { noun: 'unknown tag', trouble: 'scanned', nextStep: 'Identify' },
  nonWorking: { noun: 'asset', trouble: 'not working', nextStep: 'Repair' },
  failedTasks: { noun: 'task', trouble: 'failed', nextStep: 'Ask again' },
  lateTasks: { noun: 'task', trouble: 'running late', nextStep: 'Follow up' },
  endingAgreements: { noun: 'agreement', trouble: 'ending or ended', nextStep: 'Renew' },
  stoppedBuying: { noun: 'account', trouble: 'stopped buying', nextStep: 'Review' },
  belowMinimum: { noun: 'account', trouble: 'below minimum', nextStep: 'Review' },
};

export interface ToDo {
  group: AttentionGroup;
  count: number;
  href: string;
}

export function describeToDo({ group, count }: ToDo): string {
  const { noun, trouble } = WORDS[group];
  return `${countOf(count, noun)} ${trouble}`;
}

export function nextStepOf({ group }: ToDo): string {
  return WORDS[group].nextStep;
}
