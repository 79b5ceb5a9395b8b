import type { Point } from '@tracking/domain/distance';
import type { ReactNode } from 'react';
import type { HomeRow } from '../../store/home/read-home.ts';
import { AssetRow } from '../assets/asset-row.tsx';
import { shortSiteName } from '../locations/site-words.ts';
import { StopRow } from './stop-row.tsx';

export function HomeListRow({ row, from }: { row: HomeRow; from: Point | null }): ReactNode {
  switch (row.kind) {
    case 'asset':
      return <AssetRow dense asset={row.asset} place={row.site && shortSiteName(row.site)} />;
    case 'stop':
      return <StopRow stop={row.stop} from={from} />;
  }
}
