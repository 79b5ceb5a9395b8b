import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { calendarDate } from '@tracking/domain/schemas/fields';
import {
  serviceFieldsSchema,
  type ServiceFields,
  type ServiceKind,
  type ServiceRecord,
} from '@tracking/domain/schemas/service';
import {
  addCalendarDays,
  dateIn,
  NOT_IN_THE_FUTURE,
  startOfDayIn,
  type CalendarDate,
  type Instant,
} from '@tracking/domain/time';
import { z } from 'zod';
import { moneyText, typedMoney } from '../../../common/typed-numbers.ts';

/** Named as the API names them, so that its refusals find their fields. */
export interface ServiceValues {
  kind: ServiceKind;
  doneAt: CalendarDate;
  note: string | null;
  costCents: string;
  workingAgain: boolean;
}

interface FormContext {
  record: ServiceRecord | undefined;
  today: CalendarDate;
  timeZone: string;
}

export function serviceFormSchema(context: FormContext): z.ZodType<ServiceFields, ServiceValues> {
  return serviceFieldsSchema.extend({
    doneAt: calendarDate
      .refine((date) => date <= context.today, NOT_IN_THE_FUTURE)
      .transform((date) => timeOfWork(date, context)),
    costCents: typedMoney().pipe(serviceFieldsSchema.shape.costCents),
  });
}

export function serviceValues(
  asset: Pick<AssetWithStatus, 'working'>,
  { record, today, timeZone }: FormContext,
): ServiceValues {
  return {
    kind: record?.kind ?? (asset.working ? 'maintenance' : 'repair'),
    doneAt: record ? dateIn(timeZone, record.doneAt) : today,
    note: record?.note ?? '',
    costCents: moneyText(record?.costCents),
    workingAgain: record?.workingAgain ?? !asset.working,
  };
}

/**
 * The day's last moment, so that a repair follows a fault of the same day. The server takes today's
 * as now, whatever this computer's clock says.
 */
function timeOfWork(date: CalendarDate, { record, timeZone }: FormContext): Instant {
  if (record && dateIn(timeZone, record.doneAt) === date) return record.doneAt;
  const nextDay = startOfDayIn(timeZone, addCalendarDays(date, 1));
  return new Date(Date.parse(nextDay) - 1).toISOString();
}
