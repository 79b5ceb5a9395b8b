import { zodResolver } from '@hookform/resolvers/zod';
import { NEW_PASSWORD_HINT, passwordChangeSchema } from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { useSession } from '../../hooks/use-session.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { DISCARD_QUESTION } from '../forms/discard-question.ts';

interface ChangePasswordSheetProps {
  onChanged: () => void;
  onCancel: () => void;
}

export function ChangePasswordSheet({ onChanged, onCancel }: ChangePasswordSheetProps): ReactNode {
  const { api, device } = useSession();
  const [isHidden, setIsHidden] = useState(true);
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const save = form.handleSubmit(async (change) => {
    try {
      await api.post('/auth/password', change);
      onChanged();
    } catch (error) {
      showFailure(form, error);
    }
  });

  function saveUnlessUnderway(): void {
    if (!isSubmitting) void save();
  }

  async function cancelUnlessUnderway(): Promise<void> {
    if (isSubmitting) return;
    if (!isDirty || (await device.confirm(DISCARD_QUESTION))) onCancel();
  }

  const footer = (
    <>
      {errors.root?.message !== undefined && <Notice tone="red" title={errors.root.message} />}
      <Button label="Save" large busy={isSubmitting} onPress={saveUnlessUnderway} />
    </>
  );

  return (
    <Sheet title="Change password" onCancel={() => void cancelUnlessUnderway()}>
      <Screen scrolls footer={footer}>
        <Text muted>You stay signed in on this phone, and are signed out everywhere else.</Text>
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          secureTextEntry={isHidden}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={form.control}
          name="password"
          label="New password"
          hint={NEW_PASSWORD_HINT}
          secureTextEntry={isHidden}
          autoComplete="new-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={saveUnlessUnderway}
        />
        <Button
          label={isHidden ? 'Show passwords' : 'Hide passwords'}
          variant="plain"
          onPress={() => setIsHidden(!isHidden)}
        />
      </Screen>
    </Sheet>
  );
}
