import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * For words in a row that wraps. They keep this width, grown with the system's text size, and
 * what stands beside them goes to the next line sooner than squeeze them.
 */
export function useRoomForWords(
  width: number,
): Pick<ViewStyle, 'flexGrow' | 'flexShrink' | 'flexBasis'> {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: width * fontScale };
}
