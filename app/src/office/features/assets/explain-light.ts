import { formatRadius } from '@tracking/domain/distance';
import type { Company } from '@tracking/domain/schemas/company';
import type { LightReason } from '@tracking/domain/schemas/tracking';
import { countOf } from '@tracking/domain/text';

/** The rule behind a light's reason, with the company's own limits. */
export function explainLight(reason: LightReason, company: Company): string {
  const radius = formatRadius(company.radiusMeters, company.distanceUnit);
  const interval = countOf(company.scanIntervalDays, 'day');

  switch (reason) {
    case 'notFound':
      return 'It was reported missing, and has not been scanned since.';
    case 'neverScanned':
      return 'A scan at its location will turn it green.';
    case 'wrongPlace':
      return `Its last scan was over ${radius} from its location.`;
    case 'longOverdue':
      return `Its last scan is older than twice the interval of ${interval}.`;
    case 'overdue':
      return `Its last scan is older than the interval of ${interval}.`;
    case 'seenElsewhere':
      return 'Its last scan was made on a visit to another location.';
    case 'noPosition':
      return 'The phone gave no real position with its last scan.';
    case 'inPlace':
      return `Scanned within ${radius} of its location in the last ${interval}.`;
    case 'notConfirmed':
      return 'No scan has shown it at this location yet.';
    case 'lowAccuracy':
      return 'The position of its last scan was too rough to tell where it is.';
  }
}
