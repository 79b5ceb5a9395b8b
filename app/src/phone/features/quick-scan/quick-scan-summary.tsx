import { countOf } from '@tracking/domain/text';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard.ts';
import { useCan } from '../../hooks/use-session.ts';
import { isMatched } from '../../store/scan-outcomes.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { PickUpSheet } from '../moving/pick-up-sheet.tsx';
import { useLatestOutcomes } from '../scanner/use-outcomes.ts';
import { VERDICT_STYLES } from '../scanner/verdict-styles.ts';
import { DataStatus } from '../sync/data-status.tsx';
import { MoveMisplaced } from './move-misplaced.tsx';
import { OutcomeList } from './outcome-list.tsx';

interface QuickScanSummaryProps {
  scanIds: string[];
  onClose: () => void;
}

export function QuickScanSummary({ scanIds, onClose }: QuickScanSummaryProps): ReactNode {
  const outcomes = useLatestOutcomes(scanIds);
  const canMove = useCan('moveAssets');
  const isDoubleTap = useDoubleTapGuard();
  const [isPickingUp, setIsPickingUp] = useState(false);
  const matched = outcomes.data?.filter(isMatched) ?? [];
  const total = outcomes.data?.length ?? 0;
  const tallies = Object.entries(VERDICT_STYLES).flatMap(([verdict, look]) => {
    const count = outcomes.data?.filter((outcome) => outcome.verdict === verdict).length ?? 0;
    return count === 0 ? [] : { ...look, label: `${look.label}: ${count}` };
  });

  function close(): void {
    // The button is where Done was a moment ago.
    if (!isDoubleTap()) onClose();
  }

  const footer = (
    <ButtonRow>
      {canMove && matched.length > 0 && (
        <Button
          label="Pick up"
          icon={Truck}
          variant="secondary"
          grows
          onPress={() => setIsPickingUp(true)}
        />
      )}
      <Button label="Back to Home" large grows onPress={close} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      <OutcomeList outcomes={outcomes}>
        {total > 0 && (
          <Text variant="title" role="heading">
            {countOf(total, 'asset')} scanned
          </Text>
        )}
        <BadgeRow>
          {tallies.map((tally) => (
            <Badge key={tally.label} {...tally} />
          ))}
        </BadgeRow>
        <DataStatus />
      </OutcomeList>
      <MoveMisplaced scanIds={scanIds} />
      {isPickingUp && (
        <PickUpSheet
          scanned={matched}
          suggestedIds={matched.map(({ asset }) => asset.id)}
          visitedLocationId={null}
          onClose={() => setIsPickingUp(false)}
        />
      )}
    </Screen>
  );
}
