import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';
import { QuietLink } from '../../ui/record-links.tsx';

/** A count that links to its rows, if it has any. */
export function CountLink({ count, href }: { count: number; href: string }): ReactNode {
  if (count === 0) return <Muted>0</Muted>;
  return <QuietLink href={href}>{count.toLocaleString()}</QuietLink>;
}
