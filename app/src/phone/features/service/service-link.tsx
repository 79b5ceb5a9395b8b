import { useRouter } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { countNeedingService } from '../../store/cache/read-service-list.ts';
import { Button } from '../../ui/button.tsx';

/** Home's way to the Service list. It shows nothing while that is empty. */
export function ServiceLink(): ReactNode {
  const router = useRouter();
  const mayService = useCan('serviceAssets');
  const { data: count = 0 } = useLocalQuery(['serviceCount', mayService], async (session) =>
    mayService ? countNeedingService(session) : 0,
  );
  if (count === 0) return null;

  return (
    <Button
      label={`Service (${count.toLocaleString()})`}
      icon={Wrench}
      variant="plain"
      onPress={() => router.navigate('/service')}
    />
  );
}
