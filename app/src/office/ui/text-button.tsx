import { Anchor } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';

type TextButtonProps = Pick<
  ComponentProps<'button'>,
  'aria-expanded' | 'aria-haspopup' | 'aria-label' | 'children' | 'onClick'
>;

/** A lesser action, which looks like a link so that it does not compete with the main one. */
export function TextButton(props: TextButtonProps): ReactNode {
  return (
    <Anchor
      component="button"
      type="button"
      size="sm"
      lh="1.5rem"
      w="fit-content"
      ta="start"
      {...props}
    />
  );
}
