import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { loginSchema, type Login } from '@tracking/domain/schemas/auth';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { failureOf } from '../../../common/api-failure.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { usePublicApi } from '../../store/server.ts';
import { storeSession, useSessionStore } from '../../store/session.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { CardPage } from '../../ui/card-page.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Problem } from '../../ui/problem.tsx';

// Prevents an open redirect: `next=//example.com` must not lead to another site.
const LOCAL_PATH = /^\/[a-z]/;

const signInViewSchema = z.object({ next: z.string().regex(LOCAL_PATH).catch('/') });

export default function SignInPage(): ReactNode {
  const { session, wasEndedByServer } = useSessionStore();
  const { view } = useUrlState(signInViewSchema);
  if (session !== null) return <Redirect href={view.next} />;

  return (
    <CardPage>
      <PageHeader
        title="Sign in"
        description={wasEndedByServer ? 'Your session has ended. Sign in to continue.' : undefined}
      />
      <SignInForm />
      <Anchor component={Link} href="/forgot-password" size="sm" display="inline-block" mt="xl">
        Forgot your password?
      </Anchor>
      <Text size="sm" c="dimmed" mt="xs">
        New here? Ask your administrator for an invite.
      </Text>
    </CardPage>
  );
}

function SignInForm(): ReactNode {
  const api = usePublicApi();
  const form = useForm<Login>({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;

  async function signIn(login: Login): Promise<void> {
    try {
      const session = await api.post('/auth/login', { data: login });
      storeSession(session);
    } catch (error) {
      if (failureOf(error).code === 'unreachable') {
        form.setError('root', { message: "Can't reach sign-in, retry" });
      } else {
        showFailure(form, error);
      }
    }
  }

  return (
    <form noValidate onSubmit={(event) => void form.handleSubmit(signIn)(event)}>
      <Stack gap="lg">
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
          error={errors.email?.message}
          {...form.register('email')}
        />
        <PasswordInput
          label="Password"
          autoComplete="current-password"
          error={errors.password?.message}
          {...form.register('password')}
        />
        <Problem message={errors.root?.message} />
        <BusyButton type="submit" loading={isSubmitting}>
          Sign in
        </BusyButton>
      </Stack>
    </form>
  );
}
