import { Paper } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { PhoneSteps } from '../../ui/phone-steps.tsx';
import { Empty } from '../../ui/states.tsx';

export function NoAssetsYet(): ReactNode {
  const { member } = useIdentity();
  const description = can(member, 'editAssets')
    ? 'Put a barcode sticker on a piece of equipment, and scan it to begin.'
    : 'The stickers that you scan are reported to your administrator, who adds them.';

  return (
    <Empty icon={ScanBarcode} title="No assets yet" description={description}>
      <Paper withBorder radius="md" p="xl">
        <PhoneSteps email={member.email} />
      </Paper>
    </Empty>
  );
}
