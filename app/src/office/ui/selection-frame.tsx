import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useRef, type ReactNode } from 'react';
import classes from './selection-frame.module.css';

interface SelectionFrameProps {
  /** Such as "3 selected". */
  status: string;
  /** The buttons, with the main one last. */
  children: ReactNode;
}

/** The bar of what can be done with the ticked rows. Enter jumps to it from a row, and Escape back. */
export function SelectionFrame({ status, children }: SelectionFrameProps): ReactNode {
  const bar = useRef<HTMLElement>(null);
  const leftCheckbox = useRef<HTMLElement>(null);

  useWindowEvent('keydown', (event) => {
    const { key, target } = event;
    if (bar.current === null || !(target instanceof HTMLElement)) return;

    if (key === 'Enter' && target.matches('table [type=checkbox]')) {
      // Or the same key would go on to press the button.
      event.preventDefault();
      leftCheckbox.current = target;
      [...bar.current.querySelectorAll<HTMLElement>('button:enabled')].at(-1)?.focus();
    }
    if (key === 'Escape' && bar.current.contains(target)) leftCheckbox.current?.focus();
  });

  return (
    <section ref={bar} aria-label="Selection" className={classes.bar}>
      <span className={classes.hint}>Enter jumps to these buttons, and Escape back</span>
      <Text role="status" size="sm" fw={500} px="sm">
        {status}
      </Text>
      {children}
    </section>
  );
}
