import { useQuery } from '@tanstack/react-query';
import type { Action } from '@tracking/domain/permissions';
import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useId, type ReactNode } from 'react';
import { useCan, useSession } from '../../hooks/use-session.ts';
import type { Session } from '../../store/session.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { QueryFallback } from '../../ui/query-fallback.tsx';

interface FormRouteProps<Start> {
  title: string;
  needs: Action;
  /** Reads what the form starts from. Null when that record is gone. */
  read: (session: Session) => Promise<Start | null>;
  children: (start: Start) => ReactNode;
}

/** Reads only once, so that no download can change or close a form that is being filled in. */
export function FormRoute<Start>({
  title,
  needs,
  read,
  children,
}: FormRouteProps<Start>): ReactNode {
  const session = useSession();
  const isAllowed = useCan(needs);
  const start = useQuery({
    queryKey: ['formStart', useId()],
    queryFn: () => read(session),
    staleTime: Infinity,
    enabled: isAllowed,
  });

  return (
    <>
      <Stack.Screen options={{ title }} />
      {!isAllowed && <EmptyState icon={Lock} title="Ask your administrator for access." />}
      {isAllowed && start.data && children(start.data)}
      {isAllowed && !start.data && (
        <QueryFallback query={start}>
          <EmptyState icon={SearchX} title="This is no longer in your list" />
        </QueryFallback>
      )}
    </>
  );
}
