import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { Fix } from '../../device/device.ts';
import { useCan, useSession } from '../../hooks/use-session.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Button } from '../../ui/button.tsx';
import { usePalette } from '../../ui/theme.ts';
import { OutcomeRow } from '../scanner/outcome-row.tsx';
import { saveScan } from '../scanner/save-scan.ts';
import { NotSavedNotice } from '../scanner/scanner-notices.tsx';

interface ScannedRowProps {
  outcome: ScanOutcome;
  /** Without one, a move waits for a fix of its own. */
  fix?: Fix | null;
}

/** What came of a scan, with the way to put it right for a member who may. */
export function ScannedRow({ outcome, fix }: ScannedRowProps): ReactNode {
  const palette = usePalette();
  const canAdd = useCan('editAssets');
  const canMove = useCan('moveAssets');
  const style = [styles.action, { backgroundColor: palette.surface, borderColor: palette.border }];

  return (
    <View>
      <OutcomeRow outcome={outcome} />
      {outcome.verdict === 'unknown' && canAdd && (
        <View style={style}>
          <AddAsset outcome={outcome} />
        </View>
      )}
      {outcome.verdict === 'elsewhere' && canMove && (
        <View style={style}>
          <MoveHere outcome={outcome} fix={fix} />
        </View>
      )}
    </View>
  );
}

function AddAsset({ outcome: { scan } }: ScannedRowProps): ReactNode {
  const router = useRouter();
  const params = { scanId: scan.clientId };
  return (
    <Button
      label="Add asset"
      variant="secondary"
      onPress={() => router.navigate({ pathname: '/asset-form', params })}
    />
  );
}

function MoveHere({ outcome: { scan, asset }, fix = null }: ScannedRowProps): ReactNode {
  const session = useSession();
  const { rawCode, typed, locationId } = scan;
  const move = useMutation({
    mutationFn: () =>
      saveScan(session, { kind: 'move', assetId: asset?.id, rawCode, typed, locationId }, fix),
  });
  return (
    <>
      {move.isError && <NotSavedNotice />}
      <Button
        label="Move here"
        variant="secondary"
        busy={move.isPending || move.isSuccess}
        onPress={move.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Beside the row for a screen reader, which takes a row as one thing, and part of it for the eye.
  action: {
    alignItems: 'flex-start',
    gap: space.sm,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
