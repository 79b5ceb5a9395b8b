import type { Point } from '@tracking/domain/distance';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import type { Site } from '../../store/cache/read-sites.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { distanceTo, siteHeading, whichSite } from './site-words.ts';

interface SiteRowProps {
  site: Site;
  from: Point | null;
  onPress: () => void;
  children?: ReactNode;
}

/** A row headed by the customer's name. That may be cut, but the site's name under it never is. */
export function SiteRow({ site, from, onPress, children }: SiteRowProps): ReactNode {
  const distanceUnit = useDistanceUnit();
  return (
    <ListRow
      dense
      title={siteHeading(site)}
      subtitle={whichSite(site)}
      detail={distanceTo(site, from, distanceUnit)}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
