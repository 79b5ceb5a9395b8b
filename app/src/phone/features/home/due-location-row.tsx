import { wholeAddress } from '@tracking/domain/address';
import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import { WORST_FIRST } from '@tracking/domain/light';
import { fullPlaceName } from '@tracking/domain/place-name';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { DueLocation } from '../../store/cache/read-due-list.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { ListRow } from '../../ui/list-row.tsx';

interface DueLocationRowProps {
  location: DueLocation;
  from: Point | null;
}

export function DueLocationRow({ location, from }: DueLocationRowProps): ReactNode {
  const router = useRouter();
  const pin = pointOf(location);
  const { counts } = location;

  return (
    <ListRow
      title={fullPlaceName(location.accountName, location.name)}
      subtitle={wholeAddress(location)}
      detail={from && pin && formatDistance(metersBetween(from, pin))}
      onPress={() => router.navigate(`/location/${location.id}`)}
    >
      <BadgeRow>
        {WORST_FIRST.filter((status) => counts[status] > 0).map((status) => (
          <Badge
            key={status}
            tone={status}
            icon={STATUS_ICONS[status]}
            label={`${counts[status].toLocaleString()} ${status}`}
          />
        ))}
      </BadgeRow>
    </ListRow>
  );
}
