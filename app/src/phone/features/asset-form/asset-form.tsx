import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { dateIn } from '@tracking/domain/time';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { assetFormRules } from '../../../common/asset-form.ts';
import { usefulLifePlaceholder } from '../../../common/default-life.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePosition } from '../../hooks/use-position.ts';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { positionOf } from '../../store/fixes.ts';
import { cacheAsset } from '../../store/cache-replies.ts';
import { assignTagToAsset } from '../../store/outbox/unknown-tags.ts';
import { addPhotos } from '../../store/photos/own-photos.ts';
import type { Session } from '../../store/session.ts';
import { SwitchField } from '../../ui/switch-field.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { FormerOwnerNotice } from '../former-codes/former-owner-notice.tsx';
import { FormBody } from '../forms/form-body.tsx';
import { useLeaveGuard } from '../forms/use-leave-guard.ts';
import { TagScanContext } from '../location-form/tag-scan-context.ts';
import { PhotosField } from '../photos/photos-field.tsx';
import { useDraftPhotos } from '../photos/use-draft-photos.ts';
import { useOutcomes } from '../scanner/use-outcomes.ts';
import { AttachToExisting } from '../tagging/attach-to-existing.tsx';
import { confirmFarSite } from '../tagging/confirm-far-site.ts';
import { confirmSerial } from '../tagging/confirm-serial.ts';
import { SCAN_NOT_SENT, sendScanIfCorrected } from '../tagging/send-corrected-scan.ts';
import { SerialMatches } from '../tagging/serial-matches.tsx';
import { CategoryField } from './category-field.tsx';
import { DetailFields } from './detail-fields.tsx';
import { rememberForNext, type InitialData } from './initial-data.ts';
import { LocationField } from './location-field.tsx';
import { PurchaseFields } from './purchase-fields.tsx';
import { suggestLocation } from './suggest-location.ts';

const AS_PRINTED = { autoCapitalize: 'characters', autoCorrect: false } as const;

interface AssetFormProps extends InitialData {
  /** The scan of the unknown tag that the asset is made from. */
  scanId: string | undefined;
}

export function AssetForm({
  opened,
  prefilled,
  lastLocation,
  categories,
  extraFields,
  scanId,
}: AssetFormProps): ReactNode {
  const session = useSession();
  const timeZone = useSessionState(({ company }) => company.timeZone);
  const today = dateIn(timeZone, session.device.clock.now());
  const rules = assetFormRules(today, extraFields);
  const { form, save } = useRecordForm(rules, {
    api: session.api,
    opened,
    prefilled,
    onCreate: { scanClientId: scanId },
  });
  const { control, getValues, resetField } = form;
  const code = useWatch({ control, name: 'code' });
  const category = useWatch({ control, name: 'category' });
  const photos = useDraftPhotos();
  const leave = useLeaveGuard(form.formState.isDirty || photos.taken.length > 0);

  // A tag may be finished hours later and miles away, so its scan says where the asset is.
  const isFromScan = scanId !== undefined;
  const scan = useOutcomes(isFromScan ? [scanId] : []).data?.[0]?.scan;
  const { fix } = usePosition({ enabled: !isFromScan });
  const position = scan ?? positionOf(fix);

  const { data: suggested } = useLocalQuery(['suggestedLocation', position, lastLocation], () =>
    suggestLocation(session, position, lastLocation),
  );
  useEffect(() => {
    if (suggested && getValues('locationId') === '') {
      resetField('locationId', { defaultValue: suggested.id });
    }
  }, [suggested, getValues, resetField]);

  async function isReadyToSave(): Promise<boolean> {
    if (opened !== null) return true;
    const values = getValues();
    if (!(await confirmSerial(session, values))) return false;
    if (scan && !(await confirmFarSite(session, scan, values.locationId))) return false;

    const isSent = await sendScanIfCorrected(session, scan, values.code);
    if (!isSent) form.setError('root', { message: SCAN_NOT_SENT });
    return isSent;
  }

  async function finish(asset: AssetWithStatus): Promise<void> {
    try {
      if (opened === null) await rememberForNext(session, asset);
      if (scan) await assignTagToAsset(session, scan.rawCode, asset.id);
    } finally {
      leave();
    }
  }

  async function cacheWithPhotos(_: Session, asset: AssetWithStatus): Promise<void> {
    await cacheAsset(session, asset);
    await addPhotos(session, photos.taken, { assetId: asset.id });
  }

  /** The machine turned out to be one that the company has. */
  async function leaveFor(existing: { id: string }): Promise<void> {
    await addPhotos(session, photos.taken, { assetId: existing.id });
    leave();
  }

  const attachProps = { form, rules, extraFields, scan, onAttached: leaveFor };
  return (
    <FormBody
      form={form}
      save={(onSaved) => save(onSaved, isReadyToSave)}
      cacheReply={cacheWithPhotos}
      onSaved={(asset) => void finish(asset)}
    >
      {opened === null && <FormerOwnerNotice code={code} onRestored={leaveFor} />}
      <FormField control={control} name="code" label="Code" {...AS_PRINTED} />
      {isFromScan && <AttachToExisting {...attachProps} />}
      <FormField control={control} name="name" label="Name" autoFocus={isFromScan} />
      <TagScanContext value={scan ?? null}>
        <LocationField
          control={control}
          position={position}
          isFromScan={isFromScan}
          last={lastLocation}
        />
      </TagScanContext>
      {opened === null && <PhotosField photos={photos} />}
      <CategoryField control={control} categories={categories} />
      <FormField
        control={control}
        name="serial"
        label="Serial number"
        placeholder="Optional"
        {...AS_PRINTED}
      />
      {opened === null && !form.formState.isSubmitting && <SerialMatches {...attachProps} />}
      <SwitchField control={control} name="working" label="Working" />
      <PurchaseFields
        control={control}
        today={today}
        lifePlaceholder={usefulLifePlaceholder(opened ? [] : categories, category)}
      />
      <DetailFields control={control} extraFields={extraFields} />
    </FormBody>
  );
}
