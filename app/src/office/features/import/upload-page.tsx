import { Anchor, Stack, Text } from '@mantine/core';
import { importKind } from '@tracking/domain/schemas/import-upload';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { KindChoice } from './kind-choice.tsx';
import { RecentImports } from './recent-imports.tsx';
import { TemplateLink } from './template-link.tsx';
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
        <TemplateLink kind={kind} />
        {kind === 'revenue' && (
          <Text size="sm" c="dimmed">
            No account is added or renamed. A name that you match or ignore is kept among the{' '}
            <Anchor component={Link} href="/import/names" underline="always" inherit>
              remembered names
            </Anchor>
            .
          </Text>
        )}
        <RecentImports />
      </Stack>
    </>
  );
}
