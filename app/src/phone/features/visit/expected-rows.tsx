import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { useDevice } from '../../device/device-context.ts';
import type { ExpectedAsset } from '../../store/visit/read-checklist.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { IconRow, type IconRowProps } from '../../ui/icon-row.tsx';
import { usePalette } from '../../ui/theme.ts';
import { NonWorkingBadge } from '../assets/non-working-badge.tsx';
import { placeName } from '../locations/site-words.ts';
import { VERDICT_STYLES } from '../scanner/verdict-styles.ts';
import { DueBadge, MAINTENANCE_DUE } from '../service/due-badge.tsx';

const FAR_FROM_PIN = 'Scanned far from the pin';

interface AssetRowProps {
  asset: ExpectedAsset;
  onPress: () => void;
}

export function FoundRow({ asset, onPress }: AssetRowProps): ReactNode {
  const palette = usePalette();
  const isFar = asset.status === 'red';
  const spoken = [`Found: ${asset.name}, ${asset.code}`, ...needsOf(asset)];
  if (isFar) spoken.push(FAR_FROM_PIN);

  return (
    <ExpectedRow
      asset={asset}
      icon={CircleCheck}
      iconColor={palette.status[asset.status].strong}
      spokenLabel={spoken.join('. ')}
      onPress={onPress}
    >
      {isFar && <Badge {...VERDICT_STYLES.wrongPlace} label={FAR_FROM_PIN} />}
    </ExpectedRow>
  );
}

export function ToFindRow({ asset, onPress }: AssetRowProps): ReactNode {
  const palette = usePalette();
  const spoken = [`To find: ${asset.name}, ${asset.code}`, ...needsOf(asset)];
  return (
    <ExpectedRow
      asset={asset}
      icon={CircleDashed}
      iconColor={palette.borderStrong}
      spokenLabel={spoken.join('. ')}
      onPress={onPress}
    />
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
    <IconRow
      icon={Truck}
      iconColor={palette.textMuted}
      title={name}
      subtitle={`${code} · Now at ${placeName(accountName, locationName)}`}
      spokenLabel={`Picked up: ${name}, ${code}`}
      onPress={onPress}
    />
  );
}

function needsOf({ working, isDue }: ExpectedAsset): string[] {
  const needs: string[] = [];
  if (!working) needs.push('Non-working');
  if (isDue) needs.push(MAINTENANCE_DUE);
  return needs;
}

interface NotFoundRowProps {
  asset: ExpectedAsset;
  isChecked: boolean;
  onToggle: () => void;
}

export function NotFoundRow({ asset, isChecked, onToggle }: NotFoundRowProps): ReactNode {
  const palette = usePalette();
  const { red } = palette.status;
  return (
    <ExpectedRow
      asset={asset}
      icon={isChecked ? SquareCheck : Square}
      iconColor={isChecked ? red.strong : palette.borderStrong}
      backgroundColor={isChecked ? red.soft : undefined}
      spokenLabel={`Report ${asset.name}, ${asset.code}`}
      isChecked={isChecked}
      onPress={onToggle}
    />
  );
}

interface ExpectedRowProps extends Omit<IconRowProps, 'title' | 'subtitle'> {
  asset: ExpectedAsset;
  /** Further badges. */
  children?: ReactNode;
}

function ExpectedRow({ asset, children, ...row }: ExpectedRowProps): ReactNode {
  const { clock } = useDevice();
  const { name, code, lastScannedAt } = asset;
  const seen = lastScannedAt
    ? `Seen ${formatTimeAgo(lastScannedAt, clock.now())}`
    : 'Never scanned';
  return (
    <IconRow {...row} title={name} subtitle={`${code} · ${seen}`}>
      <BadgeRow>
        {!asset.working && <NonWorkingBadge />}
        {children}
        {asset.isDue === 1 && <DueBadge />}
      </BadgeRow>
    </IconRow>
  );
}
