import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { failureOf } from '../../../common/api-failure.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useDevice } from '../../device/device-context.ts';
import { useAuth } from '../../hooks/use-auth.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { ForgotPasswordButton } from '../passwords/forgot-password-button.tsx';
import { httpsSignInSchema, signInSchema } from './sign-in-schema.ts';

export function SignInForm({ lastServerUrl }: { lastServerUrl: string }): ReactNode {
  const { signIn } = useAuth();
  const { build } = useDevice();
  const [showsServer, setShowsServer] = useState(
    () => !signInSchema.shape.serverUrl.safeParse(lastServerUrl).success,
  );
  const form = useForm({
    resolver: zodResolver(build.allowsPlainHttp ? signInSchema : httpsSignInSchema),
    defaultValues: { email: '', password: '', serverUrl: lastServerUrl },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async ({ serverUrl, ...login }) => {
    try {
      await signIn(serverUrl, login);
    } catch (error) {
      if (failureOf(error).code !== 'unreachable') return showFailure(form, error);
      form.setError('root', { message: "Can't reach sign-in, retry" });
      setShowsServer(true);
    }
  });

  return (
    <>
      <FormField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {showsServer && (
        <FormField
          control={form.control}
          name="serverUrl"
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => void submit()}
        />
      )}
      {errors.root?.message !== undefined && <Notice tone="red" title={errors.root.message} />}
      <Button label="Sign in" large busy={isSubmitting} onPress={() => void submit()} />
      <ForgotPasswordButton form={form} />
      {!showsServer && (
        <Button label="Change server" variant="plain" onPress={() => setShowsServer(true)} />
      )}
    </>
  );
}
