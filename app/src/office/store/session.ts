import type { Session } from '@tracking/domain/schemas/auth';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const STORAGE_KEY = 'office-session';

interface SessionState {
  session: Session | null;
  /** The server ended the last session, so the sign-in page should say so. */
  wasEndedByServer: boolean;
}

const signedOut: SessionState = { session: null, wasEndedByServer: false };

export const useSessionStore = create(persist(() => signedOut, { name: STORAGE_KEY }));

// Fires in the other tabs, so that all of them sign in and out together.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) void useSessionStore.persist.rehydrate();
});

export function storeSession(session: Session): void {
  useSessionStore.setState({ session, wasEndedByServer: false });
}

export function forgetSession(): void {
  useSessionStore.setState(signedOut);
}

/** A 401 can arrive after a new sign-in, so end only the session whose token was refused. */
export function forgetRefusedSession(token: string): void {
  if (useSessionStore.getState().session?.token !== token) return;
  useSessionStore.setState({ session: null, wasEndedByServer: true });
}
