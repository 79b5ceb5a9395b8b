import { Box } from '@mantine/core';
import { canSeeAttachments } from '@tracking/domain/attachment-access';
import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { lazy, Suspense, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';

const AttachmentsPanel = lazy(() => import('./attachments-panel.tsx'));

/** Several pages show the panel, so it would otherwise be loaded with every page. */
export function LazyAttachments({ owner }: { owner: AttachmentOwner }): ReactNode {
  const { member } = useIdentity();
  if (!canSeeAttachments(member, owner)) return null;
  return (
    <Box mt="lg">
      <Suspense>
        <AttachmentsPanel key={JSON.stringify(owner)} owner={owner} />
      </Suspense>
    </Box>
  );
}
