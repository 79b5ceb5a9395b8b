import { zodResolver } from '@hookform/resolvers/zod';
import type { SignInDetails } from '@tracking/domain/sign-in-link';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { failureOf } from '../../../common/api-failure.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { useDevice } from '../../device/device-context.ts';
import { useAuth } from '../../hooks/use-auth.ts';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { FormField } from '../../ui/text-field.tsx';
import { ForgotPasswordButton } from '../passwords/forgot-password-button.tsx';
import { ServerNotice } from './server-notice.tsx';
import { httpsSignInSchema, signInSchema } from './sign-in-schema.ts';

// A phone reports a certificate that it does not trust as it does a lost connection.
const UNREACHABLE_ADVICE =
  "Check the connection and the server address. If both are right, tell your administrator that the server needs a certificate from a public authority: Android ignores a company's own.";

interface SignInFormProps {
  initial: SignInDetails;
  isNewServer: boolean;
  /** Goes above the fields. */
  children: ReactNode;
}

export function SignInForm({ initial, isNewServer, children }: SignInFormProps): ReactNode {
  const { signIn } = useAuth();
  const { build } = useDevice();
  const schema = build.allowsPlainHttp ? signInSchema : httpsSignInSchema;
  const initialServer = schema.shape.serverUrl.safeParse(initial.serverUrl);
  const [editsServer, setEditsServer] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const isKeyboardOpen = useIsKeyboardOpen();
  // It is too long to share a small display with the keyboard.
  const showsAdvice = errors.root?.type === 'unreachable' && !isKeyboardOpen;

  const submit = form.handleSubmit(async ({ serverUrl, ...login }) => {
    try {
      await signIn(serverUrl, login);
    } catch (error) {
      if (failureOf(error).code !== 'unreachable') return showFailure(form, error);
      form.setError('root', { type: 'unreachable', message: "Can't reach sign-in, retry" });
      setEditsServer(true);
      Keyboard.dismiss();
    }
  });

  const footer = (
    <>
      {errors.root?.message !== undefined && (
        <Notice
          tone="red"
          title={errors.root.message}
          message={showsAdvice ? UNREACHABLE_ADVICE : null}
        />
      )}
      <Button label="Sign in" large busy={isSubmitting} onPress={() => void submit()} />
    </>
  );

  return (
    <Screen scrolls edges={['top', 'bottom']} footer={footer}>
      {children}
      {initialServer.success && !editsServer ? (
        <ServerNotice
          serverUrl={initialServer.data}
          isNew={isNewServer}
          onChange={() => setEditsServer(true)}
        />
      ) : (
        <FormField
          control={form.control}
          name="serverUrl"
          label="Server address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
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
      <ForgotPasswordButton form={form} />
    </Screen>
  );
}
