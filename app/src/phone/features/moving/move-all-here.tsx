import { pointOf } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useSession } from '../../hooks/use-session.ts';
import type { MatchedOutcome } from '../../store/scan-outcomes.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { confirmIfAnyFar } from '../locations/confirm-if-far.ts';
import { LocationPicker } from '../locations/location-picker.tsx';
import { placeName } from '../locations/site-words.ts';
import { useMoveScanned } from './use-move-scanned.tsx';

interface MoveAllHereProps {
  /** The assets that were scanned here and are assigned elsewhere, newest first. */
  scanned: MatchedOutcome[];
  /** Null when several locations are in range. The member then chooses. */
  here: NamedLocation | null;
  visitedLocationId: string | null;
}

export function MoveAllHere({ scanned, here, visitedLocationId }: MoveAllHereProps): ReactNode {
  const session = useSession();
  const { move, isBusy, failure } = useMoveScanned({ visitedLocationId });
  const [isChoosing, setIsChoosing] = useState(false);
  const [latest] = scanned;
  if (latest === undefined) return null;

  // A move waits for the position, to tell if its target is far.
  const isLocating = scanned.some(({ sendStatus }) => sendStatus === 'locating');
  const count = countOf(scanned.length, 'asset');

  async function moveAllTo(target: NamedLocation): Promise<void> {
    const scans = scanned.map(({ scan }) => scan);
    if (!(await confirmIfAnyFar(session, scans, target))) return;
    setIsChoosing(false);
    move({ scanned, target });
  }

  return (
    <>
      {failure}
      <View style={styles.row}>
        <Text variant="small" style={styles.words}>
          {here
            ? `${count} not assigned to ${placeName(here.accountName, here.name)}`
            : `${count} not assigned to any location near you`}
        </Text>
        <Button
          label="Move all here"
          variant="secondary"
          busy={isBusy || isLocating}
          onPress={() => (here ? void moveAllTo(here) : setIsChoosing(true))}
        />
      </View>
      {isChoosing && (
        <LocationPicker
          title={`Move ${count} to`}
          near={pointOf(latest.scan)}
          onPick={(location) => void moveAllTo(location)}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { flexGrow: 1, flexBasis: 120 },
});
