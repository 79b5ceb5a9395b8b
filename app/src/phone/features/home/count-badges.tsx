import { WORST_FIRST } from '@tracking/domain/light';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';

/** A badge for each light that any asset has. */
export function CountBadges({ counts }: { counts: StatusCounts }): ReactNode {
  return WORST_FIRST.filter((status) => counts[status] > 0).map((status) => (
    <Badge
      key={status}
      tone={status}
      icon={STATUS_ICONS[status]}
      label={`${counts[status].toLocaleString()} ${status}`}
    />
  ));
}
