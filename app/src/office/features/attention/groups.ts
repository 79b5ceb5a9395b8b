import type { AttentionGroup } from '@tracking/domain/schemas/attention';
import type { ComponentType } from 'react';
import { EndingAgreementsTable } from './ending-agreements-table.tsx';
import { MissingTable } from './missing-table.tsx';
import { NeverScannedTable } from './never-scanned-table.tsx';
import { NonWorkingTable } from './non-working-table.tsx';
import { BelowMinimumTable, StoppedBuyingTable } from './review-tables.tsx';
import { FailedTasksTable, LateTasksTable } from './task-tables.tsx';
import { UnconfirmedTable } from './unconfirmed-table.tsx';
import { UnknownTagsTable } from './unknown-tags-table.tsx';
import { WrongPlaceTable } from './wrong-place-table.tsx';

export interface InboxGroup {
  key: AttentionGroup;
  /** Its name in the URL. */
  slug: string;
  title: string;
  /** What puts a row here, and what its fixes do. */
  explanation: string;
  Table: ComponentType<{ total: number }>;
  /** For a group of a feature that a company may not use. */
  isHiddenWhenEmpty?: true;
}

/** The most urgent first. */
export const GROUPS: InboxGroup[] = [
  {
    key: 'wrongPlace',
    slug: 'wrong-place',
    title: 'Wrong place',
    explanation:
      'Last seen away from where they are assigned, or on a visit to another location. If an asset belongs where it was seen, reassign it. If it was only scanned during another location’s visit, say that the record is right.',
    Table: WrongPlaceTable,
  },
  {
    key: 'missing',
    slug: 'missing',
    title: 'Not found and long overdue',
    explanation:
      'Not found on a visit, or unscanned for more than twice the scan interval. Ask for a search to have someone look. Reassigning corrects the record, but the asset stays red until it is scanned.',
    Table: MissingTable,
  },
  {
    key: 'unconfirmed',
    slug: 'unconfirmed',
    title: 'Unconfirmed',
    explanation:
      'The last scan had no GPS position or a poor one, or the location has no pin to compare it with. A new scan on site, with a good position, confirms it.',
    Table: UnconfirmedTable,
  },
  {
    key: 'neverScanned',
    slug: 'never-scanned',
    title: 'Never scanned',
    explanation:
      'The locations that are waiting for a first scan of some assets, with the most value first.',
    Table: NeverScannedTable,
  },
  {
    key: 'unknownTags',
    slug: 'unknown-tags',
    title: 'Unknown tags',
    explanation:
      'Codes that were scanned but belong to no asset, and lost or stolen assets that were scanned again. An asset that takes a code takes its scans too.',
    Table: UnknownTagsTable,
  },
  {
    key: 'nonWorking',
    slug: 'non-working',
    title: 'Non-working',
    explanation: 'Marked as broken and not yet as repaired, with the longest wait first.',
    Table: NonWorkingTable,
  },
  {
    key: 'failedTasks',
    slug: 'failed-tasks',
    title: 'Failed tasks',
    explanation:
      'Someone went and could not do these, and said why. Each waits until you ask again or cancel it.',
    Table: FailedTasksTable,
    isHiddenWhenEmpty: true,
  },
  {
    key: 'lateTasks',
    slug: 'late-tasks',
    title: 'Late tasks',
    explanation: 'Still open after their date, with the longest overdue first.',
    Table: LateTasksTable,
    isHiddenWhenEmpty: true,
  },
  {
    key: 'endingAgreements',
    slug: 'ending-agreements',
    title: 'Agreements ending',
    explanation:
      'Customers who still have your equipment under an agreement that ends within 30 days, or has ended. Renew it, or bring the machines back.',
    Table: EndingAgreementsTable,
    isHiddenWhenEmpty: true,
  },
  {
    key: 'stoppedBuying',
    slug: 'stopped-buying',
    title: 'Stopped buying',
    explanation:
      'Customers who bought before, bought nothing in their latest two months, and still have your equipment. Ask for a pickup, or keep one until a date.',
    Table: StoppedBuyingTable,
    isHiddenWhenEmpty: true,
  },
  {
    key: 'belowMinimum',
    slug: 'below-minimum',
    title: 'Below minimum',
    explanation:
      'Customers whose latest three months average less than their agreement’s monthly minimum. Ask for a pickup, or keep one until a date.',
    Table: BelowMinimumTable,
    isHiddenWhenEmpty: true,
  },
];
