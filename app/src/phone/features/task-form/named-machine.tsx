import type { Asset } from '@tracking/domain/schemas/asset';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';

interface NamedMachineProps {
  asset: Pick<Asset, 'name' | 'code'>;
  onRemove: () => void;
}

export function NamedMachine({ asset, onRemove }: NamedMachineProps): ReactNode {
  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Text>{asset.name}</Text>
        <Text variant="small" muted>
          {asset.code}
        </Text>
      </View>
      <IconButton label={`Remove ${asset.code}`} icon={X} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
