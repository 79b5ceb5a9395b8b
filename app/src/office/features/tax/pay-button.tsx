import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Tag } from '../../ui/tag.tsx';
import { useCanChange } from './use-can-change.ts';

interface PayButtonProps {
  /** The row's name. */
  name: string;
  /** A filed year keeps the rows that have been paid since. */
  isPaid: boolean;
  onClick: () => void;
}

export function PayButton({ name, isPaid, onClick }: PayButtonProps): ReactNode {
  const canChange = useCanChange();
  if (isPaid) return <Tag>Paid since</Tag>;
  if (!canChange) return null;
  return (
    <Button variant="default" size="compact-xs" aria-label={`Mark paid: ${name}`} onClick={onClick}>
      Mark paid
    </Button>
  );
}
