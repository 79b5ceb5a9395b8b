import { countOf } from '@tracking/domain/text';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { listUnknownTags } from '../../store/outbox/unknown-tags.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

/** Shows nothing unless the member has tags to finish, and may do so. */
export function UnknownTagsNotice(): ReactNode {
  const router = useRouter();
  const canFinish = useCan('editAssets');
  const { data: tags = [] } = useLocalQuery(['unknownTags'], listUnknownTags);
  if (!canFinish || tags.length === 0) return null;

  return (
    <Notice tone="neutral" title={`${countOf(tags.length, 'unknown tag')} to finish`}>
      <Button label="Finish tagging" variant="plain" onPress={() => router.push('/unknown-tags')} />
    </Notice>
  );
}
