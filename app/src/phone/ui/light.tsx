import { describeLight, type DescribedLight } from '@tracking/domain/light';
import type { Status } from '@tracking/domain/schemas/tracking';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useDistanceUnit } from '../hooks/use-session.ts';
import { Badge } from './badge.tsx';

export const STATUS_ICONS: Record<Status, LucideIcon> = {
  green: CircleCheck,
  yellow: Clock,
  red: TriangleAlert,
};

/** A colour, a shape and the reason in words. */
export function Light({ of }: { of: DescribedLight }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const reason = describeLight(of, distanceUnit);
  return (
    <Badge
      tone={of.status}
      icon={STATUS_ICONS[of.status]}
      label={reason}
      quiet={of.status === 'green'}
      spokenLabel={`${STATUS_NAMES[of.status]}: ${reason}`}
    />
  );
}
