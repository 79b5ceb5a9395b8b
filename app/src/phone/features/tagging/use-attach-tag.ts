import { useMutation } from '@tanstack/react-query';
import type { CapturedScan } from '@tracking/domain/captured-scan';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useState } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import type { AssetValues } from '../../../common/asset-form.ts';
import { attachTag } from '../../../common/attach-tag.ts';
import { fieldNoun } from '../../../common/clash-words.ts';
import { differsAt, pathsOf, pick, withChanges } from '../../../common/field-paths.ts';
import type { FormRules, RecordForm } from '../../../common/use-record-form.ts';
import { useSession } from '../../hooks/use-session.ts';
import { getLocation } from '../../store/cache/read-locations.ts';
import { cacheAsset } from '../../store/cache-replies.ts';
import { assignTagToAsset } from '../../store/outbox/unknown-tags.ts';
import type { Session } from '../../store/session.ts';
import { attachQuestion } from './attach-question.ts';
import { enteredValues } from './entered-values.ts';
import { SCAN_NOT_SENT, sendScanIfCorrected } from './send-corrected-scan.ts';

export interface AttachProps {
  /** The new asset's form, which holds the tag's code. */
  form: RecordForm<AssetValues, AssetWithStatus>['form'];
  rules: FormRules<AssetValues, AssetWithStatus>;
  extraFields: ExtraField[];
  /** The scan of the tag, unless its code was typed into the form. */
  scan: CapturedScan | undefined;
  onAttached: (asset: AssetWithStatus) => Promise<void>;
}

interface AttachTag {
  /** Asks, then starts the save. False when the user backs out. */
  attachTo: (asset: AssetWithStatus) => Promise<boolean>;
  isAttaching: boolean;
  problem: string | null;
}

interface Change {
  seen: AssetWithStatus;
  changes: Partial<AssetWithStatus>;
}

/** Gives the form's code, and all else entered there, to an asset that exists. */
export function useAttachTag({
  form,
  rules,
  extraFields,
  scan,
  onAttached,
}: AttachProps): AttachTag {
  const session = useSession();
  const [problem, setProblem] = useState<string | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: save,
    onError: (error) => setProblem(failureOf(error).message),
  });

  async function attachTo(asset: AssetWithStatus): Promise<boolean> {
    const changes = checkEntries(asset);
    if (changes === null) return true;

    const after = await assetAfter(session, asset, changes);
    const question = attachQuestion(asset, after, pathsOf(changes), extraFields);
    const isAgreed = await session.device.confirm(question);
    if (isAgreed) mutate({ seen: asset, changes });
    return isAgreed;
  }

  /** What the form's entries change in the asset. Null, with the problem shown, if one is invalid. */
  function checkEntries(asset: AssetWithStatus): Partial<AssetWithStatus> | null {
    const entered = enteredValues(form.getValues(), form.formState.defaultValues ?? {}, asset);
    const checked = rules.schema.safeParse(withChanges(rules.valuesOf(asset), entered));
    if (!checked.success) {
      const faults = checked.error.issues.map(
        ({ path, message }) => `Check the ${fieldNoun(path.join('.'), extraFields)}. ${message}`,
      );
      setProblem(`Not attached. ${faults.join(' ')}`);
      return null;
    }
    setProblem(null);
    const changed = pathsOf(entered).filter((field) => differsAt(asset, checked.data, field));
    return pick(checked.data, changed);
  }

  async function save(change: Change): Promise<void> {
    if (!(await sendScanIfCorrected(session, scan, form.getValues('code')))) {
      setProblem(SCAN_NOT_SENT);
      return;
    }
    const result = await attachTag(session.api, { ...change, unknownScanId: scan?.id });
    // After a conflict too, so that the next question names what would be replaced.
    await cacheAsset(session, result.asset);
    if (result.outcome === 'clash') {
      setProblem(result.message);
      return;
    }
    if (scan) await assignTagToAsset(session, scan.rawCode, result.asset.id);
    await session.refresh();
    await onAttached(result.asset);
  }

  return { attachTo, isAttaching: isPending, problem };
}

async function assetAfter(
  session: Session,
  asset: AssetWithStatus,
  changes: Partial<AssetWithStatus>,
): Promise<AssetWithStatus> {
  const { name, accountName } = await getLocation(session, changes.locationId ?? asset.locationId);
  return { ...withChanges(asset, changes), locationName: name, accountName };
}
