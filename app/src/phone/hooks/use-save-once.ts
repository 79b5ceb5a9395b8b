import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

interface SaveOnce<Saved> {
  save: (write: () => Promise<Saved>) => void;
  isBusy: boolean;
  error: Error | null;
}

/** Runs one write, however often its button is tapped. Only a failure allows another try. */
export function useSaveOnce<Saved>(onSaved: (saved: Saved) => void): SaveOnce<Saved> {
  // A ref, since a double tap comes sooner than the next render.
  const hasStarted = useRef(false);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (write: () => Promise<Saved>) => write(),
    onSuccess: (saved) => onSaved(saved),
    onError() {
      hasStarted.current = false;
    },
  });

  function save(write: () => Promise<Saved>): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    mutate(write);
  }

  return { save, isBusy: isPending || isSuccess, error };
}
