import { Group, Text } from '@mantine/core';
import type { MisplacedAsset, PinCorrection } from '@tracking/domain/schemas/attention';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useSave } from '../../store/use-save.ts';
import { placeName } from '../../ui/place-name.ts';
import { CAN_BE_UNDONE, PinQuestion } from '../locations/pin-question.tsx';
import { UndoPinButton } from '../locations/undo-pin-button.tsx';
import { DialogFix, explainFailure } from './fix-buttons.tsx';

interface CorrectPinProps {
  asset: MisplacedAsset;
  correction: PinCorrection;
  onCorrected: (location: NamedLocation) => void;
}

/** Why the location's pin is in doubt, and a way to move it to where the asset was seen. */
export function CorrectPin(props: CorrectPinProps): ReactNode {
  const { assetCount, unconfirmedPin } = props.correction;
  const scan = unconfirmedPin?.scan;
  return (
    <>
      <Text inherit c="dimmed" w="100%">
        {assetCount > 1 && `${assetCount} assets of this location were all seen at this spot. `}
        {scan &&
          `The pin came from one scan of ${scan.assetName} ${scan.assetCode}, and may be wrong.`}
      </Text>
      <DialogFix
        label="Correct the pin"
        dialog={(close) => <CorrectPinQuestion {...props} onClose={close} />}
      />
    </>
  );
}

function CorrectPinQuestion({
  asset,
  correction: { version, lat, lng },
  onCorrected,
  onClose,
}: CorrectPinProps & { onClose: () => void }): ReactNode {
  const save = useSave(onClose);

  async function correctPin(api: Api): Promise<string> {
    const location = await api.put('/locations/:id', {
      id: asset.locationId,
      data: { version, lat, lng },
    });
    onCorrected(location);
    return 'Pin saved';
  }

  return (
    <PinQuestion
      title={`Move the pin of ${placeName(asset)}?`}
      submitLabel="Move the pin"
      locationId={asset.locationId}
      pin={{ lat, lng }}
      note={`Do this only if the location really is where ${asset.code} was seen. ${CAN_BE_UNDONE}`}
      isSubmitting={save.isPending}
      problem={save.failure && explainFailure(save.failure)}
      onSubmit={() => save.run(correctPin)}
      onClose={onClose}
    />
  );
}

/** Correcting a pin removes its rows from the list, so the undo button is shown here. */
export function CorrectedPinNotice({ corrected }: { corrected: NamedLocation }): ReactNode {
  const { data: location } = useApiQuery('/locations/:id', { id: corrected.id });
  if (location?.version !== corrected.version) return null;

  return (
    <Group gap="sm" justify="space-between" px="md" py="sm" bdrs="sm" bg="var(--surface-muted)">
      <Text size="sm" miw={0}>
        You moved the pin of {placeName(location)}.
      </Text>
      <UndoPinButton location={location} />
    </Group>
  );
}
