import { Button } from '@mantine/core';
import Printer from 'lucide-react/icons/printer';
import type { ReactNode } from 'react';

export function PrintButton({
  isLoading,
  onClick,
}: {
  isLoading?: boolean;
  onClick: () => void;
}): ReactNode {
  return (
    <Button
      variant="default"
      size="xs"
      leftSection={<Printer size={13} />}
      loading={isLoading}
      onClick={onClick}
    >
      Print
    </Button>
  );
}
