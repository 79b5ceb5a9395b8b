import type { CapturedScan } from '@tracking/domain/captured-scan';
import { isGoodFix, pointOf } from '@tracking/domain/distance';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useSession } from '../../hooks/use-session.ts';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import { closeTag } from '../../store/outbox/unknown-tags.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { FormerOwnerNotice } from '../former-codes/former-owner-notice.tsx';
import { placeName } from '../locations/site-words.ts';

export function UnknownTagRow({ scan }: { scan: CapturedScan }): ReactNode {
  const palette = usePalette();
  const router = useRouter();
  const session = useSession();
  const exactTime = useExactTime();
  const point = isGoodFix(scan.accuracyM) ? pointOf(scan) : null;
  const { data: [nearest] = [] } = useLocalQuery(['locationsAt', point], async () =>
    point ? listLocationsAt(session, point) : [],
  );

  function finish(): void {
    router.push({ pathname: '/asset-form', params: { scanId: scan.id } });
  }

  async function dismiss(): Promise<void> {
    const isAgreed = await session.device.confirm({
      title: `Dismiss ${scan.rawCode}?`,
      message: 'It leaves this list. The office still gets the scan.',
      confirmLabel: 'Dismiss',
    });
    if (isAgreed) await closeTag(session, scan.rawCode);
  }

  return (
    <View style={[styles.row, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <View accessible>
        <Text variant="strong" numberOfLines={2}>
          {scan.rawCode}
        </Text>
        <Text variant="small" muted>
          Scanned {exactTime(scan.scannedAt)}
        </Text>
        {nearest && (
          <Text variant="small" muted numberOfLines={2}>
            Near {placeName(nearest.accountName, nearest.name)}
          </Text>
        )}
      </View>
      <FormerOwnerNotice code={scan.rawCode} />
      <ButtonRow>
        <Button label="Finish" variant="secondary" grows onPress={finish} />
        <Button label="Dismiss" variant="plain" onPress={() => void dismiss()} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, padding: space.lg, borderBottomWidth: StyleSheet.hairlineWidth },
});
