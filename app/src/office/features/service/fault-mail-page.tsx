import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { PageHeader } from '../../ui/page-header.tsx';
import { Failed } from '../../ui/states.tsx';
import { FaultMailSwitch } from './fault-mail-switch.tsx';

export default function FaultMailPage(): ReactNode {
  const { member } = useIdentity();
  const { error } = useApiQuery('/me/fault-mail');

  return (
    <>
      <PageHeader
        title="Mail about faults"
        description={`One mail to ${member.email} when a machine is marked non-working. Each user chooses for themselves.`}
      />
      {error ? <Failed title="Your choice did not load" error={error} /> : <FaultMailSwitch />}
    </>
  );
}
