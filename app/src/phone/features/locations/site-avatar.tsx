import type { NamedLocation } from '@tracking/domain/schemas/location';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar.tsx';

interface SiteAvatarProps {
  site: Pick<NamedLocation, 'accountName' | 'isVehicle'>;
  size?: 'card';
}

/** The customer's initials, or else what kind of storage it is. */
export function SiteAvatar({ site, size }: SiteAvatarProps): ReactNode {
  return <Avatar of={site.accountName ?? (site.isVehicle ? Truck : Warehouse)} size={size} />;
}
