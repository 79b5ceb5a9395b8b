import { describeFormerOwner } from '@tracking/domain/former-codes';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { Light } from '../../ui/light.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { NonWorkingBadge } from '../assets/non-working-badge.tsx';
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
      subtitle={asset && fullPlaceName(asset.accountName, asset.locationName)}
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
