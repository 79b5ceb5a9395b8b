import { useEffect, useState } from 'react';

/** Mantine gives the focus back when a modal closes, but not when it unmounts. */
export function useFocusReturn(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
      recoverLostFocus();
    };
  }, [opener]);
}

/** For a button that leaves the page once it has done its work. */
export function useFocusRecovery(): void {
  useEffect(() => recoverLostFocus, []);
}

/** Removing the focused button loses the focus, which sends a screen reader back to the top. */
function recoverLostFocus(): void {
  if (document.activeElement !== document.body) return;
  document.querySelector('main')?.focus({ preventScroll: true });
}
