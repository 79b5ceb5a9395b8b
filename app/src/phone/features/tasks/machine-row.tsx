import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Task } from '@tracking/domain/schemas/task';
import { WORK_WORDS } from '@tracking/domain/task-words';
import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';

/** A machine of a task: what has been done to it, and where it is if that is somewhere else. */
export function MachineRow({ task, asset }: { task: Task; asset: AssetWithStatus }): ReactNode {
  const router = useRouter();
  const work = task.work.find(({ assetId }) => assetId === asset.id);
  const lines = [asset.code];
  if (asset.locationId !== task.locationId) {
    lines.push(`Now at ${placeName(asset.accountName, asset.locationName)}`);
  }

  return (
    <ListRow
      dense
      title={asset.name}
      subtitle={lines.join('\n')}
      picture={<AssetPicture asset={asset} />}
      onPress={() => router.navigate(`/asset/${asset.id}`)}
    >
      {work && <Badge tone="green" icon={CircleCheck} label={WORK_WORDS[work.action]} />}
    </ListRow>
  );
}
