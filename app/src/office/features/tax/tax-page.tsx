import { Stack } from '@mantine/core';
import type { Filing } from '@tracking/domain/schemas/tax-filing';
import { yearOf } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useToday } from '../../store/use-today.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { FilingButton } from './filing-button.tsx';
import { PrintHeading } from './print-heading.tsx';
import { taxViewSchema } from './tax-view.ts';
import classes from './tax.module.css';
import { useCanChange } from './use-can-change.ts';
import { WorkbookButton } from './workbook-button.tsx';
import { YearPicker } from './year-picker.tsx';
import { YearReport } from './year-report.tsx';

export default function TaxPage(): ReactNode {
  const { view } = useUrlState(taxViewSchema);
  const thisYear = yearOf(useToday());
  const year = Number(view.year ?? thisYear - 1);
  const isOver = year < thisYear;
  const { data: report, error } = useApiQuery('/tax', { params: { year } });
  const canChange = useCanChange();
  const status = report && <YearStatus filing={report.filing} isOver={isOver} />;

  return (
    <div className={classes.page}>
      <div data-screen-only>
        <PageHeader title="Tax" description={status ?? `The report for ${year}.`}>
          <YearPicker year={year} thisYear={thisYear} />
          {report && isOver && canChange && <FilingButton key={year} report={report} />}
          <WorkbookButton year={year} />
        </PageHeader>
      </div>
      <PrintHeading year={year} status={status} />
      {!report && !error && <Loading />}
      {!report && error && <Failed title="The tax report did not load" error={error} />}
      {report && (
        <Stack gap="lg">
          <YearReport key={year} report={report} />
        </Stack>
      )}
    </div>
  );
}

function YearStatus({ filing, isOver }: { filing: Filing | null; isOver: boolean }): ReactNode {
  if (!isOver) return 'This year is not over. Its depreciation runs to December.';
  if (!filing) return 'Not marked as filed. The figures follow every correction.';
  return (
    <>
      Marked as filed on <CompanyTime instant={filing.filedAt} dateOnly />
      {filing.memberName && ` by ${filing.memberName}`}. Depreciation, disposals and use tax stay as
      filed.
    </>
  );
}
