import type { Asset } from '@tracking/domain/schemas/asset';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { describeWarranty } from '../../../common/warranty-words.ts';
import { useSession } from '../../hooks/use-session.ts';
import { todayOf } from '../../store/cache/service-sql.ts';
import { Text } from '../../ui/text.tsx';
import { useToneColors } from '../../ui/theme.ts';
import { describeReport } from './fault-words.ts';

// A longer note would push the verdict off the card. The history has all of it.
const NOTE_LINES = 6;

/** What is wrong with a machine, from the phone's own copy. Nothing while it works. */
export function FaultNotice({ asset }: { asset: Asset }): ReactNode {
  const session = useSession();
  const { strong, soft } = useToneColors('red');
  if (asset.working) return null;

  return (
    <View accessible style={[styles.notice, { backgroundColor: soft }]}>
      <View style={styles.heading}>
        <Wrench color={strong} size={20} />
        <Text variant="strong" color={strong}>
          Non-working
        </Text>
      </View>
      {asset.fault?.note ? <Text numberOfLines={NOTE_LINES}>{asset.fault.note}</Text> : null}
      <View>
        <Text variant="small" muted>
          {describeReport(asset, session.device.clock.now())}
        </Text>
        <Text variant="small" muted>
          {describeWarranty(asset, todayOf(session))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, padding: space.md, borderRadius: radius.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
