import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import type { ExpectedAsset } from '../../store/visit/read-checklist.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';
import { NonWorkingBadge } from '../assets/non-working-badge.tsx';
import { placeName } from '../locations/site-words.ts';
import { VERDICT_STYLES } from '../scanner/verdict-styles.ts';
import { DueBadge, MAINTENANCE_DUE } from '../service/due-badge.tsx';

const FAR_FROM_PIN = 'Scanned far from the pin';

interface ExpectedRowProps {
  asset: ExpectedAsset;
  onPress: () => void;
}

export function FoundRow({ asset, onPress }: ExpectedRowProps): ReactNode {
  const palette = usePalette();
  const isFar = asset.status === 'red';
  const spoken = [`Found: ${asset.name}, ${asset.code}`, ...needsOf(asset)];
  if (isFar) spoken.push(FAR_FROM_PIN);

  return (
    <PressableRow label={spoken.join('. ')} onPress={onPress}>
      <Content asset={asset} icon={CircleCheck} color={palette.status[asset.status].strong}>
        {isFar && <Badge {...VERDICT_STYLES.wrongPlace} label={FAR_FROM_PIN} />}
      </Content>
    </PressableRow>
  );
}

export function ToFindRow({ asset, onPress }: ExpectedRowProps): ReactNode {
  const palette = usePalette();
  const spoken = [`To find: ${asset.name}, ${asset.code}`, ...needsOf(asset)];
  return (
    <PressableRow label={spoken.join('. ')} onPress={onPress}>
      <Content asset={asset} icon={CircleDashed} color={palette.borderStrong} />
    </PressableRow>
  );
}

export function PickedUpRow({
  asset: { name, code, accountName, locationName },
  onPress,
}: {
  asset: AssetWithStatus;
  onPress: () => void;
}): ReactNode {
  const palette = usePalette();
  return (
    <PressableRow label={`Picked up: ${name}, ${code}`} onPress={onPress}>
      <Truck color={palette.textMuted} size={24} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" muted>
          {code} · Now at {placeName(accountName, locationName)}
        </Text>
      </View>
    </PressableRow>
  );
}

function needsOf({ working, isDue }: ExpectedAsset): string[] {
  const needs: string[] = [];
  if (!working) needs.push('Non-working');
  if (isDue) needs.push(MAINTENANCE_DUE);
  return needs;
}

interface PressableRowProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function PressableRow({ label, onPress, children }: PressableRowProps): ReactNode {
  const palette = usePalette();
  const style = useRowStyle();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: palette.surfaceMuted }]}
    >
      {children}
    </Pressable>
  );
}

interface NotFoundRowProps {
  asset: ExpectedAsset;
  isChecked: boolean;
  onToggle: () => void;
}

export function NotFoundRow({ asset, isChecked, onToggle }: NotFoundRowProps): ReactNode {
  const palette = usePalette();
  const style = useRowStyle();
  const { red } = palette.status;
  return (
    <Pressable
      role="checkbox"
      aria-label={`Report ${asset.name}, ${asset.code}`}
      aria-checked={isChecked}
      onPress={onToggle}
      style={({ pressed }) => [
        style,
        isChecked && { backgroundColor: red.soft },
        pressed && { backgroundColor: palette.surfaceMuted },
      ]}
    >
      <Content
        asset={asset}
        icon={isChecked ? SquareCheck : Square}
        color={isChecked ? red.strong : palette.borderStrong}
      />
    </Pressable>
  );
}

interface ContentProps {
  asset: ExpectedAsset;
  icon: LucideIcon;
  color: string;
  /** Further badges. */
  children?: ReactNode;
}

function Content({ asset, icon: Icon, color, children }: ContentProps): ReactNode {
  const { clock } = useDevice();
  const { name, code, lastScannedAt } = asset;
  const seen = lastScannedAt
    ? `Seen ${formatTimeAgo(lastScannedAt, clock.now())}`
    : 'Never scanned';
  return (
    <>
      <Icon color={color} size={24} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="small" muted>
          {code} · {seen}
        </Text>
        <BadgeRow>
          {!asset.working && <NonWorkingBadge />}
          {children}
          {asset.isDue === 1 && <DueBadge />}
        </BadgeRow>
      </View>
    </>
  );
}

function useRowStyle(): StyleProp<ViewStyle> {
  const palette = usePalette();
  return [styles.row, { backgroundColor: palette.surface, borderColor: palette.border }];
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1 },
});
