import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import { readChecklist, type Checklist } from '../../store/visit/read-checklist.ts';

export function useChecklist(visit: Visit): UseQueryResult<Checklist> {
  return useLocalQuery(['checklist', visit.locationId, visit.startedAt], (session) =>
    readChecklist(session, visit),
  );
}
