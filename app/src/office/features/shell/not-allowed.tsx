import { permissionsAllowing } from '@tracking/domain/member-words';
import type { Action } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { PageHeader } from '../../ui/page-header.tsx';

export function NotAllowed({ action }: { action: Action }): ReactNode {
  const permissions = permissionsAllowing(action).map((label) => `“${label}”`);
  const description =
    permissions.length === 0
      ? 'Only an administrator can open this page.'
      : `This page needs the permission ${permissions.join(' or ')}. An administrator can give it to you.`;
  return <PageHeader title="Not allowed" description={description} />;
}
