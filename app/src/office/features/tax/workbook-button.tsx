import { useMutation } from '@tanstack/react-query';
import { exportFileName, TAX_REPORT_TITLE } from '@tracking/domain/schemas/export';
import Download from 'lucide-react/icons/download';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { showConfirmation } from '../../store/confirmation.ts';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';
import { useListingDate } from './tax-view.ts';

export function WorkbookButton({ year }: { year: number }): ReactNode {
  const { api } = useSignedIn();
  const date = useListingDate(year);
  const download = useMutation({
    async mutationFn() {
      const fileName = exportFileName(TAX_REPORT_TITLE, year, 'xlsx');
      await downloadFile(api, fileName, { url: '/tax', params: { year, format: 'xlsx', date } });
      showConfirmation(`Downloaded ${fileName}`);
    },
  });

  return (
    <>
      <BusyButton
        leftSection={<Download size={14} />}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        Download workbook
      </BusyButton>
      {download.error && (
        <Problem message={`Nothing was downloaded. ${failureOf(download.error).message}`} />
      )}
    </>
  );
}
