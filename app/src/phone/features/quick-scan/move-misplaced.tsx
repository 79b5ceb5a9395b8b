import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { findMisplaced } from '../../store/find-misplaced.ts';
import { readLatestOutcomes } from '../../store/scan-outcomes.ts';
import { usePalette } from '../../ui/theme.ts';
import { MoveAllHere } from '../moving/move-all-here.tsx';

/** Move all here, for what a quick scan has found at a location that it is not assigned to. */
export function MoveMisplaced({ scanIds }: { scanIds: string[] }): ReactNode {
  const { surface, border } = usePalette();
  const canMove = useCan('moveAssets');
  const { data } = useLocalQuery(['misplaced', scanIds], async (session) =>
    findMisplaced(session, await readLatestOutcomes(session, scanIds)),
  );
  if (!canMove || !data?.scanned.length) return null;

  const [nearest = null] = data.inRange;
  const here = data.inRange.length === 1 ? nearest : null;
  return (
    <View style={[styles.bar, { backgroundColor: surface, borderColor: border }]}>
      <MoveAllHere scanned={data.scanned} here={here} visitedLocationId={null} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
