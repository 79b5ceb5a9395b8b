import type { Location } from '@tracking/domain/schemas/location';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { WithTotals } from '../../store/cache/browse-accounts.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { SiteAvatar } from '../locations/site-avatar.tsx';
import { TotalsRow } from './totals-row.tsx';

/** For a list whose heading names the account, or says that it is storage. */
export function LocationTotalsRow({ location }: { location: WithTotals<Location> }): ReactNode {
  const isStorage = location.accountId === null;
  const picture = isStorage ? (
    <SiteAvatar site={{ ...location, accountName: null }} />
  ) : (
    <Avatar of={MapPin} />
  );
  return (
    <TotalsRow
      record={location}
      picture={picture}
      isStorage={isStorage}
      href={`/location/${location.id}`}
    />
  );
}
