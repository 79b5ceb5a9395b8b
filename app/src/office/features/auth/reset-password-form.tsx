import { zodResolver } from '@hookform/resolvers/zod';
import { PasswordInput, Stack, TextInput } from '@mantine/core';
import {
  NEW_PASSWORD_HINT,
  passwordResetSchema,
  type PasswordReset,
} from '@tracking/domain/schemas/auth';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { usePublicApi } from '../../store/server.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Problem } from '../../ui/problem.tsx';

interface ResetPasswordFormProps {
  token: string;
  email: string;
  onReset: () => void;
}

export function ResetPasswordForm({ token, email, onReset }: ResetPasswordFormProps): ReactNode {
  const api = usePublicApi();
  const form = useForm<PasswordReset>({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { token, password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  async function save(reset: PasswordReset): Promise<void> {
    try {
      await api.post('/auth/reset', { data: reset });
      onReset();
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <form noValidate onSubmit={(event) => void form.handleSubmit(save)(event)}>
      <PageHeader title="Choose a new password" />
      <Stack gap="lg">
        <TextInput label="E-mail" autoComplete="username" variant="filled" value={email} readOnly />
        <PasswordInput
          label="New password"
          description={NEW_PASSWORD_HINT}
          autoComplete="new-password"
          autoFocus
          error={errors.password?.message}
          {...form.register('password')}
        />
        <Problem message={errors.root?.message} />
        <BusyButton type="submit" loading={isSubmitting}>
          Set password
        </BusyButton>
      </Stack>
    </form>
  );
}
