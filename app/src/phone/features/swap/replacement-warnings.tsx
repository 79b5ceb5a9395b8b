import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Notice } from '../../ui/notice.tsx';
import { placeName } from '../locations/site-words.ts';

interface ReplacementWarningsProps {
  asset: AssetWithStatus;
  siteId: string;
}

/** None of these stops the swap: the member has the machine in front of them, and the list may lag. */
export function ReplacementWarnings({ asset, siteId }: ReplacementWarningsProps): ReactNode {
  const { code, working, accountId, accountName, locationId, locationName } = asset;
  const isHereAlready = locationId === siteId;
  if (working && !isHereAlready && accountId === null) return null;

  return (
    <View style={styles.warnings}>
      {!working && (
        <Notice
          tone="red"
          title={`${code} is non-working too`}
          message="It stays marked so until its repair is logged."
        />
      )}
      {isHereAlready && (
        <Notice
          tone="yellow"
          title={`${code} is already assigned here`}
          message="Check that you scanned the replacement, and not a machine beside it."
        />
      )}
      {!isHereAlready && accountId !== null && (
        <Notice
          tone="yellow"
          title={`${code} is on loan to ${placeName(accountName, locationName)}`}
          message="The swap ends that loan."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warnings: { gap: space.sm, padding: space.lg, paddingBottom: 0 },
});
