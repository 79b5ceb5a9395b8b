import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { NotFoundNotes } from '../../store/visit/end-visit.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { siteHeading } from '../locations/site-words.ts';
import { siteName } from './site-name.ts';
import { NotEndedNotice, useEndVisit } from './use-end-visit.tsx';
import { useEnterVisit } from './use-enter-visit.ts';
import { VisitCard, type VisitRow } from './visit-card.tsx';
import { endEarlyQuestion } from './visit-questions.ts';
import { VisitScanning } from './visit-scanning.tsx';
import { VisitSummary } from './visit-summary.tsx';
import { WhichSite } from './which-site.tsx';

export function VisitScreen(): ReactNode {
  const { locationId = '' } = useLocalSearchParams<{ locationId?: string }>();
  const { visit, isHere, hasFailed, enter } = useEnterVisit(locationId);

  return (
    <>
      <Stack.Screen options={{ title: visit && isHere ? siteHeading(visit.location) : 'Visit' }} />
      {visit && isHere && <OpenVisit key={visit.startedAt} visit={visit} />}
      {visit && !isHere && <VisitElsewhere visit={visit} onEnded={enter} />}
      {!visit && (
        <Screen scrolls>
          {visit === undefined && !hasFailed && <ActivityIndicator aria-label="Loading" />}
          {visit === undefined && hasFailed && (
            <EmptyState
              icon={TriangleAlert}
              title="The visit could not start"
              message="Check that the phone has free space."
            >
              <Button label="Try again" variant="secondary" onPress={enter} />
            </EmptyState>
          )}
          {visit === null && (
            <EmptyState
              icon={MapPinOff}
              title="This location is not on your phone"
              message="Go back to Home, and pull down to refresh."
            />
          )}
        </Screen>
      )}
    </>
  );
}

function OpenVisit({ visit }: { visit: Visit }): ReactNode {
  const router = useRouter();
  const [isDone, setIsDone] = useState(false);
  const [openRow, setOpenRow] = useState<VisitRow | null>(null);
  // Held here, so that Keep scanning does not lose them.
  const [notes, setNotes] = useState<NotFoundNotes>({});

  return (
    <>
      <WhichSite site={visit.location} />
      {isDone ? (
        <VisitSummary
          visit={visit}
          notes={notes}
          onChangeNotes={setNotes}
          onOpenRow={setOpenRow}
          onKeepScanning={() => setIsDone(false)}
          onEnded={() => router.back()}
        />
      ) : (
        <VisitScanning
          visit={visit}
          isPaused={openRow !== null}
          onOpenRow={setOpenRow}
          onDone={() => setIsDone(true)}
        />
      )}
      {openRow && (
        <VisitCard
          key={openRow.assetId}
          visit={visit}
          row={openRow}
          onClose={() => setOpenRow(null)}
        />
      )}
    </>
  );
}

interface VisitElsewhereProps {
  visit: Visit;
  onEnded: () => void;
}

function VisitElsewhere({ visit, onEnded }: VisitElsewhereProps): ReactNode {
  const router = useRouter();
  const { end, isEnding, hasFailed } = useEndVisit(visit, onEnded);
  const footer = (
    <>
      {hasFailed && <NotEndedNotice />}
      <Button
        label="End it and start here"
        variant="secondary"
        busy={isEnding}
        onPress={() => end({ ask: endEarlyQuestion(visit) })}
      />
      <Button
        label="Continue that visit"
        large
        onPress={() => router.setParams({ locationId: visit.locationId })}
      />
    </>
  );

  return (
    <Screen scrolls footer={footer}>
      <EmptyState
        icon={ClipboardList}
        title="Another visit is still open"
        message={`You have not finished at ${siteName(visit)}.`}
      />
    </Screen>
  );
}
