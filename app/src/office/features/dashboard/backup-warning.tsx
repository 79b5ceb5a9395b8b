import { Anchor } from '@mantine/core';
import { BACKUP_PROBLEMS } from '@tracking/domain/schemas/backups';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { Problem } from '../../ui/problem.tsx';

/** Where no mail server is set, this is how a failing backup gets noticed. */
export function BackupWarning(): ReactNode {
  const { data: status } = useApiQuery('/backups');
  if (!status?.problem) return null;

  return (
    <Problem message={BACKUP_PROBLEMS[status.problem]}>
      <Anchor
        component={Link}
        href="/settings?tab=backups"
        size="sm"
        c="inherit"
        underline="always"
      >
        See backups
      </Anchor>
    </Problem>
  );
}
