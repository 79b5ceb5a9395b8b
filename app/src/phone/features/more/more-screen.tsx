import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { abilitiesOf } from '../../../common/abilities.ts';
import { space } from '../../../common/tokens.ts';
import { useCan, useSession, useSessionState } from '../../hooks/use-session.ts';
import type { SessionState } from '../../store/session.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Figure, FigureGrid } from '../../ui/figure.tsx';
import { FoldedSection } from '../../ui/folded-section.tsx';
import { LinkRow } from '../../ui/link-row.tsx';
import { RecordHeading } from '../../ui/record-heading.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section, SectionHeading } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { ChangePasswordButton } from '../passwords/change-password-button.tsx';
import { SignOutButton } from '../sign-in/sign-out-button.tsx';
import { MyVanRow } from '../swap/my-van-row.tsx';
import { SyncFailureNotice } from '../sync/sync-failure-notice.tsx';
import { FaultMailSwitch } from './fault-mail-switch.tsx';
import { SoundSwitch } from './sound-switch.tsx';

export function MoreScreen(): ReactNode {
  const router = useRouter();
  const { device, serverUrl } = useSession();
  const member = useSessionState((state) => state.member);
  const company = useSessionState((state) => state.company);
  const outboxSummary = useSessionState(describeOutbox);
  const syncFailure = useSessionState((state) => state.syncFailure);
  const canTag = useCan('editAssets');
  const name = member.name ?? member.email;

  return (
    <Screen edges={[]}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Section>
          <RecordHeading
            picture={<Avatar of={name} size="card" />}
            title={name}
            lines={[member.email]}
          />
          {syncFailure && <SyncFailureNotice failure={syncFailure} />}
        </Section>
        <SectionHeading>On this phone</SectionHeading>
        <LinkRow
          name="Waiting to send"
          value={outboxSummary}
          onPress={() => router.navigate('/outbox')}
        />
        {canTag && (
          <LinkRow
            name="Unknown tags"
            value="Stickers with no asset yet"
            onPress={() => router.navigate('/unknown-tags')}
          />
        )}
        <MyVanRow />
        <SoundSwitch />
        <FaultMailSwitch />
        <SectionHeading>About</SectionHeading>
        <FoldedSection title="What you can do">
          <Checklist lines={abilitiesOf(member)} />
        </FoldedSection>
        <Section>
          <FigureGrid>
            <Figure name="Company" value={company.name} />
            <Figure name="Server" value={new URL(serverUrl).host} />
            <Figure name="App version" value={device.build.version} />
          </FigureGrid>
        </Section>
        <View style={styles.signOut}>
          <ChangePasswordButton />
          <SignOutButton />
        </View>
      </ScrollView>
    </Screen>
  );
}

function describeOutbox({ unsentCount, rejected }: SessionState): string {
  const parts: string[] = [];
  if (unsentCount > 0) parts.push(`${unsentCount.toLocaleString()} waiting`);
  if (rejected.length > 0) parts.push(`${rejected.length.toLocaleString()} refused`);
  return parts.length > 0 ? parts.join(', ') : 'All sent';
}

function Checklist({ lines }: { lines: string[] }): ReactNode {
  const palette = usePalette();
  return (
    <Section>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          <Check color={palette.accent} size={20} />
          <Text style={styles.words}>{line}</Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  signOut: { padding: space.lg, gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
