import { countOf } from '@tracking/domain/text';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useCameraInSheet } from '../../hooks/use-camera-turn.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readMyVan } from '../../store/my-van.ts';
import type { MatchedOutcome } from '../../store/scan-outcomes.ts';
import { Button } from '../../ui/button.tsx';
import { CheckRow } from '../../ui/check-row.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { VanPicker } from '../swap/van-picker.tsx';
import { useMoveScanned } from './use-move-scanned.tsx';

interface PickUpSheetProps {
  scanned: MatchedOutcome[];
  /** The assets that start out selected. */
  suggestedIds: string[];
  visitedLocationId: string | null;
  onClose: () => void;
}

/** Sends the selected assets to the member's van, which it asks for the first time. */
export function PickUpSheet({
  scanned,
  suggestedIds,
  visitedLocationId,
  onClose,
}: PickUpSheetProps): ReactNode {
  const { data: van, isPending } = useLocalQuery(['pickUpVan'], readMyVan);
  const { move, isBusy, failure } = useMoveScanned({ visitedLocationId, onMoved: onClose });
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set(suggestedIds));
  const [isChoosingVan, setIsChoosingVan] = useState(false);
  // Otherwise the camera under the sheet would go on saving the stickers that it sees.
  useCameraInSheet();

  const offered = scanned.filter(({ asset }) => asset.locationId !== van?.id);
  const selected = offered.filter(({ asset }) => selectedIds.has(asset.id));
  const areAllSelected = selected.length === offered.length;

  function toggle(id: string): void {
    const next = new Set(selectedIds);
    if (!next.delete(id)) next.add(id);
    setSelectedIds(next);
  }

  function toggleAll(): void {
    setSelectedIds(new Set(areAllSelected ? [] : offered.map(({ asset }) => asset.id)));
  }

  const footer = (
    <>
      {failure}
      {!van && (
        <Button
          label="Choose my van or storage"
          large
          busy={isPending}
          onPress={() => setIsChoosingVan(true)}
        />
      )}
      {van && selected.length > 0 && (
        <Button
          label={`Pick up ${countOf(selected.length, 'asset')}`}
          large
          busy={isBusy}
          onPress={() => move({ scanned: selected, target: van })}
        />
      )}
      {van && selected.length === 0 && <Text muted>Select what goes to {van.name}.</Text>}
    </>
  );

  const header = (
    <>
      {van && <LinkRow name="Goes to" value={van.name} onPress={() => setIsChoosingVan(true)} />}
      <View style={styles.prompt}>
        <Text variant="small" muted style={styles.promptWords}>
          Only what you have scanned is listed.
        </Text>
        {offered.length > 1 && (
          <Button
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="plain"
            onPress={toggleAll}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet title="Pick up" onCancel={onClose}>
      <Screen footer={footer}>
        <FlatList
          keyboardShouldPersistTaps="handled"
          data={offered}
          keyExtractor={({ asset }) => asset.id}
          renderItem={({ item: { asset } }) => (
            <CheckRow
              title={asset.name}
              subtitle={asset.code}
              isChecked={selectedIds.has(asset.id)}
              onToggle={() => toggle(asset.id)}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState
              icon={PackageCheck}
              title="Nothing to pick up"
              message="All that you scanned is in your van already."
            />
          }
        />
      </Screen>
      {isChoosingVan && <VanPicker onClose={() => setIsChoosingVan(false)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  promptWords: { flex: 1, paddingVertical: space.md },
});
