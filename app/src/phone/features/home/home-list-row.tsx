import type { Point } from '@tracking/domain/distance';
import type { ReactNode } from 'react';
import type { HomeRow } from '../../store/home/home-rows.ts';
import { SectionHeading } from '../../ui/section.tsx';
import { AssetRow } from '../assets/asset-row.tsx';
import { shortSiteName } from '../locations/site-words.ts';
import { StopRow } from './stop-row.tsx';
import { TaskRow } from './task-row.tsx';

export function HomeListRow({ row, from }: { row: HomeRow; from: Point | null }): ReactNode {
  switch (row.kind) {
    case 'asset':
      return <AssetRow dense asset={row.asset} place={row.site && shortSiteName(row.site)} />;
    case 'stop':
      return <StopRow stop={row.stop} from={from} />;
    case 'task':
      return <TaskRow task={row.task} stop={row.stop} from={from} />;
    case 'heading':
      return <SectionHeading>{row.words}</SectionHeading>;
  }
}
