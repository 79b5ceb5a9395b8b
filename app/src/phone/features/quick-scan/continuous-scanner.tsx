import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device-context.ts';
import type { Position } from '../../hooks/use-position.ts';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { NotSavedNotice } from '../scanner/scanner-notices.tsx';
import { useSensors } from '../scanner/use-sensors.ts';
import { Viewfinder } from '../scanner/viewfinder.tsx';
import { useQuickScan } from './use-quick-scan.ts';

export interface ScanningState {
  /** Of the scans made since the camera was opened. */
  scanIds: string[];
  position: Position;
}

interface ContinuousScannerProps {
  /** The location being visited, which every scan then carries. */
  locationId?: string;
  renderList: (state: ScanningState) => ReactNode;
  onDone: (scanIds: string[]) => void;
}

/** The camera above and a list below. Each code is saved at once, and the screen stays awake. */
export function ContinuousScanner({
  locationId,
  renderList,
  onDone,
}: ContinuousScannerProps): ReactNode {
  const { keepAwake } = useDevice();
  const { cameraAccess, position } = useSensors();
  const { scanIds, hasSaveFailed, read } = useQuickScan(
    position.fix ?? position.mockedFix,
    locationId,
  );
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
      {(!isDenied || scanIds.length > 0) && renderList({ scanIds, position })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: { height: '40%' },
  explanation: { flex: 3 },
});
