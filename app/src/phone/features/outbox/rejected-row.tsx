import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useSession } from '../../hooks/use-session.ts';
import { discardRejected, retryRejected } from '../../store/outbox/rejected-items.ts';
import type { OutboxEntry } from '../../store/outbox-entries.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { EntryRow } from './entry-row.tsx';

export function RejectedRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const { id, noun, name, code, madeAt, rejection } = entry;
  const session = useSession();
  const exactTime = useExactTime();
  const { surface, border, status } = usePalette();
  const retry = useMutation({ mutationFn: () => retryRejected(session, id) });
  const discard = useMutation({ mutationFn: confirmDiscard });

  async function confirmDiscard(): Promise<void> {
    const photosGo = entry.photo ? '' : ' Any photos taken with it go too.';
    const isAgreed = await session.device.confirm({
      title: `Discard the ${noun.toLowerCase()} of ${code ?? name}?`,
      message: `It was made on ${exactTime(madeAt)}, and cannot be brought back.${photosGo}`,
      confirmLabel: 'Discard',
    });
    if (isAgreed) await discardRejected(session, id);
  }

  return (
    <View style={[styles.row, { backgroundColor: surface, borderColor: border }]}>
      <EntryRow entry={entry}>
        <Text variant="small" color={status.red.strong}>
          {rejection}
        </Text>
      </EntryRow>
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
