import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Attachment, AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { useSignedIn } from '../../store/signed-in.tsx';

/** All of them, oldest first. An asset's include those of its faults and service. */
export function useAttachments(owner: AttachmentOwner): UseQueryResult<Attachment[]> {
  const { api } = useSignedIn();
  return useQuery({
    queryKey: ['attachments', owner],
    async queryFn({ signal }) {
      const attachments: Attachment[] = [];
      let cursor: string | null = '';
      while (cursor !== null) {
        const params: object = { ...owner, limit: 200, cursor };
        const page = await api.get('/attachments', { params, signal });
        attachments.push(...page.items);
        cursor = page.nextCursor;
      }
      return attachments;
    },
  });
}
