import { Anchor, Stack, Text } from '@mantine/core';
import { FIELD_LABELS, FIELDS_OF, type ImportKind } from '@tracking/domain/import/fields';
import { importKind } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { KindChoice } from './kind-choice.tsx';
import { RecentImports } from './recent-imports.tsx';
import { Uploader } from './uploader.tsx';

const viewSchema = z.object({ kind: importKind.catch('assets') });

export default function UploadPage(): ReactNode {
  const { view, replace } = useUrlState(viewSchema);
  const { kind } = view;

  return (
    <>
      <PageHeader
        title="Import"
        description="Bring in a list from a spreadsheet. Nothing is stored until you have seen the preview."
      />
      <Stack gap="md" maw={960} pb="xl">
        <KindChoice kind={kind} onChange={(chosen) => replace({ kind: chosen })} />
        <Uploader key={kind} kind={kind} />
        <Text size="sm" c="dimmed">
          Your own headers will do, in any order. With no list yet,{' '}
          <Anchor
            href={templateAddress(kind)}
            download={`${kind}-template.csv`}
            underline="always"
            inherit
          >
            download the template for {kind}
          </Anchor>
          .
        </Text>
        <RecentImports />
      </Stack>
    </>
  );
}

function templateAddress(kind: ImportKind): string {
  const headers = FIELDS_OF[kind].map((field) => FIELD_LABELS[field]).join(',');
  return `data:text/csv;charset=utf-8,${encodeURIComponent(`\uFEFF${headers}\r\n`)}`;
}
