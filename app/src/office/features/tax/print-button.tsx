import Printer from 'lucide-react/icons/printer';
import type { ReactNode } from 'react';
import { BusyButton } from '../../ui/busy-button.tsx';

export function PrintButton({
  isLoading,
  onClick,
}: {
  isLoading?: boolean;
  onClick: () => void;
}): ReactNode {
  return (
    <BusyButton
      variant="default"
      size="xs"
      leftSection={<Printer size={13} />}
      loading={isLoading}
      onClick={onClick}
    >
      Print
    </BusyButton>
  );
}
