import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useLatestOutcomes } from '../scanner/use-outcomes.ts';
import { VERDICT_STYLES } from '../scanner/verdict-styles.ts';
import { DataStatus } from '../sync/data-status.tsx';
import { OutcomeList } from './outcome-list.tsx';

interface QuickScanSummaryProps {
  scanIds: string[];
  onClose: () => void;
}

export function QuickScanSummary({ scanIds, onClose }: QuickScanSummaryProps): ReactNode {
  const outcomes = useLatestOutcomes(scanIds);
  const total = outcomes.data?.length ?? 0;
  const tallies = Object.entries(VERDICT_STYLES).flatMap(([verdict, look]) => {
    const count = outcomes.data?.filter((outcome) => outcome.verdict === verdict).length ?? 0;
    return count === 0 ? [] : { ...look, label: `${look.label}: ${count}` };
  });

  return (
    <Screen footer={<Button label="Back to Home" large onPress={onClose} />}>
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
    </Screen>
  );
}
