import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { wasEmptied, type Checklist } from '../../store/visit/read-checklist.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { STATUS_ICONS } from '../../ui/light.tsx';

export function VisitTallies({ checklist }: { checklist: Checklist }): ReactNode {
  return (
    <View style={styles.tallies}>
      {wasEmptied(checklist) ? (
        <Badge tone="green" icon={Truck} label="Everything picked up" />
      ) : (
        <Counts {...checklist} />
      )}
    </View>
  );
}

function Counts({ found, notFound, unexpected, pickedUp }: Checklist): ReactNode {
  // What was picked up was found first, so "0 found" would be wrong beside it.
  const showsFound = found.length > 0 || pickedUp.length === 0;
  return (
    <BadgeRow>
      {showsFound && (
        <Badge
          tone={found.length > 0 ? 'green' : 'neutral'}
          icon={STATUS_ICONS.green}
          label={`${found.length.toLocaleString()} found`}
        />
      )}
      {pickedUp.length > 0 && (
        <Badge tone="green" icon={Truck} label={`${pickedUp.length.toLocaleString()} picked up`} />
      )}
      <Badge
        tone={notFound.length > 0 ? 'red' : 'neutral'}
        icon={STATUS_ICONS.red}
        label={`${notFound.length.toLocaleString()} not found`}
      />
      {unexpected.length > 0 && (
        <Badge
          tone="neutral"
          icon={CircleQuestionMark}
          label={`${unexpected.length.toLocaleString()} unexpected`}
        />
      )}
    </BadgeRow>
  );
}

const styles = StyleSheet.create({ tallies: { marginTop: space.sm } });
