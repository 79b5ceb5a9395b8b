import { Radio, Stack, Text } from '@mantine/core';
import { ENCODINGS } from '@tracking/domain/schemas/import-upload';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../ui/dialog.tsx';

const OPTIONS = Object.entries(ENCODINGS).filter(([encoding]) => encoding !== 'utf-8');

interface EncodingDialogProps {
  fileName: string;
  /** An earlier choice that did not fit either. */
  tried: string | undefined;
  onChoose: (encoding: string) => void;
  onClose: () => void;
}

export function EncodingDialog({
  fileName,
  tried,
  onChoose,
  onClose,
}: EncodingDialogProps): ReactNode {
  const [encoding, setEncoding] = useState('windows-1252');

  return (
    <Dialog
      title="What saved this file?"
      submitLabel="Read the file"
      isSubmitting={false}
      problem={tried && `It cannot be read as “${ENCODINGS[tried]}”. Choose another.`}
      onSubmit={() => onChoose(encoding)}
      onClose={onClose}
    >
      <Text size="sm">
        {fileName} is not in UTF-8, so letters such as é and ü could be read several ways. If they
        look wrong in the preview, upload it again and choose another.
      </Text>
      <Radio.Group label="Saved by" value={encoding} onChange={setEncoding}>
        <Stack gap="sm" mt="xs">
          {OPTIONS.map(([value, label]) => (
            <Radio key={value} value={value} label={label} data-autofocus />
          ))}
        </Stack>
      </Radio.Group>
    </Dialog>
  );
}
