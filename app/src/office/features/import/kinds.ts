import type { ImportKind } from '@tracking/domain/import/fields';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';

interface KindWords {
  label: string;
  /** What one row becomes. */
  noun: string;
  advice: string;
  listHref: string;
  nextSteps: { label: string; href: string }[];
}

export const KINDS: Record<ImportKind, KindWords> = {
  assets: {
    label: 'Assets',
    noun: 'asset',
    advice: 'A code and a name each. Their accounts and locations can come from the same sheet.',
    listHref: ASSET_LIST_PATH,
    nextSteps: [
      { label: 'Print labels', href: '/labels?tab=assets&of=company' },
      { label: 'Invite staff to scan them', href: '/users' },
    ],
  },
  accounts: {
    label: 'Accounts',
    noun: 'account',
    advice: 'Your customers by name, with their contacts and agreements.',
    listHref: '/accounts',
    nextSteps: [{ label: 'Import their locations', href: '/import?kind=locations' }],
  },
  locations: {
    label: 'Locations',
    noun: 'location',
    advice: "Each customer's sites. A location with no account is your own storage.",
    listHref: '/locations',
    nextSteps: [{ label: 'Import their assets', href: '/import?kind=assets' }],
  },
  revenue: {
    label: 'Revenue',
    noun: 'month',
    advice: 'Sales by customer and month, or invoices, as your accounting program exports them.',
    listHref: '/accounts',
    nextSteps: [{ label: 'Remembered names', href: '/import/names' }],
  },
};
