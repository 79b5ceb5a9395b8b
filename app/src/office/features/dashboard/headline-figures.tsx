import { formatPercent, roundShortOf } from '@tracking/domain/percent';
import type { Kpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { LightsTile, Tile, Tiles, ValueTile } from '../account-list/tiles.tsx';
import { BookValueTile } from './book-value-tile.tsx';
import { IDLE_LIST_PATH } from './idle-columns.tsx';

const NON_WORKING_HREF = `${ASSET_LIST_PATH}?working=false`;

export function HeadlineFigures({ kpis }: { kpis: Kpis }): ReactNode {
  const { idle, workingRatio, nonWorkingCount } = kpis;

  return (
    <Tiles>
      <ValueTile
        label="Total value"
        path={ASSET_LIST_PATH}
        valueCents={kpis.totalValueCents}
        assetCount={kpis.assetCount}
        lackingCostCount={kpis.lackingCostCount}
      />
      <BookValueTile />
      <ValueTile
        label="Loaned value"
        path={ASSET_LIST_PATH}
        filter={{ placed: 'loaned' }}
        valueCents={kpis.loanedValueCents}
        assetCount={kpis.loanedCount}
        lackingCostCount={kpis.loanedLackingCostCount}
      />
      <ValueTile
        label="Idle value"
        path={IDLE_LIST_PATH}
        valueCents={idle.valueCents}
        assetCount={idle.total}
        lackingCostCount={idle.lackingCostCount}
      />
      <Tile
        label="Working ratio"
        note={
          <QuietLink href={NON_WORKING_HREF}>
            {nonWorkingCount.toLocaleString()} non-working
          </QuietLink>
        }
      >
        <QuietLink href={NON_WORKING_HREF}>
          {workingRatio === null ? 'n/a' : formatPercent(roundShortOf(100, workingRatio * 100))}
        </QuietLink>
      </Tile>
      <LightsTile lights={kpis.lights} />
    </Tiles>
  );
}
