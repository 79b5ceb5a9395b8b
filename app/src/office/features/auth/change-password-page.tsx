import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, Group, PasswordInput, Stack, TextInput } from '@mantine/core';
import {
  NEW_PASSWORD_HINT,
  passwordChangeSchema,
  type PasswordChange,
} from '@tracking/domain/schemas/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { showConfirmation } from '../../store/confirmation.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Problem } from '../../ui/problem.tsx';

export default function ChangePasswordPage(): ReactNode {
  const { api, session } = useSignedIn();
  const form = useForm<PasswordChange>({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  async function save(change: PasswordChange): Promise<void> {
    try {
      await api.post('/auth/password', { data: change });
      form.reset();
      showConfirmation('Password changed');
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <form noValidate onSubmit={(event) => void form.handleSubmit(save)(event)}>
      <PageHeader
        title="Change password"
        description="You stay signed in here. Your phone and other browsers are signed out."
      />
      <Stack gap="lg" maw={360}>
        <TextInput
          label="E-mail"
          autoComplete="username"
          variant="filled"
          value={session.member.email}
          readOnly
        />
        <PasswordInput
          label="Current password"
          autoComplete="current-password"
          error={errors.currentPassword?.message}
          {...form.register('currentPassword')}
        />
        <PasswordInput
          label="New password"
          description={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          error={errors.password?.message}
          {...form.register('password')}
        />
        <Problem message={errors.root?.message} />
        <Group justify="space-between">
          <BusyButton type="submit" loading={isSubmitting}>
            Change password
          </BusyButton>
          <Anchor component={Link} href="/forgot-password" size="sm">
            Forgot your password?
          </Anchor>
        </Group>
      </Stack>
    </form>
  );
}
