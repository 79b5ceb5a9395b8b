import { countOf } from '@tracking/domain/text';
import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { LocationNotice, NotSavedNotice } from '../scanner/scanner-notices.tsx';
import { useOutcomes } from '../scanner/use-outcomes.ts';
import { useSensors } from '../scanner/use-sensors.ts';
import { Viewfinder } from '../scanner/viewfinder.tsx';
import { OutcomeList } from './outcome-list.tsx';
import { QuickScanSummary } from './quick-scan-summary.tsx';
import { useQuickScan } from './use-quick-scan.ts';

export function QuickScanScreen(): ReactNode {
  const router = useRouter();
  const [finishedIds, setFinishedIds] = useState<string[] | null>(null);

  function finish(scanIds: string[]): void {
    if (scanIds.length === 0) router.back();
    else setFinishedIds(scanIds);
  }

  if (finishedIds === null) return <Scanning onDone={finish} />;
  return <QuickScanSummary scanIds={finishedIds} onClose={() => router.back()} />;
}

function Scanning({ onDone }: { onDone: (scanIds: string[]) => void }): ReactNode {
  const { keepAwake } = useDevice();
  const { cameraAccess, position } = useSensors();
  const { scanIds, hasSaveFailed, read } = useQuickScan(position.fix);
  const outcomes = useOutcomes(scanIds);
  const isDenied = cameraAccess === 'denied';
  useEffect(() => keepAwake(), [keepAwake]);

  return (
    <Screen
      footer={
        <>
          {hasSaveFailed && <NotSavedNotice />}
          <Button label="Done" large onPress={() => onDone(scanIds)} />
        </>
      }
    >
      <View style={isDenied ? styles.explanation : styles.camera}>
        <Viewfinder access={cameraAccess} onReading={(reading) => void read(reading)} />
      </View>
      {(!isDenied || scanIds.length > 0) && (
        <OutcomeList outcomes={outcomes}>
          <LocationNotice access={position.access} />
          {scanIds.length > 0 && (
            <Text variant="label" muted role="heading">
              {countOf(scanIds.length, 'scan')} saved
            </Text>
          )}
        </OutcomeList>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { height: '45%' },
  explanation: { flex: 3 },
});
