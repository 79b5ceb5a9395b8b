import { Button, Stack } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react/icons/search-x';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Empty, Failed, Loading } from '../../ui/states.tsx';
import { ImportProgress } from './import-progress.tsx';
import { ImportResult } from './import-result.tsx';
import { Preview } from './preview.tsx';
import { UndoButton } from './undo/undo-button.tsx';
import { UndoProgress } from './undo/undo-progress.tsx';
import { UndoResult } from './undo/undo-result.tsx';

const POLL_MS = 500;
const UNDER_WAY: (Import['state'] | undefined)[] = ['running', 'undoing'];

export default function ImportPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: upload, error } = useApiQuery('/import/:id', {
    id,
    refetchInterval: ({ state }) => (UNDER_WAY.includes(state.data?.state) ? POLL_MS : false),
  });
  if (!upload) return error ? <NotLoaded error={error} /> : <Loading />;

  const { kind, state } = upload;
  return (
    <>
      <PageHeader
        title={upload.fileName}
        parent={{ label: 'Import', href: `/import?kind=${kind}` }}
        description={describeImport(upload)}
      >
        {hasEnded(upload) && <UndoButton upload={upload} label="Undo this import" />}
      </PageHeader>
      <Stack key={id} gap="lg">
        {state === 'preview' && <Preview upload={upload} />}
        {(state === 'running' || state === 'failed') && <ImportProgress upload={upload} />}
        {state === 'done' && <ImportResult upload={upload} />}
        {(state === 'undoing' || state === 'undoFailed') && <UndoProgress upload={upload} />}
        {state === 'undone' && <UndoResult upload={upload} />}
      </Stack>
    </>
  );
}

function hasEnded({ state }: Import): boolean {
  return state === 'done' || state === 'failed';
}

function describeImport(upload: Import): ReactNode {
  const what = upload.revenue ? 'Revenue by month' : `A list of ${upload.kind}`;
  if (upload.state === 'preview') return `${what}. Nothing has been stored yet.`;
  if (!hasEnded(upload) || upload.undoableUntil === null) return null;
  return (
    <>
      It can be undone until <CompanyTime instant={upload.undoableUntil} />.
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
