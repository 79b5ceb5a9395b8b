import { formatMoney } from '@tracking/domain/money';
import { SERVICE_KIND_NAMES } from '@tracking/domain/service';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useSessionState } from '../../hooks/use-session.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import type { ServiceEntry } from './service-entries.ts';

export function ServiceRow({ entry }: { entry: ServiceEntry }): ReactNode {
  const { clock } = useDevice();
  const exactTime = useExactTime();
  const currency = useSessionState(({ company }) => company.currency);
  const { kind, doneAt, note, costCents = null } = entry;
  const byline = [
    entry.imported ? 'From an import' : entry.memberName,
    exactTime(doneAt),
    costCents !== null && `Cost ${formatMoney(costCents, currency)}`,
  ];

  return (
    <ListRow
      title={SERVICE_KIND_NAMES[kind]}
      detail={formatTimeAgo(doneAt, clock.now())}
      picture={<Avatar of={Wrench} size="small" />}
    >
      <View style={styles.lines}>
        <Text variant="small" muted>
          {byline.filter(Boolean).join(' · ')}
        </Text>
        {note !== null && <Text variant="small">“{note}”</Text>}
        <BadgeRow>
          {entry.isUnsent && <Badge tone="neutral" icon={CloudUpload} label="Not sent yet" />}
          {entry.workingAgain && <Badge tone="green" icon={Wrench} label="Working again" />}
        </BadgeRow>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
