import type { DeleteReason } from '@tracking/domain/delete-reasons';
import type { Category } from './catalogue.ts';
import type { SiteKey } from './routes.ts';

type Retirement = [
  monthAndDay: string,
  site: SiteKey,
  category: Category,
  deleteReason: DeleteReason,
  /** Null where nobody said. */
  proceedsPercentOfCost: number | null,
];

/** What left in the last calendar year, each on the third anniversary of its purchase. */
export const RETIREMENTS: Retirement[] = [
  ['03-18', 'warehouse', 'Espresso machine', 'sold', 85],
  ['06-09', 'cedar/Third Street', 'Brewer', 'scrapped', null],
  ['10-21', 'warehouse', 'Grinder', 'sold', null],
];
