import { Button, Stack } from '@mantine/core';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react/icons/search-x';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { ImportProgress } from './import-progress.tsx';
import { ImportResult } from './import-result.tsx';
import { Preview } from './preview.tsx';

const POLL_MS = 500;

export default function ImportPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: upload, error } = useApiQuery('/import/:id', {
    id,
    refetchInterval: ({ state }) => (state.data?.state === 'running' ? POLL_MS : false),
  });
  if (!upload) return error ? <NotLoaded error={error} /> : <Loading />;

  const { kind, state } = upload;
  return (
    <>
      <PageHeader
        title={upload.fileName}
        parent={{ label: 'Import', href: `/import?kind=${kind}` }}
        description={state === 'preview' && `A list of ${kind}. Nothing has been stored yet.`}
      />
      <Stack key={id} gap="lg">
        {state === 'preview' && <Preview upload={upload} />}
        {(state === 'running' || state === 'failed') && <ImportProgress upload={upload} />}
        {state === 'done' && <ImportResult upload={upload} />}
      </Stack>
    </>
  );
}

function NotLoaded({ error }: { error: Error }): ReactNode {
  const isMissing = ['not_found', 'invalid'].includes(failureOf(error).code);
  return (
    <>
      <PageHeader title="Import" />
      {isMissing ? (
        <Empty
          icon={SearchX}
          title="There is no such import"
          description="The link may be old, mistyped or cut short."
        >
          <Button component={Link} href="/import" variant="default">
            Upload a file
          </Button>
        </Empty>
      ) : (
        <Failed title="The import did not load" error={error} />
      )}
    </>
  );
}
