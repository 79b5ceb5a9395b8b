import { create } from 'zustand';

const SHOWN_FOR_MS = 5000;

/** The confirmation message of the last save, kept for a few seconds. */
export const useConfirmation = create<{ message: string | null }>(() => ({ message: null }));

let timer: number | undefined;

export function showConfirmation(message: string): void {
  useConfirmation.setState({ message });
  window.clearTimeout(timer);
  timer = window.setTimeout(() => useConfirmation.setState({ message: null }), SHOWN_FOR_MS);
}
