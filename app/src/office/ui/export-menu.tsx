import { Box, Button, Loader, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { can } from '@tracking/domain/permissions';
import {
  EXPORTS,
  exportTitle,
  nameExport,
  type ExportFormat,
  type ExportName,
  type ExportQuery,
} from '@tracking/domain/schemas/export';
import type { GetRoute } from '@tracking/domain/schemas/replies';
import Download from 'lucide-react/icons/download';
import type { ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import { showConfirmation } from '../store/confirmation.ts';
import { downloadFile } from '../store/download-file.ts';
import { useSignedIn } from '../store/signed-in.tsx';
import { useIdentity } from '../store/use-identity.ts';
import { useToday } from '../store/use-today.ts';
import { Problem } from './problem.tsx';

const EXPORT_NAMES = Object.keys(EXPORTS) as ExportName[];

const FORMATS: { format: ExportFormat; label: string }[] = [
  { format: 'xlsx', label: 'Excel workbook' },
  { format: 'csv', label: 'CSV file' },
];

interface ExportMenuProps {
  list: { route: GetRoute; filter: object };
}

/** Renders nothing for a list that has no export, or for a member who may not take one. */
export function ExportMenu({ list }: ExportMenuProps): ReactNode {
  const { member } = useIdentity();
  const name = EXPORT_NAMES.find((candidate) => EXPORTS[candidate].list === list.route);
  if (name === undefined || !can(member, EXPORTS[name].access)) return null;

  return <FormatMenu name={name} view={list.filter} />;
}

/** The list's filters, its sort, and the year, date or part of the tax report that it is about. */
type View = { sort?: string; assetId?: string } & Pick<ExportQuery, 'year' | 'date' | 'only'>;

/** The view without its filters. */
function wholeListOf(name: ExportName, { sort, year, date, only, assetId }: View): View {
  // A timeline is always one asset's, and each group of a year's assets is a table of its own.
  if (name === 'timeline') return { sort, assetId };
  if (name === 'tax-assets') return { sort, year, only };
  return { sort, year, date };
}

function FormatMenu({ name, view }: { name: ExportName; view: View }): ReactNode {
  const { api } = useSignedIn();
  const today = useToday();
  const whole = wholeListOf(name, view);
  const isFiltered = Object.entries(view).some(
    ([key, value]) => value !== undefined && !(key in whole),
  );

  const download = useMutation({
    async mutationFn({ file, params }: { file: ExportName; params: ExportQuery }) {
      const { fileName } = nameExport(file, params, today);
      await downloadFile(api, fileName, { url: `/exports/${file}`, params });
      showConfirmation(`Exported ${fileName}`);
    },
  });

  function choices(rows: string, params: object, file = name): ReactNode {
    return (
      <>
        <Menu.Label>{rows}</Menu.Label>
        {FORMATS.map(({ format, label }) => (
          <Menu.Item
            key={format}
            aria-label={`${rows}: ${label}`}
            disabled={download.isPending}
            onClick={() => download.mutate({ file, params: { ...params, format } })}
          >
            {label}
          </Menu.Item>
        ))}
      </>
    );
  }

  return (
    <>
      <Menu position="top-end" width={200}>
        <Menu.Target>
          <Button
            variant="default"
            size="xs"
            leftSection={download.isPending ? <Loader size={13} /> : <Download size={13} />}
          >
            {download.isPending ? 'Exporting…' : 'Export'}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {isFiltered && choices('This list, as filtered', view)}
          {isFiltered && <Menu.Divider />}
          {choices(`All ${exportTitle(name, whole.only).toLowerCase()}`, whole)}
          {name === 'accounts' && choices(EXPORTS.revenue.title, view, 'revenue')}
        </Menu.Dropdown>
      </Menu>
      {download.error && (
        <Box w="100%" pb="sm">
          <Problem message={`Nothing was exported. ${failureOf(download.error).message}`} />
        </Box>
      )}
    </>
  );
}
