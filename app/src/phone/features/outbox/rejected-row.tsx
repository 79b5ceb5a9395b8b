import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatExactTime } from '../../../common/format-time.ts';
import { useSession } from '../../hooks/use-session.ts';
import { discardRejected, retryRejected } from '../../store/outbox/rejected-items.ts';
import type { ScanOutcome } from '../../store/scan-outcomes.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { nounOf, rowWordsOf } from './scan-words.ts';

export function RejectedRow({ outcome }: { outcome: ScanOutcome }): ReactNode {
  const { scan, rejection } = outcome;
  const session = useSession();
  const { surface, border, status } = usePalette();
  const retry = useMutation({ mutationFn: () => retryRejected(session, scan.id) });
  const discard = useMutation({ mutationFn: confirmDiscard });

  async function confirmDiscard(): Promise<void> {
    const isAgreed = await session.device.confirm({
      title: `Discard the ${nounOf(scan).toLowerCase()} of ${scan.rawCode}?`,
      message: `It was made on ${formatExactTime(scan.scannedAt)}, and cannot be brought back.`,
      confirmLabel: 'Discard',
    });
    if (isAgreed) await discardRejected(session, scan.id);
  }

  return (
    <View style={[styles.row, { backgroundColor: surface, borderColor: border }]}>
      <ListRow {...rowWordsOf(outcome)}>
        <Text variant="small" color={status.red.strong}>
          {rejection}
        </Text>
      </ListRow>
      <ButtonRow>
        <Button label="Retry" variant="plain" grows onPress={retry.mutate} />
        <Button label="Discard" variant="plain" grows onPress={discard.mutate} />
      </ButtonRow>
      {(retry.isError || discard.isError) && (
        <Notice
          tone="red"
          title="That could not be saved"
          message="Check that this phone has free space, and try again."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderBottomWidth: StyleSheet.hairlineWidth } });
