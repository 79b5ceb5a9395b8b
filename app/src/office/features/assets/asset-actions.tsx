import { Button } from '@mantine/core';
import { can } from '@tracking/domain/permissions';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { TaskKind } from '@tracking/domain/schemas/task';
import { useState, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { RowMenu } from '../../ui/row-menu.tsx';
import { PrintLabelsDialog } from '../labels/print-labels-button.tsx';
import { ServiceDialog } from '../service/service-dialog.tsx';
import { NewTaskButton } from '../tasks/ask-buttons.tsx';
import { AssetFormDialog } from './asset-form-dialog.tsx';
import { CorrectDisposalDialog } from './correct-disposal-dialog.tsx';
import { DeleteAssetDialog } from './delete-asset-dialog.tsx';
import { MoveAssetsDialog } from './move-assets-dialog.tsx';
import { RestoreAssetDialog } from './restore-asset-dialog.tsx';

type Action = 'edit' | 'move' | 'logService' | 'print' | 'delete' | 'correctDisposal' | 'restore';

interface MenuItem {
  label: string;
  action: Action;
}

const LIVE_MENU: MenuItem[] = [
  { label: 'Print label…', action: 'print' },
  { label: 'Delete…', action: 'delete' },
];
const DELETED_MENU: MenuItem[] = [{ label: 'Correct disposal…', action: 'correctDisposal' }];

export function AssetActions({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { member } = useIdentity();
  const [dialog, setDialog] = useState<Action | null>(null);
  const close = (): void => setDialog(null);
  const mayEdit = can(member, 'editAssets');
  const isLive = asset.deletedAt === null;

  return (
    <>
      {isLive && <NewTaskButton assets={[asset]} firstKind={firstKindFor(asset)} />}
      {isLive && can(member, 'moveAssets') && (
        <Button variant="default" size="xs" onClick={() => setDialog('move')}>
          Move
        </Button>
      )}
      {isLive && can(member, 'serviceAssets') && (
        <Button variant="default" size="xs" onClick={() => setDialog('logService')}>
          Log service
        </Button>
      )}
      {/* Edit and Restore share a button, so the focus can return to it afterwards. */}
      {mayEdit && (
        <Button size="xs" onClick={() => setDialog(isLive ? 'edit' : 'restore')}>
          {isLive ? 'Edit' : 'Restore'}
        </Button>
      )}
      {mayEdit && (
        <RowMenu
          label={`More actions for ${asset.name}`}
          actions={isLive ? LIVE_MENU : DELETED_MENU}
          onChoose={({ action }) => setDialog(action)}
        />
      )}

      {dialog === 'edit' && <AssetFormDialog asset={asset} onClose={close} />}
      {dialog === 'move' && <MoveAssetsDialog assets={[asset]} onClose={close} />}
      {dialog === 'logService' && <ServiceDialog asset={asset} onClose={close} />}
      {dialog === 'print' && <PrintLabelsDialog assets={[asset]} onClose={close} />}
      {dialog === 'delete' && <DeleteAssetDialog asset={asset} onClose={close} />}
      {dialog === 'correctDisposal' && <CorrectDisposalDialog asset={asset} onClose={close} />}
      {dialog === 'restore' && <RestoreAssetDialog asset={asset} onClose={close} />}
    </>
  );
}

function firstKindFor({ accountId, working }: AssetWithStatus): TaskKind {
  if (!working) return 'service';
  return accountId === null ? 'deliver' : 'pickUp';
}
