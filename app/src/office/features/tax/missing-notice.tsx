import { Group, Text } from '@mantine/core';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { Notice } from '../../ui/notice.tsx';
import { describeGap, gapsOf } from './gaps.ts';
import { usePartHref } from './tax-view.ts';

export function MissingNotice({ report }: { report: TaxReport }): ReactNode {
  const hrefOfPart = usePartHref();
  const gaps = gapsOf(report);
  if (gaps.length === 0) return null;

  return (
    <Notice>
      <Group gap="4px 16px">
        <Text inherit fw={600}>
          Missing from the totals:
        </Text>
        {gaps.map((gap) => (
          <Link key={gap} href={hrefOfPart('missing', { gap })}>
            {describeGap(report, gap)}
          </Link>
        ))}
      </Group>
    </Notice>
  );
}
