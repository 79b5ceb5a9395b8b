import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';

export function NonWorkingBadge(): ReactNode {
  return <Badge tone="red" solid icon={Wrench} label="Non-working" />;
}
