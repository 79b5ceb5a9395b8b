import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { readIsSoundOn, saveIsSoundOn } from '../../store/sound-setting.ts';
import { Section } from '../../ui/section.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';

export function SoundSwitch(): ReactNode {
  const session = useSession();
  const { data: saved } = useLocalQuery(['isSoundOn'], readIsSoundOn);
  const save = useMutation({ mutationFn: (isOn: boolean) => saveIsSoundOn(session, isOn) });
  // A switch jumps back unless its value follows the finger at once.
  const chosen = save.isError ? undefined : save.variables;
  if (saved === undefined) return null;

  return (
    <Section>
      <SwitchRow label="Scan sounds" value={chosen ?? saved} onChange={save.mutate} />
      {save.isError && <WriteFailedNotice title="That setting was not saved" />}
    </Section>
  );
}
