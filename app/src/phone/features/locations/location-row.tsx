import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { SiteAvatar } from './site-avatar.tsx';
import { addressUnder, titleAndLineOf } from './site-words.ts';

interface LocationRowProps {
  location: NamedLocation;
  from: Point | null;
  onPress: (location: NamedLocation) => void;
}

export function LocationRow({ location, from, onPress }: LocationRowProps): ReactNode {
  const distanceUnit = useDistanceUnit();
  const pin = pointOf(location);
  const [title, which] = titleAndLineOf(location);
  const lines = [which, addressUnder(location.name, location)];
  return (
    <ListRow
      dense
      picture={<SiteAvatar site={location} />}
      title={title}
      subtitle={lines.filter((line) => line !== null).join('\n')}
      detail={from && pin && formatDistance(metersBetween(from, pin), distanceUnit)}
      onPress={() => onPress(location)}
    />
  );
}
