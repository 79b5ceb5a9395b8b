import { zodResolver } from '@hookform/resolvers/zod';
import { newAssetSchema } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';

const codeSchema = newAssetSchema.pick({ code: true });

interface TypeCodeSheetProps {
  onCode: (code: string) => void;
  onCancel: () => void;
}

export function TypeCodeSheet({ onCode, onCancel }: TypeCodeSheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const submit = form.handleSubmit(({ code }) => onCode(code));

  return (
    <Sheet title="Type code" onCancel={onCancel}>
      <Screen scrolls footer={<Button label="Use code" large onPress={() => void submit()} />}>
        <FormField
          control={form.control}
          name="code"
          label="Code on the sticker"
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      </Screen>
    </Sheet>
  );
}
