import { countOf } from '@tracking/domain/text';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { useAuthState } from '../../hooks/use-auth.ts';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { SetupCodeButton } from './setup-code-button.tsx';
import { SignInForm } from './sign-in-form.tsx';
import { useGivenDetails } from './use-given-details.ts';

export function SignInScreen(): ReactNode {
  const auth = useAuthState();
  const palette = usePalette();
  const given = useGivenDetails();
  if (auth.status !== 'signedOut') return null;
  const initial = given.details ?? { serverUrl: auth.serverUrl, email: '' };

  return (
    // Keyed, so that a password typed for one server is never left for another.
    <SignInForm
      key={given.count}
      initial={initial}
      isNewServer={initial.serverUrl !== auth.serverUrl}
    >
      <View style={styles.heading}>
        <View style={[styles.mark, { backgroundColor: palette.accent }]}>
          <ScanBarcode color={palette.onAccent} size={28} />
        </View>
        <View style={styles.words}>
          <Text variant="title" role="heading">
            Asset Tracking
          </Text>
          <Text muted>
            {auth.endedBy === 'server'
              ? 'Your session has ended. Sign in to continue.'
              : 'Sign in to scan your equipment.'}
          </Text>
        </View>
      </View>
      {auth.ownersWithUnsent.map(({ memberId, memberName, unsentCount }) => (
        <Notice
          key={memberId}
          tone="neutral"
          title={`${memberName} has ${countOf(unsentCount, 'item')} waiting`}
          message="Kept on this phone until they sign in again."
        />
      ))}
      <SetupCodeButton onRead={given.take} />
    </SignInForm>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: { padding: space.sm, borderRadius: radius.md },
  words: { flex: 1 },
});
