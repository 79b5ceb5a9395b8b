import { canSeeAttachments } from '@tracking/domain/attachment-access';
import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { lazy, Suspense, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';

const AttachmentsPanel = lazy(async () => ({
  default: (await import('./attachment-parts.ts')).AttachmentsPanel,
}));
const DocumentsFact = lazy(async () => ({
  default: (await import('./attachment-parts.ts')).DocumentsFact,
}));

/** Several pages show the panel, so it would otherwise be loaded with every page. */
export function LazyAttachments({ owner }: { owner: AttachmentOwner }): ReactNode {
  const { member } = useIdentity();
  if (!canSeeAttachments(member, owner)) return null;
  return (
    <Suspense>
      <AttachmentsPanel key={JSON.stringify(owner)} owner={owner} />
    </Suspense>
  );
}

/** Nothing for a member who may not see the record's files: a contract may show prices. */
export function LazyDocumentsFact({ owner }: { owner: AttachmentOwner }): ReactNode {
  const { member } = useIdentity();
  if (!canSeeAttachments(member, owner)) return null;
  return (
    <Suspense>
      <DocumentsFact key={JSON.stringify(owner)} owner={owner} />
    </Suspense>
  );
}
