import { useEffect, useState } from 'react';

/** Mantine gives the focus back when a modal closes, but not when it unmounts. */
export function useFocusReturn(): void {
  const [opener] = useState(document.activeElement);
  useEffect(() => {
    return () => {
      if (opener instanceof HTMLElement) opener.focus();
      catchDroppedFocus();
    };
  }, [opener]);
}

/** A button that leaves with its row drops the focus, and a screen reader would start over. */
export function catchDroppedFocus(): void {
  if (document.activeElement !== document.body) return;
  document.querySelector('main')?.focus({ preventScroll: true });
}
