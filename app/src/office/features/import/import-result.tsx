import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import { countOf } from '@tracking/domain/text';
import Download from 'lucide-react/icons/download';
import type { ReactNode } from 'react';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Link } from '../../ui/link.tsx';
import { Panel } from '../../ui/panel.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Tag } from '../../ui/tag.tsx';
import { KINDS } from './kinds.ts';
import { errorMessageOf } from './error-message.ts';
import { MonthTable } from './revenue/month-table.tsx';
import { RowTable, useRows } from './row-table.tsx';
import { countsOf, describeOutcomes, storedCountOf } from './upload-facts.ts';

export function ImportResult({ upload }: { upload: Import }): ReactNode {
  const { noun, listHref, nextSteps } = KINDS[upload.kind];
  const counts = countsOf(upload);
  const rows = useRows(upload);

  return (
    <>
      <SimpleGrid cols={{ base: 1, md: counts.rejected > 0 ? 2 : 1 }} spacing="lg">
        <Panel
          title={`Imported ${countOf(storedCountOf(upload), noun)}`}
          action={<Tag status="green">Done</Tag>}
        >
          <Text role="status" size="sm" c="dimmed" mb="md">
            {describeOutcomes(upload)}
          </Text>
          <Group gap="sm">
            <Button component={Link} href={listHref}>
              See the {upload.kind}
            </Button>
            {nextSteps.map(({ label, href }) => (
              <Button key={href} component={Link} href={href} variant="default">
                {label}
              </Button>
            ))}
          </Group>
        </Panel>
        {counts.rejected > 0 && <RejectedRows upload={upload} />}
      </SimpleGrid>
      {upload.revenue && <MonthTable revenue={upload.revenue} />}
      <RowTable upload={upload} rows={rows} />
    </>
  );
}

function RejectedRows({ upload }: { upload: Import }): ReactNode {
  const { api } = useSignedIn();
  const fileName = `${upload.fileName.replace(/\.\w+$/, '')}-rejected.csv`;
  const download = useMutation({
    mutationFn: () => downloadFile(api, fileName, { url: `/import/${upload.id}/rejected` }),
  });

  return (
    <Panel title={`${countOf(upload.rejectedRows, 'row')} rejected`}>
      <Stack gap="md">
        <Text size="sm" c="dimmed">
          {upload.revenue
            ? 'The download gives each row with its reason. Fix them in your file, and import it again.'
            : 'The download gives each row with its reason. Fix them there, and upload it.'}
        </Text>
        <Group gap="sm">
          <BusyButton
            variant="default"
            leftSection={<Download size={14} />}
            loading={download.isPending}
            onClick={() => download.mutate()}
          >
            Download rejected rows
          </BusyButton>
          <Button component={Link} href={`/import?kind=${upload.kind}`} variant="default">
            Upload the fixed file
          </Button>
        </Group>
        <Problem message={errorMessageOf(download.error)} />
      </Stack>
    </Panel>
  );
}
