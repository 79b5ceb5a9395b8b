import { Button, Text } from '@mantine/core';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { ConfirmDialog } from '../../ui/confirm-dialog.tsx';
import { Notice } from '../../ui/notice.tsx';
import { describeGap, gapsOf } from './gaps.ts';

export function FilingButton({ report }: { report: TaxReport }): ReactNode {
  const [action, setAction] = useState<'file' | 'reopen' | null>(null);
  const dialog = { report, onClose: () => setAction(null) };

  return (
    <>
      <Button variant="default" onClick={() => setAction(report.filing ? 'reopen' : 'file')}>
        {report.filing ? 'Reopen' : 'Mark as filed'}
      </Button>
      {action === 'file' && <FileDialog {...dialog} />}
      {action === 'reopen' && <ReopenDialog {...dialog} />}
    </>
  );
}

interface FilingDialogProps {
  report: TaxReport;
  onClose: () => void;
}

// A large company's rows can take longer to copy or drop than a call is usually given.
const NO_TIMEOUT = { timeout: 0 };

function FileDialog({ report, onClose }: FilingDialogProps): ReactNode {
  const { year } = report;
  const gaps = gapsOf(report).map((gap) => describeGap(report, gap));

  async function file(api: Api): Promise<string> {
    await api.post('/tax/filings', { data: { year }, ...NO_TIMEOUT });
    return `Marked ${year} as filed`;
  }

  return (
    <ConfirmDialog
      title={`Mark ${year} as filed?`}
      submitLabel="Mark as filed"
      onConfirm={file}
      onClose={onClose}
    >
      <Text>
        The depreciation, disposals and use tax of {year} are kept as they stand now. A later
        correction is listed as a difference, and does not change them. Nothing is sent to a tax
        office, and you can reopen the year.
      </Text>
      {gaps.length > 0 && <Notice>It would be kept with {gaps.join(', ')}.</Notice>}
    </ConfirmDialog>
  );
}

function ReopenDialog({ report: { year }, onClose }: FilingDialogProps): ReactNode {
  async function reopen(api: Api): Promise<string> {
    await api.delete('/tax/filings', { params: { year }, ...NO_TIMEOUT });
    return `Reopened ${year}`;
  }

  return (
    <ConfirmDialog
      title={`Reopen ${year}?`}
      submitLabel="Reopen"
      isDestructive
      onConfirm={reopen}
      onClose={onClose}
    >
      <Text>
        The figures as filed and the list of differences are discarded for good, and {year} follows
        today’s records again. Payments stay. To keep a copy, download the workbook first.
      </Text>
    </ConfirmDialog>
  );
}
