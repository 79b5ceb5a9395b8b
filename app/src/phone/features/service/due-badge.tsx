import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';

export const MAINTENANCE_DUE = 'Maintenance due';

export function DueBadge(): ReactNode {
  return <Badge tone="yellow" icon={CalendarClock} label={MAINTENANCE_DUE} />;
}
