import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { isServiceDue } from '@tracking/domain/service';
import { useSession } from '../../hooks/use-session.ts';
import { todayOf } from '../../store/cache/service-sql.ts';

export function useIsDue({ serviceDueOn }: AssetWithStatus): boolean {
  return isServiceDue(serviceDueOn, todayOf(useSession()));
}
