import { useMutation, useQuery } from '@tanstack/react-query';
import { faultMailSettingsSchema } from '@tracking/domain/schemas/service';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession, useSessionState } from '../../hooks/use-session.ts';
import { Notice } from '../../ui/notice.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';

const PATH = '/me/fault-mail';

/** Shows once the server has said that it can send mail. */
export function FaultMailSwitch(): ReactNode {
  const { api } = useSession();
  const isOnline = useSessionState((state) => state.isOnline);
  const { data: settings, refetch } = useQuery({
    queryKey: [PATH],
    queryFn: async () => faultMailSettingsSchema.parse((await api.get<unknown>(PATH)).data),
    enabled: useIsFocused() && isOnline,
  });
  const save = useMutation({
    mutationFn: (wantsFaultMail: boolean) => api.put(PATH, { wantsFaultMail }),
    onSuccess: () => refetch(),
  });
  if (!settings?.hasMailServer) return null;

  return (
    <>
      <SectionHeading>E-mail</SectionHeading>
      <Section>
        <SwitchRow
          label="E-mail me when a fault is reported"
          // A switch jumps back unless its value follows the finger at once.
          value={save.isPending ? save.variables : settings.wantsFaultMail}
          onChange={save.mutate}
        />
        {save.isError && (
          <Notice
            tone="red"
            title="That setting was not saved"
            message="It needs a connection. Try again when you have one."
          />
        )}
      </Section>
    </>
  );
}
