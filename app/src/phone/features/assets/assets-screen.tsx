import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Screen } from '../../ui/screen.tsx';
import { DataStatus } from '../sync/data-status.tsx';
import { AssetList } from './asset-list.tsx';

export function AssetsScreen(): ReactNode {
  return (
    <Screen edges={[]}>
      <AssetList scope={{ of: 'company' }}>
        <View style={styles.status}>
          <DataStatus />
        </View>
      </AssetList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
