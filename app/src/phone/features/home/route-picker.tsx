import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { RouteChoice } from '../../store/member-choices.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';

export const ALL_ROUTES = 'All routes';
export const OWN_ROUTES = 'My routes';

interface RoutePickerProps {
  routes: string[];
  /** The routes that the member drives. */
  ownRoutes: string[];
  chosen: RouteChoice;
  onPick: (route: RouteChoice) => void;
  onCancel: () => void;
}

export function RoutePicker({
  routes,
  ownRoutes,
  chosen,
  onPick,
  onCancel,
}: RoutePickerProps): ReactNode {
  const isDriver = ownRoutes.length > 0;
  // For a member who drives nothing, `own` shows all routes, until the day they are given one.
  const general: RouteChoice[] = isDriver ? ['own', 'all'] : ['own'];

  function labelOf(choice: RouteChoice): string {
    if (typeof choice === 'object') return choice.name;
    return choice === 'own' && isDriver ? OWN_ROUTES : ALL_ROUTES;
  }

  return (
    <Sheet title="Choose a route" onCancel={onCancel}>
      <Screen>
        <FlatList
          keyboardShouldPersistTaps="handled"
          data={[...general, ...routes.map((name) => ({ name }))]}
          keyExtractor={(choice) => JSON.stringify(choice)}
          renderItem={({ item: choice }) => (
            <ListRow
              title={labelOf(choice)}
              subtitle={choice === 'own' ? ownRoutes.join(', ') : null}
              detail={labelOf(choice) === labelOf(chosen) ? 'Chosen' : null}
              onPress={() => onPick(choice)}
            />
          )}
        />
      </Screen>
    </Sheet>
  );
}
