import { countOf } from '@tracking/domain/text';
import type { Question } from '../../device/device.ts';
import type { Visit } from '../../store/visit/open-visit.ts';
import type { ExpectedAsset } from '../../store/visit/read-checklist.ts';
import { siteName } from './site-name.ts';

export function reportQuestion(visit: Visit, assets: ExpectedAsset[]): Question {
  const [first] = assets;
  const subject =
    first && assets.length === 1
      ? `${first.name} (${first.code})`
      : countOf(assets.length, 'asset');
  return {
    title: `Report ${subject} as not found?`,
    message: `What you report at ${siteName(visit)} stays red until it is scanned again.`,
    confirmLabel: 'Report',
  };
}

export function noReportQuestion(notFound: ExpectedAsset[]): Question {
  return {
    title: 'Finish without reporting?',
    message: `${countOf(notFound.length, 'asset')} that you did not scan will not be reported.`,
    confirmLabel: 'Finish',
  };
}

export function endEarlyQuestion(visit: Visit): Question {
  return {
    title: `End the visit to ${siteName(visit)}?`,
    message: 'Your scans stay saved. Nothing is reported as not found.',
    confirmLabel: 'End visit',
  };
}
