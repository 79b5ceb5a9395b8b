import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { localNoonOf } from '../../../common/calendar-date.ts';
import { space } from '../../../common/tokens.ts';
import { useToday } from '../../hooks/use-today.ts';
import { Text } from '../../ui/text.tsx';
import { useRoomForWords } from '../../ui/use-room-for-words.ts';
import { ServiceLink } from '../service/service-link.tsx';
import { DataStatus } from '../sync/data-status.tsx';

/** Takes the place of a header. It scrolls away, which leaves a small phone room for the work. */
export function HomeHeading(): ReactNode {
  const room = useRoomForWords(130);
  const day = localNoonOf(useToday()).toLocaleDateString(undefined, {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });

  return (
    <View style={styles.heading}>
      <View style={[room, styles.words]}>
        <Text variant="title" role="heading">
          {day}
        </Text>
        <DataStatus />
      </View>
      <ServiceLink />
    </View>
  );
}

const styles = StyleSheet.create({
  // The link has its own padding, and so may reach the display's edge.
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -space.lg },
  // The status goes under the date when it is too long to stand beside it.
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
