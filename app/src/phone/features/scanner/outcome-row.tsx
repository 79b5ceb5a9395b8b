import { describeFormerOwner } from '@tracking/domain/former-codes';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Light } from '../../ui/light.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { NonWorkingBadge } from '../assets/non-working-badge.tsx';
import { placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { Thumbnail } from '../photos/thumbnail.tsx';
import { SwapNote } from '../swap/swap-note.tsx';
import { VERDICT_STYLES } from './verdict-styles.ts';

interface OutcomeRowProps {
  outcome: ScanOutcome;
  onPress?: () => void;
}

export function OutcomeRow({ outcome, onPress }: OutcomeRowProps): ReactNode {
  const { scan, asset, formerOwner, verdict } = outcome;
  const look = VERDICT_STYLES[verdict];
  return (
    <ListRow
      title={asset?.name ?? scan.rawCode}
      detail={asset?.code}
      subtitle={asset && placeName(asset.accountName, asset.locationName)}
      picture={
        asset ? <AssetPicture asset={asset} /> : <Thumbnail photo={null} icon={Tag} size={48} />
      }
      onPress={onPress}
    >
      {formerOwner && (
        <Text variant="small" style={styles.formerOwner}>
          Was on {formerOwner.name}. {describeFormerOwner(formerOwner)}
        </Text>
      )}
      {scan.kind === 'move' && verdict !== 'rejected' && <SwapNote scanId={scan.id} />}
      <BadgeRow>
        {asset?.working === false && <NonWorkingBadge />}
        {asset && look.showsLight ? <Light of={asset} /> : <Badge {...look} />}
      </BadgeRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  formerOwner: { marginBottom: space.xs },
});
