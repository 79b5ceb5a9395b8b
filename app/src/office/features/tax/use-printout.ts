import { useWindowEvent } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { Page } from '@tracking/domain/schemas/page';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { failureOf } from '../../../common/api-failure.ts';
import type { PagedList } from '../../store/use-paged-list.ts';
import { fetchRows } from './fetch-rows.ts';

/** About a hundred sheets. A longer list is for the workbook. */
const MAX_PRINTED_ROWS = 2000;

interface Printout<Row> {
  print: () => void;
  isLoading: boolean;
  problem: string | undefined;
  /** To be shown in place of the current page, while the browser prints. */
  rows: Page<Row> | null;
}

export function usePrintout<Row>(list: PagedList<Row>): Printout<Row> {
  const [rows, setRows] = useState<Page<Row> | null>(null);
  const load = useMutation({ mutationFn: () => fetchRows(list, MAX_PRINTED_ROWS) });
  useWindowEvent('afterprint', () => setRows(null));

  function showAndPrint(loaded: Page<Row>): void {
    flushSync(() => setRows(loaded));
    window.print();
  }

  return {
    print: () => load.mutate(undefined, { onSuccess: showAndPrint }),
    isLoading: load.isPending,
    problem: load.error ? `Nothing was printed. ${failureOf(load.error).message}` : undefined,
    rows,
  };
}
