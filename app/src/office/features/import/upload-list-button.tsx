import { Button, type ButtonProps } from '@mantine/core';
import type { ImportKind } from '@tracking/domain/import/fields';
import { can } from '@tracking/domain/permissions';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Link } from '../../ui/link.tsx';

export function UploadListButton({ kind, ...look }: ButtonProps & { kind: ImportKind }): ReactNode {
  const { member } = useIdentity();
  if (!can(member, 'administer')) return null;

  return (
    <Button component={Link} href={`/import?kind=${kind}`} {...look}>
      Upload a list
    </Button>
  );
}
