import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device-context.ts';
import type { Position } from '../../hooks/use-position.ts';
import type { SavedVisit } from '../../store/visit/saved-visit.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NotSavedNotice } from '../scanner/scanner-notices.tsx';
import { useSensors } from '../scanner/use-sensors.ts';
import { Viewfinder, type Reading } from '../scanner/viewfinder.tsx';
import { useQuickScan } from './use-quick-scan.ts';

export interface ScanningState {
  /** Of the scans made since the camera was opened. */
  scanIds: string[];
  position: Position;
}

interface ContinuousScannerProps {
  /** Every scan then carries its location. */
  visit?: SavedVisit;
  /** Nothing is saved while a card has the user's attention. */
  isPaused?: boolean;
  /** Goes beside Done. */
  otherButton?: ReactNode;
  renderList: (state: ScanningState) => ReactNode;
  onDone: (scanIds: string[]) => void;
}

/** The camera above and a list below. Each code is saved at once, and the screen stays awake. */
export function ContinuousScanner({
  visit,
  isPaused = false,
  otherButton,
  renderList,
  onDone,
}: ContinuousScannerProps): ReactNode {
  const { keepAwake } = useDevice();
  const { cameraAccess, position } = useSensors();
  const fix = position.fix ?? position.mockedFix;
  const { scanIds, hasSaveFailed, read, keepIgnoring } = useQuickScan(fix, visit);
  const isDenied = cameraAccess === 'denied';
  useEffect(() => keepAwake(), [keepAwake]);

  function readUnlessPaused(reading: Reading): void {
    if (!isPaused) void read(reading);
  }

  return (
    <Screen
      footer={
        <>
          {hasSaveFailed && <NotSavedNotice />}
          <ButtonRow>
            {otherButton}
            <Button label="Done" large grows onPress={() => onDone(scanIds)} />
          </ButtonRow>
        </>
      }
    >
      <View style={isDenied ? styles.explanation : styles.camera}>
        <Viewfinder access={cameraAccess} onReading={readUnlessPaused} onInView={keepIgnoring} />
      </View>
      {(!isDenied || scanIds.length > 0) && renderList({ scanIds, position })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { height: '40%' },
  explanation: { flex: 3 },
});
