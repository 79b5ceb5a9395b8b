import { useEffect, useRef, type RefObject } from 'react';

/** Scrolls the field with an error into view. Returns the ref to put on the form. */
export function useScrollToMarkedField(
  problem: string | undefined,
): RefObject<HTMLFormElement | null> {
  const form = useRef<HTMLFormElement>(null);

  useEffect(() => {
    if (problem === undefined) return;
    const field = form.current?.querySelector<HTMLElement>('[aria-invalid="true"]');
    if (!field) return;
    field.scrollIntoView({ block: 'center' });
    // Focusing a drop-down would open it over its own error message.
    if (!field.hasAttribute('aria-haspopup')) field.focus({ preventScroll: true });
  }, [problem]);

  return form;
}
