import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import type { DueListView } from '../../store/cache/saved-values.ts';
import type { Home } from '../../store/read-home.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';
import { ALL_ROUTES, RoutePicker } from './route-picker.tsx';

interface ListOptionsProps {
  home: Home;
  onChange: (view: DueListView) => void;
}

/** By asset or by location, and which route. A company that uses no routes is offered none. */
export function ListOptions({ home, onChange }: ListOptionsProps): ReactNode {
  const { view, routes, lostRoute } = home;
  const [isPicking, setIsPicking] = useState(false);

  function pick(route: string | null): void {
    setIsPicking(false);
    onChange({ ...view, route });
  }

  return (
    <>
      <View style={styles.chips}>
        <Chip
          label="By location"
          icon={view.isByLocation ? Check : MapPin}
          isOn={view.isByLocation}
          onPress={() => onChange({ ...view, isByLocation: !view.isByLocation })}
        />
        {routes.length > 0 && (
          <Chip
            label={view.route ?? ALL_ROUTES}
            icon={Route}
            isOn={view.route !== null}
            onPress={() => setIsPicking(true)}
          />
        )}
      </View>
      {lostRoute !== null && (
        <Notice
          tone="neutral"
          title={`The route ${lostRoute} is gone`}
          message="No location is on it any more, so all routes are shown."
        >
          <Button label="Dismiss" variant="plain" onPress={() => pick(null)} />
        </Notice>
      )}
      {isPicking && (
        <RoutePicker
          routes={routes}
          chosen={view.route}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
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
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
