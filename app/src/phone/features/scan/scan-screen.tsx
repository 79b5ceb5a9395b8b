import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../../common/tokens.ts';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { InstallSignature } from '../receipts/install-signature.tsx';
import { OutcomeRow } from '../scanner/outcome-row.tsx';
import { LocationNotice, NotSavedNotice } from '../scanner/scanner-notices.tsx';
import { useOutcomes } from '../scanner/use-outcomes.ts';
import { useSensors } from '../scanner/use-sensors.ts';
import { Viewfinder } from '../scanner/viewfinder.tsx';
import { AssetCard } from './asset-card.tsx';
import { UnknownTagCard } from './unknown-tag-card.tsx';
import { useSingleScan } from './use-single-scan.ts';

export function ScanScreen(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { cameraAccess, position } = useSensors();
  const { card, cardPosition, lastScanId, hasSaveFailed, read, keepIgnoring, ...onCard } =
    useSingleScan(position);
  const outcomes = useOutcomes(lastScanId === null ? [] : [lastScanId]);
  const lastOutcome = outcomes.data?.find(({ scan }) => scan.id === lastScanId);

  return (
    <Screen edges={[]}>
      <Viewfinder
        access={cameraAccess}
        onReading={read}
        onInView={keepIgnoring}
        isCovered={card !== null}
        bottomInset={insets.bottom}
      >
        <LocationNotice position={position} />
        {card === null && hasSaveFailed && <NotSavedNotice />}
        {card === null && lastOutcome && (
          <View style={[styles.saved, { backgroundColor: palette.surfaceMuted }]}>
            <Text variant="label" muted style={styles.savedTitle}>
              Saved
            </Text>
            <OutcomeRow outcome={lastOutcome} />
          </View>
        )}
        {card === null && lastOutcome?.scan.kind === 'move' && (
          <InstallSignature key={lastScanId} move={lastOutcome.scan} />
        )}
      </Viewfinder>
      {card?.match && (
        <AssetCard
          match={card.match}
          reading={card.reading}
          position={cardPosition}
          hasSaveFailed={hasSaveFailed}
          onDecide={onCard.decide}
          onSwapped={onCard.finishSwap}
          onClose={onCard.dismiss}
        />
      )}
      {card?.match === null && (
        <UnknownTagCard
          code={card.reading.rawCode}
          outcome={lastOutcome}
          onClose={onCard.dismiss}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  saved: { borderRadius: radius.md, overflow: 'hidden' },
  savedTitle: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
