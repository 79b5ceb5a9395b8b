import { SIGNATURE_ASPECT_RATIO, type Signature } from '@tracking/domain/schemas/receipt';
import { useRef, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { extendStroke, pointOnPad, type PadPoint } from './strokes.ts';

interface SignaturePadProps {
  strokes: Signature;
  onChange: Dispatch<SetStateAction<Signature>>;
  hasError: boolean;
}

/** Takes a signature drawn with a finger. Keep it out of scroll views, which would take the touch. */
export function SignaturePad({ strokes, onChange, hasError }: SignaturePadProps): ReactNode {
  const palette = usePalette();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  // Android measures a touch from whatever view is under it, so moves are measured from the page.
  const corner = useRef({ x: 0, y: 0 });

  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): PadPoint | null {
    return size && pointOnPad(pageX - corner.current.x, pageY - corner.current.y, size);
  }

  function start(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    const point = pointOf(event);
    if (point) onChange((drawn) => [...drawn, [point]]);
  }

  function move(event: GestureResponderEvent): void {
    const point = pointOf(event);
    if (point) onChange((drawn) => extendStroke(drawn, point));
  }

  const borderColor = hasError ? palette.status.red.strong : palette.borderStrong;
  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={move}
      style={[styles.pad, { borderColor, backgroundColor: palette.background }]}
    >
      <View style={styles.drawing}>
        <View style={[styles.line, { borderColor: palette.border }]}>
          {strokes.length === 0 && <Text muted>Sign here</Text>}
        </View>
        {size && (
          <Svg width={size.width} height={size.height}>
            <Path
              d={pathOf(strokes, size)}
              fill="none"
              stroke={palette.text}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

/** A stroke's first point is given twice, so that a stroke of one point shows as a dot. */
function pathOf(strokes: Signature, { width, height }: { width: number; height: number }): string {
  const paths = strokes.map((stroke) => {
    const points = stroke.map(([x, y]) => `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`);
    return `M${points[0]} L${points.join(' ')}`;
  });
  return paths.join(' ');
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    // Clear of the display's edges, where a swipe means "back" on Android.
    marginHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.xl,
    borderBottomWidth: 1,
  },
});
