import { wholeAddress } from '@tracking/domain/address';
import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row.tsx';

interface LocationRowProps {
  location: NamedLocation;
  from: Point | null;
  onPress: (location: NamedLocation) => void;
}

export function LocationRow({ location, from, onPress }: LocationRowProps): ReactNode {
  const pin = pointOf(location);
  return (
    <ListRow
      title={fullPlaceName(location.accountName, location.name)}
      subtitle={wholeAddress(location)}
      detail={from && pin && formatDistance(metersBetween(from, pin))}
      onPress={() => onPress(location)}
    />
  );
}
