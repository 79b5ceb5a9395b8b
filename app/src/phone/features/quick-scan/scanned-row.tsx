import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useCan } from '../../hooks/use-session.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Button } from '../../ui/button.tsx';
import { usePalette } from '../../ui/theme.ts';
import { FormerOwnerButton } from '../former-codes/former-owner-button.tsx';
import { OutcomeRow } from '../scanner/outcome-row.tsx';
import { ConfirmSite, couldSetPin } from './confirm-site.tsx';
import { MoveHere } from './move-here.tsx';

interface ScannedRowProps {
  outcome: ScanOutcome;
  onPress?: () => void;
}

/** A scan's outcome, with a button to fix it if the member has the permission. */
export function ScannedRow({ outcome, onPress }: ScannedRowProps): ReactNode {
  const palette = usePalette();
  const canAdd = useCan('editAssets');
  const canMove = useCan('moveAssets');
  const { formerOwner } = outcome;
  const isAddable = outcome.verdict === 'unknown' && canAdd;
  const isReplacedSticker = formerOwner?.deletedAt === null;
  const style = [styles.action, { backgroundColor: palette.surface, borderColor: palette.border }];

  return (
    <View>
      <OutcomeRow outcome={outcome} onPress={onPress} />
      {(isAddable || isReplacedSticker) && (
        <View style={style}>
          {formerOwner && <FormerOwnerButton asset={formerOwner} />}
          {isAddable && <AddAsset outcome={outcome} />}
        </View>
      )}
      {outcome.verdict === 'elsewhere' && outcome.asset && canMove && (
        <View style={style}>
          <MoveHere asset={outcome.asset} stored={outcome} />
        </View>
      )}
      {outcome.asset && couldSetPin(outcome.asset, outcome.scan) && (
        <View style={style}>
          <ConfirmSite asset={outcome.asset} scan={outcome.scan} />
        </View>
      )}
    </View>
  );
}

function AddAsset({ outcome: { scan } }: ScannedRowProps): ReactNode {
  const router = useRouter();
  const params = { scanId: scan.id };
  return (
    <Button
      label="Add asset"
      variant="secondary"
      onPress={() => router.navigate({ pathname: '/asset-form', params })}
    />
  );
}

const styles = StyleSheet.create({
  // Drawn as part of the row, but outside it, since a screen reader takes a row as one element.
  action: {
    alignItems: 'flex-start',
    gap: space.sm,
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
