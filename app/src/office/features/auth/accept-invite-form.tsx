import { zodResolver } from '@hookform/resolvers/zod';
import { Anchor, Checkbox, PasswordInput, Stack, TextInput } from '@mantine/core';
import {
  acceptanceSchema,
  NEW_PASSWORD_HINT,
  type Acceptance,
  type OpenInvite,
  type Session,
} from '@tracking/domain/schemas/auth';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { failureOf } from '../../../common/api-failure.ts';
import { showFailure } from '../../../common/form-errors.ts';
import { usePublicApi } from '../../store/server.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Link } from '../../ui/link.tsx';
import { PageHeader } from '../../ui/page-header.tsx';
import { Problem } from '../../ui/problem.tsx';

const NEW_PASSWORD = {
  label: 'Choose a password',
  description: NEW_PASSWORD_HINT,
  autoComplete: 'new-password',
};

const EXISTING_PASSWORD = {
  label: 'Your current password',
  description: 'You have signed in with this address before.',
  autoComplete: 'current-password',
};

interface AcceptInviteFormProps {
  token: string;
  invite: OpenInvite;
  onAccepted: (session: Session) => void;
}

export function AcceptInviteForm({ token, invite, onAccepted }: AcceptInviteFormProps): ReactNode {
  const api = usePublicApi();
  const form = useForm<Acceptance>({
    resolver: zodResolver(acceptanceSchema),
    defaultValues: { token, name: '', password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const [isActiveElsewhere, setActiveElsewhere] = useState(false);

  async function accept(acceptance: Acceptance): Promise<void> {
    try {
      const session = await api.post('/auth/accept', { data: acceptance });
      onAccepted(session);
    } catch (error) {
      if (failureOf(error).code === 'active_elsewhere') setActiveElsewhere(true);
      showFailure(form, error);
    }
  }

  return (
    <form noValidate onSubmit={(event) => void form.handleSubmit(accept)(event)}>
      <PageHeader
        title={`Join ${invite.companyName}`}
        description="One sign-in works here and in the phone app."
      />
      <Stack gap="lg">
        <TextInput
          label="E-mail"
          autoComplete="username"
          variant="filled"
          value={invite.email}
          readOnly
        />
        <TextInput
          label="Your name"
          autoComplete="name"
          autoFocus
          error={errors.name?.message}
          {...form.register('name')}
        />
        <PasswordInput
          {...(invite.hasLogin ? EXISTING_PASSWORD : NEW_PASSWORD)}
          error={errors.password?.message}
          {...form.register('password')}
        />
        <Problem message={errors.root?.message} />
        {isActiveElsewhere && (
          <Checkbox
            label="Leave my other company"
            description="Send any scans that are waiting on your phone first."
            {...form.register('leaveOtherCompany')}
          />
        )}
        <BusyButton type="submit" loading={isSubmitting}>
          Accept invite
        </BusyButton>
        {invite.hasLogin && (
          <Anchor component={Link} href="/forgot-password" size="sm">
            Forgot your password?
          </Anchor>
        )}
      </Stack>
    </form>
  );
}
