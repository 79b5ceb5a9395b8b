import type { ReactNode } from 'react';
import { Notice } from './notice.tsx';

/** For something that the phone could not store. The title says what. */
export function WriteFailedNotice({ title }: { title: string }): ReactNode {
  return (
    <Notice
      tone="red"
      title={title}
      message="Check that the phone has free space, then try again."
    />
  );
}
