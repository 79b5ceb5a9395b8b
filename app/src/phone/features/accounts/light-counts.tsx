import type { StatusCounts } from '@tracking/domain/schemas/asset';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { Text } from '../../ui/text.tsx';

/** A light that no asset has is left out, so that red stands out in a long list. */
export function LightCounts({ counts }: { counts: StatusCounts }): ReactNode {
  const present = statusSchema.options.filter((status) => counts[status] > 0);
  if (present.length === 0) {
    return (
      <Text variant="small" muted>
        No assets
      </Text>
    );
  }

  return (
    <BadgeRow>
      {present.map((status) => (
        <Badge
          key={status}
          tone={status}
          icon={STATUS_ICONS[status]}
          label={counts[status].toLocaleString()}
          quiet={status === 'green'}
          spokenLabel={`${counts[status].toLocaleString()} ${status}`}
        />
      ))}
    </BadgeRow>
  );
}
