import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { isServiceDue } from '@tracking/domain/service';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useToday } from '../../store/use-today.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Fact, FactNote } from '../../ui/facts.tsx';
import { Tag } from '../../ui/tag.tsx';

/** Renders nothing for an asset that never falls due. */
export function ServiceDueFact({ asset }: { asset: AssetWithStatus }): ReactNode {
  const today = useToday();
  const { serviceDueOn, lastMaintainedAt } = asset;
  if (serviceDueOn === null) return null;

  return (
    <Fact label="Service due">
      {formatCalendarDate(serviceDueOn)}{' '}
      {isServiceDue(serviceDueOn, today) && <Tag status="yellow">Maintenance due</Tag>}
      <FactNote>
        {lastMaintainedAt === null ? (
          'No maintenance on record'
        ) : (
          <>
            Last maintained <CompanyTime instant={lastMaintainedAt} dateOnly />
          </>
        )}
      </FactNote>
    </Fact>
  );
}
