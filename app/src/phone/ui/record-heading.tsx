import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { useRoomForWords } from './use-room-for-words.ts';

interface RecordHeadingProps {
  picture: ReactNode;
  title: string;
  /** Under the title. Those that are null are left out. */
  lines: (string | null)[];
}

/** The top of a record's screen. Nothing in it is cut. */
export function RecordHeading({ picture, title, lines }: RecordHeadingProps): ReactNode {
  const room = useRoomForWords(160);
  const words = lines.filter((line) => line !== null).join('\n');
  return (
    <View style={styles.heading}>
      {picture}
      <View style={[room, styles.words]}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {words !== '' && (
          <Text muted selectable>
            {words}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  words: { alignSelf: 'center' },
});
