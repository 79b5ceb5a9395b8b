import { Button, Loader } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import RefreshCw from 'lucide-react/icons/refresh-cw';
import type { ReactNode } from 'react';

interface RefreshButtonProps {
  label?: string;
  /** For a header whose other buttons fill a narrow window. */
  visibleFrom?: 'sm';
}

/** Refetches everything on the page. It is never disabled, since that would drop the focus. */
export function RefreshButton({ label = 'Refresh', visibleFrom }: RefreshButtonProps): ReactNode {
  const queryClient = useQueryClient();
  const refresh = useMutation({ mutationFn: () => queryClient.invalidateQueries() });

  return (
    <Button
      variant="default"
      size="xs"
      visibleFrom={visibleFrom}
      leftSection={refresh.isPending ? <Loader size={13} /> : <RefreshCw size={13} />}
      onClick={() => refresh.mutate()}
    >
      {label}
    </Button>
  );
}
