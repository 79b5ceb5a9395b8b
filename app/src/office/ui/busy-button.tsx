import { Button, Loader, type ButtonProps, type ElementProps } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';

type BusyButtonProps = ButtonProps & ElementProps<'button', keyof ButtonProps>;

/** Use it for a button with `loading`. Mantine's own is then disabled, which drops the focus. */
export function BusyButton({
  loading,
  leftSection,
  onClick,
  ...button
}: BusyButtonProps): ReactNode {
  function press(event: MouseEvent<HTMLButtonElement>): void {
    // This also stops Enter in a field from submitting the form again.
    if (loading) event.preventDefault();
    else onClick?.(event);
  }

  return (
    <Button
      {...button}
      aria-disabled={loading}
      leftSection={loading ? <Loader size={13} color="currentColor" /> : leftSection}
      onClick={press}
    />
  );
}
