import { formatDistance, isGoodFix } from '@tracking/domain/distance';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { Fix } from '../../device/device.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';

interface MoveSuggestionsProps {
  fix: Fix | null;
  assignedId: string;
  onMove: (location: NamedLocation) => void;
}

/** Offers the other locations where the sticker was read, unless the assigned one is nearest of all. */
export function MoveSuggestions({ fix, assignedId, onMove }: MoveSuggestionsProps): ReactNode {
  const here = fix && isGoodFix(fix.accuracyM) ? fix : null;
  const { data: inRange = [] } = useLocalQuery(['locationsAt', here], async (session) =>
    here ? listLocationsAt(session, here) : [],
  );
  const [nearest] = inRange;
  if (nearest === undefined || nearest.id === assignedId) return null;

  const others = inRange.filter((location) => location.id !== assignedId);
  if (others.length === 1) {
    return (
      <Button
        label={`Move to ${fullPlaceName(nearest.accountName, nearest.name)}`}
        variant="secondary"
        onPress={() => onMove(nearest)}
      />
    );
  }
  return (
    <View style={styles.choices}>
      <Text variant="label" muted role="heading">
        Move to one of {others.length} locations near you
      </Text>
      {others.map((location) => (
        <Button
          key={location.id}
          label={`${fullPlaceName(location.accountName, location.name)} (${formatDistance(location.distanceM)})`}
          variant="secondary"
          onPress={() => onMove(location)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.sm } });
