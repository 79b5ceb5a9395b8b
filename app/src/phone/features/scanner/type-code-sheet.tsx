import { zodResolver } from '@hookform/resolvers/zod';
import { newAssetSchema, type AssetWithStatus } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../hooks/use-session.ts';
import { listBySerial } from '../../store/cache/browse-assets.ts';
import { findFormerOwner } from '../../store/cache/former-codes.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { placeName } from '../locations/site-words.ts';

const codeSchema = newAssetSchema.pick({ code: true });

interface TypeCodeSheetProps {
  onCode: (code: string) => void;
  onCancel: () => void;
}

/**
 * A code that the phone does not know is most likely a typo, so it can be corrected first. Where
 * the sticker is gone, the serial on the machine's plate leads to its code.
 */
export function TypeCodeSheet({ onCode, onCancel }: TypeCodeSheetProps): ReactNode {
  const session = useSession();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const typed = useWatch({ control: form.control, name: 'code' });
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  const [withSerial, setWithSerial] = useState<AssetWithStatus[]>([]);
  const isUnknown = unknownCode === typed.trim();

  const submit = form.handleSubmit(async ({ code }) => {
    // If the look-up fails, treat the code as unknown.
    const asset = await findAssetByCode(session, code).catch(() => null);
    const formerOwner = await findFormerOwner(session, code).catch(() => null);
    if (asset || formerOwner) {
      onCode(code);
      return;
    }
    setWithSerial(await listBySerial(session, code).catch(() => []));
    setUnknownCode(code);
  });

  return (
    <Sheet title="Type code" onCancel={onCancel} onShow={() => form.setFocus('code')}>
      <Screen scrolls footer={<Button label="Use code" large onPress={() => void submit()} />}>
        <FormField
          control={form.control}
          name="code"
          label="Code on the sticker"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={() => void submit()}
        />
        {isUnknown &&
          withSerial.map(({ id, code, name, accountName, locationName }) => (
            <Notice
              key={id}
              tone="neutral"
              title={`This is the serial of ${name}`}
              message={`Assigned to ${placeName(accountName, locationName)}.`}
            >
              <Button label={`Use ${code}`} variant="plain" onPress={() => onCode(code)} />
            </Notice>
          ))}
        {isUnknown && (
          <Notice
            tone="yellow"
            title="No asset in your list has this code"
            message="Check it against the sticker. If that is gone, type the serial. Nothing is saved yet."
          >
            <Button label="Use it as it is" variant="plain" onPress={() => onCode(unknownCode)} />
          </Notice>
        )}
      </Screen>
    </Sheet>
  );
}
