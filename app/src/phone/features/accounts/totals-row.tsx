import type { AddressParts } from '@tracking/domain/address';
import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { AssetTotals } from '../../store/cache/browse-accounts.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { addressUnder } from '../locations/site-words.ts';
import { LightCounts } from './light-counts.tsx';
import { useValueWords } from './use-value-words.ts';

interface TotalsRowProps {
  record: AddressParts & { name: string; active: boolean; totals: AssetTotals };
  picture: ReactNode;
  /** Its assets are not on loan. */
  isStorage?: boolean;
  href: Href;
}

/** An account or a location, with the lights and the value of the assets that it holds. */
export function TotalsRow({ record, picture, isStorage, href }: TotalsRowProps): ReactNode {
  const router = useRouter();
  const value = useValueWords(record.totals);

  return (
    <ListRow
      title={record.name}
      subtitle={addressUnder(record.name, record)}
      detail={record.active ? null : 'Inactive'}
      picture={picture}
      onPress={() => router.navigate(href)}
    >
      <View style={styles.totals}>
        <LightCounts counts={record.totals} />
        {value?.amount ? (
          <Text variant="small" muted style={styles.figure}>
            <Text variant="label">{value.amount}</Text> {isStorage ? 'in stock' : 'on loan'}
          </Text>
        ) : null}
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
