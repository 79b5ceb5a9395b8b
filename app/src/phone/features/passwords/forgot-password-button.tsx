import { resetRequestReplySchema } from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { createApiClient } from '../../../common/api-client.ts';
import { failureOf } from '../../../common/api-failure.ts';
import { useDevice } from '../../device/device-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { signInSchema } from '../sign-in/sign-in-schema.ts';

interface ForgotPasswordButtonProps {
  /** The sign-in form, which already asks for the e-mail address and the server. */
  form: Pick<UseFormReturn<z.input<typeof signInSchema>>, 'trigger' | 'getValues' | 'clearErrors'>;
}

export function ForgotPasswordButton({ form }: ForgotPasswordButtonProps): ReactNode {
  const { network } = useDevice();
  const [isSending, setIsSending] = useState(false);
  const [outcome, setOutcome] = useState<{ sentTo: string | null; message: string } | null>(null);

  async function requestLink(): Promise<void> {
    setOutcome(null);
    form.clearErrors();
    if (!(await form.trigger(['email', 'serverUrl'], { shouldFocus: true }))) return;
    const { email, serverUrl } = signInSchema.omit({ password: true }).parse(form.getValues());

    Keyboard.dismiss();
    setIsSending(true);
    try {
      const api = createApiClient({ serverUrl, transport: network.transport });
      const reply = await api.post<unknown>('/auth/forgot', { email });
      const { hasMailServer, message } = resetRequestReplySchema.parse(reply.data);
      setOutcome({ sentTo: hasMailServer ? email : null, message });
    } catch (error) {
      setOutcome({ sentTo: null, message: failureOf(error).message });
    }
    setIsSending(false);
  }

  return (
    <>
      {outcome && (
        <Notice
          tone={outcome.sentTo ? 'neutral' : 'red'}
          title={outcome.sentTo ? `Check your mail at ${outcome.sentTo}` : "Can't mail a link"}
          message={outcome.message}
        />
      )}
      <Button
        label="Forgot your password?"
        variant="plain"
        busy={isSending}
        onPress={() => void requestLink()}
      />
    </>
  );
}
