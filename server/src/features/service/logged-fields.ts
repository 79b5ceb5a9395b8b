import type { ServiceFields } from '@tracking/domain/schemas/service';
import { dateIn } from '@tracking/domain/time';
import type { Write } from '../../db/write.ts';

/** A record is logged under its asset, so its fields take names that the asset's own do not have. */
export function loggedFields({ company }: Write, record: ServiceFields): object {
  return {
    serviceKind: record.kind,
    servicedOn: dateIn(company.timeZone, record.doneAt),
    serviceNote: record.note,
    serviceCostCents: record.costCents,
    workingAgain: record.workingAgain,
  };
}
