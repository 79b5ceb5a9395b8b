import { VisuallyHidden } from '@mantine/core';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { palettes } from '../../../common/tokens.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { StatusShape } from '../../ui/light.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Value, type Valuation } from './figures.tsx';
import classes from './tiles.module.css';

/** A strip of headline figures. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <dl className={classes.tiles}>{children}</dl>;
}

interface TileProps {
  label: string;
  note: ReactNode;
  children: ReactNode;
}

export function Tile({ label, note, children }: TileProps): ReactNode {
  return (
    <div className={classes.tile}>
      <dt>{label}</dt>
      <dd className={classes.figure}>{children}</dd>
      <dd className={classes.note}>{note}</dd>
    </div>
  );
}

interface ValueTileProps extends Valuation {
  label: string;
  /** Where the tile links to: the list of the assets in its total. */
  path: string;
  filter?: Record<string, string>;
}

export function ValueTile({ label, path, filter = {}, ...valuation }: ValueTileProps): ReactNode {
  const { assetCount, lackingCostCount } = valuation;
  const note = (
    <>
      <QuietLink href={hrefOf(path, filter)}>{countOf(assetCount, 'asset')}</QuietLink>
      {lackingCostCount > 0 && (
        <>
          {', '}
          <QuietLink href={hrefOf(path, { ...filter, lacksCost: 'true' })}>
            {lackingCostCount.toLocaleString()} without a cost
          </QuietLink>
        </>
      )}
    </>
  );

  return (
    <Tile label={label} note={note}>
      <QuietLink href={hrefOf(path, filter)}>
        <Value {...valuation} isHeadline />
      </QuietLink>
    </Tile>
  );
}

// The light theme's yellow is darkened for text, and would look brown as a bar.
const FILLS = {
  green: 'var(--green)',
  yellow: palettes.dark.status.yellow.strong,
  red: 'var(--red)',
};

interface LightsTileProps {
  lights: StatusCounts;
  accountId?: string;
}

export function LightsTile({ lights, accountId }: LightsTileProps): ReactNode {
  const shown = statusSchema.options.filter((status) => lights[status] > 0);
  const shares = (
    <div className={classes.shares}>
      {shown.map((status) => (
        <span key={status} style={{ flex: lights[status], background: FILLS[status] }} />
      ))}
    </div>
  );

  return (
    <Tile label="Lights" note={shares}>
      <div className={classes.lights}>
        {statusSchema.options.map((status) => (
          <QuietLink key={status} href={hrefOf(ASSET_LIST_PATH, { status, accountId })}>
            <StatusShape status={status} />
            <VisuallyHidden>{STATUS_NAMES[status]}</VisuallyHidden>{' '}
            {lights[status].toLocaleString()}
          </QuietLink>
        ))}
      </div>
    </Tile>
  );
}
