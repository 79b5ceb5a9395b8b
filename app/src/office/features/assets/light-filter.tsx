import { totalOfLights } from '@tracking/domain/light';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import type { UrlState } from '../../store/use-url-state.ts';
import { StatusShape } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import type { AssetView } from './asset-view.ts';
import classes from './light-filter.module.css';

const CHOICES = [undefined, 'green', 'yellow', 'red'] as const;

interface LightFilterProps {
  urlState: UrlState<AssetView>;
  counts: StatusCounts | undefined;
}

/** How many assets show each light under the other filters. Each count links to its rows. */
export function LightFilter({ urlState, counts }: LightFilterProps): ReactNode {
  return (
    <nav aria-label="Filter by light" className={classes.choices}>
      {CHOICES.map((status) => (
        <Link
          key={status ?? 'all'}
          href={urlState.hrefWith({ status })}
          className={classes.choice}
          aria-current={status === urlState.view.status}
        >
          <span className={classes.name}>
            {status && <StatusShape status={status} />}
            {status ? STATUS_NAMES[status] : 'All'}
          </span>
          <span className={classes.count}>{countFor(status, counts)?.toLocaleString() ?? '–'}</span>
        </Link>
      ))}
    </nav>
  );
}

/** With no status, the count of all three. */
export function countFor(
  status: Status | undefined,
  counts: StatusCounts | undefined,
): number | undefined {
  if (counts === undefined) return undefined;
  return status ? counts[status] : totalOfLights(counts);
}
