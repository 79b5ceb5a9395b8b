import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { useToneColors, type Tone } from './theme.ts';

const SIZES = { small: 32, row: 44, card: 56 };

interface AvatarProps {
  /** An icon, or a name to take the initials of. */
  of: LucideIcon | string;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A round face for what has no photo: a customer, a person, a van or an event. */
export function Avatar({ of: Face, tone = 'neutral', size = 'row' }: AvatarProps): ReactNode {
  const { strong, soft } = useToneColors(tone);
  const width = SIZES[size];

  return (
    <View aria-hidden style={[styles.circle, { width, height: width, backgroundColor: soft }]}>
      {typeof Face === 'string' ? (
        <Initials name={Face} color={strong} width={width} />
      ) : (
        <Face color={strong} size={width / 2} />
      )}
    </View>
  );
}

interface InitialsProps {
  name: string;
  color: string;
  width: number;
}

/** Drawn, so that a screen reader leaves them out of a row's name and large text does not grow them. */
function Initials({ name, color, width }: InitialsProps): ReactNode {
  return (
    <Svg width={width} height={width} viewBox="0 0 44 44">
      <Text x={22} y={28} textAnchor="middle" fontSize={16} fontWeight="600" fill={color}>
        {initialsOf(name)}
      </Text>
    </Svg>
  );
}

function initialsOf(name: string): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: SIZES.card },
});
