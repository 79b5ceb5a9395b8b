import { zodResolver } from '@hookform/resolvers/zod';
import { newAssetSchema } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSession } from '../../hooks/use-session.ts';
import { findFormerOwner } from '../../store/cache/former-codes.ts';
import { findAssetByCode } from '../../store/cache/read-assets.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';

const codeSchema = newAssetSchema.pick({ code: true });

interface TypeCodeSheetProps {
  onCode: (code: string) => void;
  onCancel: () => void;
}

/** A code that the phone does not know is most likely a typo, so it can be corrected first. */
export function TypeCodeSheet({ onCode, onCancel }: TypeCodeSheetProps): ReactNode {
  const session = useSession();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const typed = useWatch({ control: form.control, name: 'code' });
  const [unknownCode, setUnknownCode] = useState<string | null>(null);

  const submit = form.handleSubmit(async ({ code }) => {
    // If the look-up fails, treat the code as unknown.
    const asset = await findAssetByCode(session, code).catch(() => null);
    const formerOwner = await findFormerOwner(session, code).catch(() => null);
    if (asset || formerOwner) onCode(code);
    else setUnknownCode(code);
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
        {unknownCode === typed.trim() && (
          <Notice
            tone="yellow"
            title="No asset in your list has this code"
            message="Check it against the sticker. Nothing is saved yet."
          >
            <Button label="Use it as it is" variant="plain" onPress={() => onCode(unknownCode)} />
          </Notice>
        )}
      </Screen>
    </Sheet>
  );
}
