import type { DistanceUnit } from '@tracking/domain/distance';
import { can, type Action } from '@tracking/domain/permissions';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from '../store/session.ts';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession is for the signed-in routes.');
  return session;
}

export function useSessionState<T>(select: (state: SessionState) => T): T {
  return useStore(useSession().state, select);
}

export function useCan(action: Action): boolean {
  return useSessionState(({ member }) => can(member, action));
}

export function useDistanceUnit(): DistanceUnit {
  return useSessionState(({ company }) => company.distanceUnit);
}
