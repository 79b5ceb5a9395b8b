import type { SightedAsset, Tally, UnknownTag } from '@tracking/domain/schemas/attention';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountToReview, ReviewTally } from '@tracking/domain/schemas/revenue';
import type { WaitingAsset } from '@tracking/domain/schemas/service';
import type { ListedTask } from '@tracking/domain/schemas/task';
import type { Instant } from '@tracking/domain/time';

/** How many rows of each list are shown, so that the mail stays short on a phone. */
export const MOST_ROWS = 5;

export const DAYS_AHEAD = 7;
export const QUIET_DAYS = 7;

export interface ShortList<Row> {
  rows: Row[];
  /** Of the whole list. */
  count: number;
}

export interface DueLocation {
  id: string;
  locationName: string | null;
  accountName: string | null;
  assetCount: number;
}

interface QuietMember {
  name: string | null;
  lastScannedAt: Instant;
}

export interface Digest {
  company: Company;
  now: Instant;
  /** All that are red now, for the next digest to compare with. */
  redAssetIds: string[];
  newReds: ShortList<SightedAsset> & Tally;
  due: ShortList<DueLocation> & { assetCount: number; overdueCount: number };
  broken: ShortList<WaitingAsset>;
  maintenance: ShortList<WaitingAsset>;
  failedTasks: ShortList<ListedTask>;
  lateTasks: ShortList<ListedTask>;
  stoppedBuying: ShortList<AccountToReview> & ReviewTally;
  belowMinimum: ShortList<AccountToReview> & ReviewTally;
  unknownTags: ShortList<UnknownTag>;
  quietMembers: ShortList<QuietMember>;
}
