import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard.ts';
import { startOfStop } from '../../store/receipts/read-handovers.ts';
import type { NotFoundNotes } from '../../store/visit/end-visit.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { wasEmptied } from '../../store/visit/read-checklist.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { CloseLocationButton } from '../locations/close-location-button.tsx';
import { SignatureOffer } from '../receipts/signature-offer.tsx';
import { ChecklistSections, type Section } from './checklist-sections.tsx';
import { NotEndedNotice, useEndVisit } from './use-end-visit.tsx';
import { NotFoundRow } from './expected-rows.tsx';
import { MoveUnexpected } from './move-unexpected.tsx';
import { NotFoundNote } from './not-found-note.tsx';
import { PickUpButton } from './pick-up-button.tsx';
import { SignForEverything, type SignForEverythingProps } from './sign-for-everything.tsx';
import { useChecklist } from './use-checklist.ts';
import type { VisitRow } from './visit-card.tsx';
import { noReportQuestion, reportQuestion } from './visit-questions.ts';
import { VisitTallies } from './visit-tallies.tsx';

const SECTIONS: Section[] = [
  { part: 'notFound', title: 'Not found' },
  { part: 'unexpected', title: 'Unexpected' },
  { part: 'pickedUp', title: 'Picked up' },
  { part: 'found', title: 'Found' },
];

interface VisitSummaryProps {
  visit: Visit;
  notes: NotFoundNotes;
  onChangeNotes: (notes: NotFoundNotes) => void;
  onOpenRow: (row: VisitRow) => void;
  onKeepScanning: () => void;
  onEnded: () => void;
}

/** An asset that was not scanned is not yet missing: only those that the driver selects are reported. */
export function VisitSummary({
  visit,
  notes,
  onChangeNotes,
  onOpenRow,
  onKeepScanning,
  onEnded,
}: VisitSummaryProps): ReactNode {
  const checklist = useChecklist(visit);
  const { end, isEnding, hasFailed } = useEndVisit(visit, onEnded);
  const isDoubleTap = useDoubleTapGuard();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const notFound = checklist.data?.notFound ?? [];
  const selected = notFound.filter(({ id }) => selectedIds.has(id));
  const areAllSelected = selected.length === notFound.length;

  function toggle(id: string): void {
    const next = new Set(selectedIds);
    if (next.has(id)) next.delete(id);
    else next.add(id);
    setSelectedIds(next);
  }

  function toggleAll(): void {
    setSelectedIds(new Set(areAllSelected ? [] : notFound.map(({ id }) => id)));
  }

  function finish(): void {
    // The button is where Done was a moment ago.
    if (isDoubleTap()) return;
    end(notFound.length > 0 ? { ask: noReportQuestion(notFound) } : {});
  }

  function report(): void {
    end({ ask: reportQuestion(visit, selected), missingIds: selectedIds, notes });
  }

  const footer = (
    <>
      {hasFailed && <NotEndedNotice />}
      <ButtonRow>
        <Button label="Keep scanning" variant="secondary" grows onPress={onKeepScanning} />
        <PickUpButton visit={visit} />
      </ButtonRow>
      <Button
        label={
          selected.length > 0
            ? `Report ${selected.length.toLocaleString()} not found`
            : 'Finish visit'
        }
        large
        busy={isEnding || checklist.isPending}
        onPress={selected.length > 0 ? report : finish}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ChecklistSections
        checklist={checklist}
        sections={SECTIONS}
        onOpenRow={onOpenRow}
        footer={
          checklist.data && (
            <RareActions visit={visit} checklist={checklist.data} missingIds={selectedIds} />
          )
        }
        renderNotFound={(asset) => (
          <>
            <NotFoundRow
              asset={asset}
              isChecked={selectedIds.has(asset.id)}
              onToggle={() => toggle(asset.id)}
            />
            {selectedIds.has(asset.id) && (
              <NotFoundNote
                asset={asset}
                note={notes[asset.id] ?? null}
                onChange={(note) => onChangeNotes({ ...notes, [asset.id]: note })}
              />
            )}
          </>
        )}
      >
        {checklist.data && <VisitTallies checklist={checklist.data} />}
        <SignatureOffer site={visit.location} since={startOfStop(visit.startedAt)} />
        {checklist.data && <MoveUnexpected visit={visit} checklist={checklist.data} />}
        {/* The notes may say where else to look. */}
        {notFound.length > 0 && visit.location.notes !== null && (
          <Text variant="small" muted>
            Notes: {visit.location.notes}
          </Text>
        )}
        {notFound.length > 0 && (
          <View style={styles.prompt}>
            <Text variant="small" style={styles.promptWords}>
              Select what you looked for and could not find.
            </Text>
            {notFound.length > 1 && (
              <Button
                label={areAllSelected ? 'Select none' : 'Select all'}
                variant="plain"
                onPress={toggleAll}
              />
            )}
          </View>
        )}
      </ChecklistSections>
    </Screen>
  );
}

/** What is seldom done at a customer's site goes under the rows. */
function RareActions(props: SignForEverythingProps): ReactNode {
  const { visit, checklist } = props;
  if (visit.location.accountId === null) return null;

  return (
    <>
      <SignForEverything {...props} />
      {wasEmptied(checklist) && <CloseLocationButton locationId={visit.locationId} />}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  promptWords: { flex: 1 },
});
