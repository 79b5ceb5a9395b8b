import { useRouter } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { countNeedingService, type ServiceCounts } from '../../store/cache/read-service-list.ts';
import { Button } from '../../ui/button.tsx';

/** Home's way to the Service list. It shows nothing while that is empty. */
export function ServiceLink(): ReactNode {
  const router = useRouter();
  const { data: counts } = useLocalQuery(['serviceCounts'], countNeedingService);
  if (counts === undefined || counts.broken + counts.due === 0) return null;

  return (
    <Button
      label={`Service: ${describeCounts(counts)}`}
      icon={Wrench}
      variant="secondary"
      onPress={() => router.navigate('/service')}
    />
  );
}

function describeCounts({ broken, due }: ServiceCounts): string {
  const parts: string[] = [];
  if (broken > 0) parts.push(`${broken.toLocaleString()} non-working`);
  if (due > 0) parts.push(`${due.toLocaleString()} due`);
  return parts.join(', ');
}
