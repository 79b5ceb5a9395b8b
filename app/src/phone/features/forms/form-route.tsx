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

interface FormRouteProps<InitialData> {
  title: string;
  needs: Action;
  /** Reads what the form starts from. Null when that record is gone. */
  read: (session: Session) => Promise<InitialData | null>;
  children: (initial: InitialData) => ReactNode;
}

/** Reads only once, so that no download can change or close a form that is being filled in. */
export function FormRoute<InitialData>({
  title,
  needs,
  read,
  children,
}: FormRouteProps<InitialData>): ReactNode {
  const session = useSession();
  const isAllowed = useCan(needs);
  const initial = useQuery({
    queryKey: ['formStart', useId()],
    queryFn: () => read(session),
    staleTime: Infinity,
    enabled: isAllowed,
  });

  return (
    <>
      <Stack.Screen options={{ title }} />
      {!isAllowed && <EmptyState icon={Lock} title="Ask your administrator for access." />}
      {isAllowed && initial.data && children(initial.data)}
      {isAllowed && !initial.data && (
        <QueryFallback query={initial}>
          <EmptyState icon={SearchX} title="This is no longer in your list" />
        </QueryFallback>
      )}
    </>
  );
}
