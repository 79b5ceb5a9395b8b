import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';

export const ALL_ROUTES = 'All routes';

interface RoutePickerProps {
  routes: string[];
  /** Null is all routes. */
  chosen: string | null;
  onPick: (route: string | null) => void;
  onCancel: () => void;
}

export function RoutePicker({ routes, chosen, onPick, onCancel }: RoutePickerProps): ReactNode {
  return (
    <Sheet title="Choose a route" onCancel={onCancel}>
      <Screen>
        <FlatList
          keyboardShouldPersistTaps="handled"
          data={[null, ...routes]}
          keyExtractor={(route) => route ?? ''}
          renderItem={({ item: route }) => (
            <ListRow
              title={route ?? ALL_ROUTES}
              detail={route === chosen ? 'Chosen' : null}
              onPress={() => onPick(route)}
            />
          )}
        />
      </Screen>
    </Sheet>
  );
}
