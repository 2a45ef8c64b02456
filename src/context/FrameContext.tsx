import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { layout, sizes, spacing } from '../theme';
import { requiredContext } from './requiredContext';

type Frame = {
  /** The width of a card. */
  column: number;
  /** The width inside a card. */
  card: number;
  /** Too little height, at the system's text size, for a tall pinned header. */
  short: boolean;
  /** Too little width, at the system's text size, for three things abreast. */
  narrow: boolean;
};

const SHORT_HEIGHT = 700;
const NARROW_COLUMN = 320;

const [FrameContext, useFrame] = requiredContext<Frame>('The frame');

export { useFrame };

export function FrameProvider({ children }: PropsWithChildren): ReactNode {
  const [{ width, height }, setSize] = useState(useSafeAreaFrame());
  const { fontScale } = useWindowDimensions();
  const frame = useMemo(() => {
    const column = Math.min(width, sizes.column) - 2 * spacing.lg;
    return {
      column,
      card: column - 2 * (spacing.lg + 1),
      short: height / fontScale < SHORT_HEIGHT,
      narrow: column / fontScale < NARROW_COLUMN,
    };
  }, [width, height, fontScale]);
  return (
    <View style={layout.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <FrameContext value={frame}>{children}</FrameContext>
    </View>
  );
}
