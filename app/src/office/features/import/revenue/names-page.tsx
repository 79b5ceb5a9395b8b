import { Button, Group, Stack } from '@mantine/core';
import type { RevenueName } from '@tracking/domain/schemas/import-revenue';
import Link2 from 'lucide-react/icons/link-2';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { usePagedList } from '../../../store/use-paged-list.ts';
import { useUrlState } from '../../../store/use-url-state.ts';
import type { Column } from '../../../ui/data-table.tsx';
import { Link } from '../../../ui/link.tsx';
import { Muted } from '../../../ui/muted.tsx';
import { PageHeader } from '../../../ui/page-header.tsx';
import { PagedTable } from '../../../ui/paged-table.tsx';
import { accountPath } from '../../../ui/paths.ts';
import { QuietLink } from '../../../ui/record-links.tsx';
import { SearchField } from '../../../ui/search-field.tsx';
import { Empty, NoMatch } from '../../../ui/states.tsx';
import { NameDialog } from './name-dialog.tsx';

const IMPORT_PATH = '/import?kind=revenue';
const viewSchema = z.object({ q: z.string().optional().catch(undefined) });

export default function NamesPage(): ReactNode {
  const { view, replace, hrefWith } = useUrlState(viewSchema);
  const list = usePagedList('/revenue-names', view);
  const [edited, setEdited] = useState<RevenueName | null>(null);

  const columns: Column<RevenueName>[] = [
    { header: 'Name in the file', cell: ({ name }) => name },
    { header: 'Counts for', cell: (name) => <CountsFor {...name} /> },
    {
      header: 'Change',
      width: 88,
      cell: (name) => (
        <Button
          variant="subtle"
          size="compact-xs"
          aria-label={`Change ${name.name}`}
          onClick={() => setEdited(name)}
        >
          Change
        </Button>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Remembered names"
        parent={{ label: 'Import', href: IMPORT_PATH }}
        description="Names in your sales reports that are no account’s own, and what imports do with them."
      />
      <Stack gap="md" maw={960}>
        <Group>
          <SearchField
            label="Search names"
            placeholder="Name in the file"
            value={view.q}
            onSearch={(q) => replace({ q })}
          />
        </Group>
        <PagedTable
          label="Remembered names"
          columns={columns}
          narrowColumns={columns}
          list={list}
          empty={
            view.q ? <NoMatch things="names" clearHref={hrefWith({ q: undefined })} /> : <NoNames />
          }
        />
      </Stack>
      {edited && <NameDialog name={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

function CountsFor({ accountId, accountName }: RevenueName): ReactNode {
  if (accountId === null) return <Muted>Ignored</Muted>;
  return <QuietLink href={accountPath(accountId)}>{accountName}</QuietLink>;
}

function NoNames(): ReactNode {
  return (
    <Empty
      icon={Link2}
      title="No names yet"
      description="When a revenue import has you match or ignore a name, it is listed here."
    >
      <Button component={Link} href={IMPORT_PATH} variant="default">
        Import revenue
      </Button>
    </Empty>
  );
}
