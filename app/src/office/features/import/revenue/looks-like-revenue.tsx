import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from '../../../ui/link.tsx';
import { Notice } from '../../../ui/notice.tsx';

export function LooksLikeRevenue(): ReactNode {
  return (
    <Notice>
      This looks like sales by month. In a list of accounts, a figure is taken as a whole year’s
      revenue.{' '}
      <Anchor component={Link} href="/import?kind=revenue" underline="always" inherit>
        Import it as Revenue
      </Anchor>{' '}
      to keep each month apart.
    </Notice>
  );
}
