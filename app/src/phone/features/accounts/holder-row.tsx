import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { Holdings } from '../../store/cache/browse-accounts.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { LightCounts } from './light-counts.tsx';
import { useValueWords } from './use-value-words.ts';

interface HolderRowProps {
  holder: { name: string; active: boolean; address?: string | null; holdings: Holdings };
  href: Href;
}

/** An account or a location, with the lights and the value of the assets that it holds. */
export function HolderRow({ holder, href }: HolderRowProps): ReactNode {
  const router = useRouter();
  const value = useValueWords(holder.holdings);

  return (
    <ListRow
      title={holder.name}
      subtitle={holder.address}
      detail={holder.active ? null : 'Inactive'}
      onPress={() => router.navigate(href)}
    >
      <View style={styles.totals}>
        <LightCounts counts={holder.holdings} />
        {value && <Text style={styles.figure}>{value.amount}</Text>}
      </View>
      {value?.gap ? (
        <Text variant="small" muted style={styles.figure}>
          {value.gap}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  figure: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
