import type { Point } from '@tracking/domain/distance';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { searchLocations, type NamedLocation } from '../../store/cache/read-locations.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { LocationRow } from './location-row.tsx';
import { useFirstPoint } from './use-first-point.ts';

const PAGE_SIZE = 50;

interface LocationPickerProps {
  title: string;
  near: Point | null;
  /** A location that is not on offer. */
  exceptId?: string;
  onPick: (location: NamedLocation) => void;
  onCancel: () => void;
}

export function LocationPicker({
  title,
  near,
  exceptId,
  onPick,
  onCancel,
}: LocationPickerProps): ReactNode {
  const here = useFirstPoint(near);
  const [text, setText] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const search = { text, near: here, limit };
  const locations = useLocalQuery(['locations', search], (session) =>
    searchLocations(session, search),
  );

  function showMore(): void {
    if (locations.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return (
    <Sheet title={title} onCancel={onCancel}>
      <Screen>
        <View style={styles.search}>
          <TextField
            label="Search locations"
            placeholder="Account, location or address"
            value={text}
            onChangeText={setText}
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
          />
        </View>
        <FlatList
          data={locations.data?.filter((location) => location.id !== exceptId)}
          renderItem={({ item }) => <LocationRow location={item} from={here} onPress={onPick} />}
          onEndReached={showMore}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListEmptyComponent={
            <QueryFallback query={locations}>
              <EmptyState
                icon={Search}
                title="No other location found"
                message="Try part of an account's name or of an address."
              />
            </QueryFallback>
          }
        />
      </Screen>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: space.lg } });
