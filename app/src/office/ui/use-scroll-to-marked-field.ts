import { useEffect, useRef, type RefObject } from 'react';

/** Brings the field that a form's problem is about into view. Gives the ref for the form. */
export function useScrollToMarkedField(
  problem: string | undefined,
): RefObject<HTMLFormElement | null> {
  const form = useRef<HTMLFormElement>(null);

  useEffect(() => {
    if (problem === undefined) return;
    const field = form.current?.querySelector<HTMLElement>('[aria-invalid="true"]');
    if (!field) return;
    field.scrollIntoView({ block: 'center' });
    // With the focus, a drop-down would open over its own message.
    if (!field.hasAttribute('aria-haspopup')) field.focus({ preventScroll: true });
  }, [problem]);

  return form;
}
