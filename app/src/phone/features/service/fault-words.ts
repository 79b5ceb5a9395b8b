import type { Asset } from '@tracking/domain/schemas/asset';
import { brokenSince } from '@tracking/domain/service';
import type { Instant } from '@tracking/domain/time';
import { formatTimeAgo } from '../../../common/format-time.ts';

/** A mark that was made in a form names nobody. */
export function describeReport(asset: Asset, now: Instant): string {
  const when = formatTimeAgo(brokenSince(asset), now);
  const reporter = asset.fault?.reportedBy;
  return reporter ? `Reported by ${reporter}, ${when}` : `Marked ${when}`;
}
