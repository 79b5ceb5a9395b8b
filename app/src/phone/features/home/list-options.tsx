import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import type { HomeView, RouteChoice } from '../../store/member-choices.ts';
import type { Home } from '../../store/home/read-home.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';
import { ALL_ROUTES, OWN_ROUTES, RoutePicker } from './route-picker.tsx';

interface ListOptionsProps {
  title: string;
  home: Home;
  onChange: (view: HomeView) => void;
}

/** The list's heading: by asset or by location, and which route. With no routes, none is offered. */
export function ListOptions({ title, home, onChange }: ListOptionsProps): ReactNode {
  const { view, routes, ownRoutes, shownRoutes, lostRoute } = home;
  const [isPicking, setIsPicking] = useState(false);

  function pick(route: RouteChoice): void {
    setIsPicking(false);
    onChange({ ...view, route });
  }

  return (
    <View>
      <View style={styles.chips}>
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
        <Chip
          label="By location"
          icon={view.isByLocation ? Check : MapPin}
          isOn={view.isByLocation}
          onPress={() => onChange({ ...view, isByLocation: !view.isByLocation })}
        />
        {routes.length > 0 && (
          <View style={styles.route}>
            <Chip
              label={routesLabel(shownRoutes)}
              icon={Route}
              isOn={shownRoutes !== null}
              onPress={() => setIsPicking(true)}
            />
          </View>
        )}
      </View>
      {lostRoute !== null && (
        <Notice
          tone="neutral"
          title={`The route ${lostRoute} is gone`}
          message={`No location is on it any more, so ${ownRoutes.length > 0 ? 'your' : 'all'} routes are shown.`}
        >
          <Button label="Dismiss" variant="plain" onPress={() => pick('own')} />
        </Notice>
      )}
      {isPicking && (
        <RoutePicker
          routes={routes}
          ownRoutes={ownRoutes}
          chosen={view.route}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

function routesLabel(shownRoutes: string[] | null): string {
  const [first = ALL_ROUTES, second] = shownRoutes ?? [];
  return second === undefined ? first : OWN_ROUTES;
}

interface ChipProps {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onPress: () => void;
}

function Chip({ label, icon: Icon, isOn, onPress }: ChipProps): ReactNode {
  const palette = usePalette();
  const color = isOn ? palette.accent : palette.text;
  const colors = {
    backgroundColor: isOn ? palette.accentSoft : palette.surface,
    borderColor: isOn ? palette.accent : palette.border,
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isOn}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, colors]}>
        <Icon color={color} size={16} />
        <Text variant="small" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  title: { marginRight: space.xs },
  // A long route name is cut before it takes a line of its own.
  route: { flexBasis: 80, flexGrow: 1, alignItems: 'flex-start' },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
