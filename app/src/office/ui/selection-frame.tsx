import { Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useEffect, useRef, type ReactNode } from 'react';
import classes from './selection-frame.module.css';

/** Leaves room for the keyboard's hint above the bar. */
const GAP_PX = 32;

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

  useEffect(() => {
    if (bar.current) uncoverTickedBox(bar.current);
  }, []);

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

/** The bar appears with the first tick, which may be just where it floats. */
function uncoverTickedBox(bar: HTMLElement): void {
  const box = document.querySelector('tbody [type=checkbox]:checked')?.getBoundingClientRect();
  if (box === undefined) return;

  const { top, right, bottom, left } = bar.getBoundingClientRect();
  const isCovered = box.bottom > top && box.top < bottom && box.right > left && box.left < right;
  if (isCovered) window.scrollBy({ top: box.bottom - top + GAP_PX });
}
