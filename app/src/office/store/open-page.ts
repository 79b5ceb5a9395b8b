import { router } from 'expo-router';
import { createStore } from 'zustand';

interface LeaveGuard {
  /** Set by a page with unsaved input, which calls `leave` if the user agrees to lose it. */
  ask: ((leave: () => void) => void) | null;
}

export const leaveGuard = createStore<LeaveGuard>(() => ({ ask: null }));

export function openPage(href: string): void {
  const { ask } = leaveGuard.getState();
  const isThisPage = new URL(href, window.location.href).pathname === window.location.pathname;
  if (ask && !isThisPage) ask(() => router.navigate(href));
  else router.navigate(href);
}
