import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { AssetLabels, LabelRun, RunLabels } from '@tracking/domain/schemas/label';
import type { Api } from '../../store/api.ts';
import { downloadFile } from '../../store/download-file.ts';

const CONFIRMATION = 'Labels downloaded. Print them at 100%.';

export async function downloadAssetLabels(api: Api, data: AssetLabels): Promise<string> {
  const name = data.part === undefined ? 'labels.pdf' : `labels-part-${data.part}.pdf`;
  await downloadFile(api, name, { method: 'POST', url: '/labels', data });
  return CONFIRMATION;
}

export async function downloadRun(api: Api, run: LabelRun, params: RunLabels): Promise<string> {
  const url = `/labels/runs/${run.id}/pdf`;
  await downloadFile(api, `labels-${run.firstCode}.pdf`, { url, params });
  return CONFIRMATION;
}

/** The error to show for the form, unless a field or `UnprintableNamesQuestion` shows it. */
export function problemOf(
  failure: ErrorBody | undefined,
  ownFields: string[] = [],
): string | undefined {
  const fields = failure?.fields ?? {};
  if ('unprintableNames' in fields) return undefined;
  if (ownFields.some((field) => field in fields)) return undefined;
  return Object.values(fields)[0] ?? failure?.message;
}
