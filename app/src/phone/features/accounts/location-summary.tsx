import { pointOf } from '@tracking/domain/distance';
import { totalOfLights } from '@tracking/domain/light';
import { describePinSource } from '@tracking/domain/pin-words';
import type { Location, NamedLocation } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useCan } from '../../hooks/use-session.ts';
import type { WithTotals } from '../../store/cache/browse-accounts.ts';
import { Figure, FigureGrid } from '../../ui/figure.tsx';
import { FoldedSection } from '../../ui/folded-section.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { Notes } from '../../ui/notes.tsx';
import { RecordHeading } from '../../ui/record-heading.tsx';
import { Section } from '../../ui/section.tsx';
import { CloseLocationButton } from '../locations/close-location-button.tsx';
import { SiteAvatar } from '../locations/site-avatar.tsx';
import { addressUnder, titleAndLineOf } from '../locations/site-words.ts';
import { RecordPhotos } from '../photos/record-photos.tsx';
import { LastVisitSignature } from '../receipts/last-visit-signature.tsx';
import { SiteTasks } from '../tasks/site-tasks.tsx';
import { ContactFacts } from './contact-facts.tsx';
import { ValueFigure } from './value-figure.tsx';

/** First what a driver needs to get there and get in. The rest is folded away. */
export function LocationSummary({ site }: { site: WithTotals<NamedLocation> }): ReactNode {
  const { id, active, totals } = site;
  const canClose = useCan('editLocations');
  const [title, which] = titleAndLineOf(site);

  return (
    <>
      <Section>
        <RecordHeading
          picture={<SiteAvatar site={site} size="card" />}
          title={title}
          lines={[which, addressUnder(site.name, site), active ? null : 'Inactive']}
        />
        <LastVisitSignature onlyAt={id} />
        <SiteTasks locationId={id} />
        <Notes notes={site.notes} />
        <ContactFacts contact={site} />
        {totalOfLights(totals) === 0 && active && canClose && (
          <CloseLocationButton locationId={id} />
        )}
      </Section>
      <FoldedSection title="Details and photos">
        <Details site={site} />
        <RecordPhotos of={{ locationId: id }} />
      </FoldedSection>
    </>
  );
}

function Details({ site }: { site: WithTotals<NamedLocation> }): ReactNode {
  const router = useRouter();
  const { accountId, accountName, route, email, isVehicle, totals } = site;

  return (
    <>
      <Section>
        <FigureGrid>
          <ValueFigure
            name={accountId === null ? 'Stored value' : 'Loaned value'}
            totals={totals}
          />
          {route !== null && <Figure name="Route" value={route} />}
          {email ? <Figure name="E-mail" value={email} /> : null}
          {isVehicle ? <Figure name="Kind" value="Vehicle" /> : <PinFigure location={site} />}
        </FigureGrid>
      </Section>
      {accountName !== null && (
        <LinkRow
          name="Account"
          value={accountName}
          onPress={() => router.navigate(`/account/${accountId}`)}
        />
      )}
    </>
  );
}

/** A record that an older version of the app downloaded has no `lastPinChange`. */
type CachedPin = Pick<Location, 'lat' | 'lng'> & Partial<Pick<Location, 'lastPinChange'>>;

function PinFigure({ location }: { location: CachedPin }): ReactNode {
  const exactTime = useExactTime();
  const change = location.lastPinChange;
  if (pointOf(location) === null) return <Figure name="Pin" value="Set by the first scan here" />;
  if (change === undefined) return null;

  const when = change && exactTime(change.changedAt);
  return <Figure name="Pin" value={describePinSource(change)} note={when} />;
}
