import type { Point } from '@tracking/domain/distance';
import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { useDevice } from '../../device/device-context.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import { listSites, type Site } from '../../store/cache/read-sites.ts';
import type { Session } from '../../store/session.ts';
import { findOpenVisit, type Visit } from '../../store/visit/open-visit.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { NearbyCard, SiteCard } from './site-cards.tsx';
import { siteName } from './site-name.ts';
import { useEndVisit } from './use-end-visit.tsx';

interface VisitOfferProps {
  /** Where the phone is known to stand now. */
  here: Point | null;
  /** The best guess, which is good enough to put a list in order. */
  near: Point | null;
}

interface Offer {
  saved: Awaited<ReturnType<typeof findOpenVisit>>;
  /** Nearest first. */
  inRange: Site[];
}

/** Offers to resume the open visit, or to start one at a location in range or picked by hand. */
export function VisitOffer({ here, near }: VisitOfferProps): ReactNode {
  const router = useRouter();
  const { clock } = useDevice();
  const [isPicking, setIsPicking] = useState(false);
  const { data } = useLocalQuery(['visitOffer', here], (session) => readOffer(session, here));
  const { saved = null, inRange = [] } = data ?? {};
  const open = saved?.hasExpired ? null : saved;
  const isAtOpenVisit = inRange.some(({ id }) => id === open?.locationId);
  const offered = isAtOpenVisit ? [] : inRange;
  const [nearest] = offered;

  function visit(location: { id: string }): void {
    setIsPicking(false);
    router.navigate({ pathname: '/visit', params: { locationId: location.id } });
  }

  function pick(): void {
    setIsPicking(true);
  }

  const elsewhereButton = <IconButton icon={Search} label="Elsewhere" onPress={pick} />;

  return (
    <>
      {saved?.hasExpired && <ExpiredNotice visit={saved} />}
      {open && (
        <SiteCard
          caption={`Visit started ${formatTimeAgo(open.startedAt, clock.now())}`}
          site={open.location}
        >
          <Button label="Continue visit" grows onPress={() => visit(open.location)} />
          {offered.length === 0 && elsewhereButton}
        </SiteCard>
      )}
      {nearest && offered.length === 1 && (
        <SiteCard caption="You are near" site={nearest}>
          <Button label="Start visit" grows onPress={() => visit(nearest)} />
          {elsewhereButton}
        </SiteCard>
      )}
      {offered.length > 1 && (
        <NearbyCard sites={offered} from={near} onVisit={visit} onMore={pick} />
      )}
      {offered.length === 0 && open === null && (
        <Button label="Visit a location" icon={MapPin} variant="secondary" onPress={pick} />
      )}
      {isPicking && (
        <LocationPicker
          title="Visit a location"
          near={near}
          onPick={visit}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

async function readOffer(session: Session, here: Point | null): Promise<Offer> {
  const saved = await findOpenVisit(session);
  const nearby = here ? await listLocationsAt(session, here) : [];
  const inRange = await listSites(
    session,
    nearby.map(({ id }) => id),
  );
  return { saved, inRange };
}

function ExpiredNotice({ visit }: { visit: Visit }): ReactNode {
  const { end, isEnding } = useEndVisit(visit);
  return (
    <Notice
      tone="neutral"
      title="An unfinished visit has expired"
      message={`Your scans at ${siteName(visit)} are saved. Nothing was reported as not found.`}
    >
      <Button label="Dismiss" variant="plain" busy={isEnding} onPress={() => end({})} />
    </Notice>
  );
}
