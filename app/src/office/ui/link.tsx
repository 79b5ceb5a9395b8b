import type { ComponentProps, MouseEvent, ReactNode } from 'react';
import { openPage } from '../store/open-page.ts';

interface LinkProps extends ComponentProps<'a'> {
  href: string;
}

/** A plain `<a>` to a page of the office. Mantine's components take it as their `component`. */
export function Link({ href, onClick, ...props }: LinkProps): ReactNode {
  function follow(event: MouseEvent<HTMLAnchorElement>): void {
    onClick?.(event);
    const opensElsewhere = event.metaKey || event.ctrlKey || event.shiftKey || event.altKey;
    if (opensElsewhere || event.defaultPrevented) return;
    event.preventDefault();
    openPage(href);
  }

  return <a {...props} href={href} onClick={follow} />;
}
