import { wholeAddress } from '@tracking/domain/address';
import type { Point } from '@tracking/domain/distance';
import { WORST_FIRST } from '@tracking/domain/light';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { DueLocation } from '../../store/cache/read-due-list.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { distanceTo, siteHeading, whichSite } from '../locations/site-words.ts';

interface StopRowProps {
  stop: DueLocation;
  from: Point | null;
}

export function StopRow({ stop, from }: StopRowProps): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      dense
      title={siteHeading(stop)}
      subtitle={whichSite(stop) ?? stop.address ?? wholeAddress(stop)}
      detail={distanceTo(stop, from)}
      onPress={() => router.navigate(`/location/${stop.id}`)}
    >
      <BadgeRow>
        <CountBadges counts={stop.counts} />
      </BadgeRow>
    </ListRow>
  );
}

function CountBadges({ counts }: Pick<DueLocation, 'counts'>): ReactNode {
  return WORST_FIRST.filter((status) => counts[status] > 0).map((status) => (
    <Badge
      key={status}
      tone={status}
      icon={STATUS_ICONS[status]}
      label={`${counts[status].toLocaleString()} ${status}`}
    />
  ));
}
