import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, Stack, TextInput } from '@mantine/core';
import {
  resetRequestSchema,
  type ResetRequest,
  type ResetRequestReply,
} from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { showFailure } from '../../../common/form-errors.ts';
import { usePublicApi } from '../../store/server.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { CardPage } from '../../ui/card-page.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Problem } from '../../ui/problem.tsx';

export default function ForgotPasswordPage(): ReactNode {
  const [reply, setReply] = useState<ResetRequestReply | null>(null);

  return (
    <CardPage>
      {reply === null ? (
        <RequestForm onReply={setReply} />
      ) : (
        <div role="alert">
          <PageHeader
            title={reply.hasMailServer ? 'Check your mail' : "Can't mail a link"}
            description={reply.message}
          />
        </div>
      )}
      <Anchor component={Link} href="/sign-in" size="sm">
        Back to sign-in
      </Anchor>
    </CardPage>
  );
}

function RequestForm({ onReply }: { onReply: (reply: ResetRequestReply) => void }): ReactNode {
  const api = usePublicApi();
  const form = useForm<ResetRequest>({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: '' },
  });
  const { errors, isSubmitting } = form.formState;

  async function requestLink(request: ResetRequest): Promise<void> {
    try {
      const reply = await api.post('/auth/forgot', { data: request });
      onReply(reply);
    } catch (error) {
      showFailure(form, error);
    }
  }

  return (
    <form noValidate onSubmit={(event) => void form.handleSubmit(requestLink)(event)}>
      <PageHeader
        title="Forgot your password?"
        description="We will mail you a link to choose a new one."
      />
      <Stack gap="lg" mb="xl">
        <TextInput
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
          error={errors.email?.message}
          {...form.register('email')}
        />
        <Problem message={errors.root?.message} />
        <BusyButton type="submit" loading={isSubmitting}>
          Send link
        </BusyButton>
      </Stack>
    </form>
  );
}
