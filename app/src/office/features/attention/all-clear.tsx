import { Button } from '@mantine/core';
import CheckCheck from 'lucide-react/icons/check-check';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { Empty } from '../../ui/states.tsx';

interface AllClearProps {
  title?: string;
  description: string;
}

export function AllClear({ title = 'All clear', description }: AllClearProps): ReactNode {
  return (
    <Empty icon={CheckCheck} title={title} description={description}>
      <Button component={Link} href={ASSET_LIST_PATH} variant="default">
        Go to the assets
      </Button>
    </Empty>
  );
}
