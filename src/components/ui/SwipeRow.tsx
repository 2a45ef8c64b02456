import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { glideHome } from './glide';
import { Icon } from './Icon';

type Props = { label: string; onSwipe: () => void; children: ReactNode };

const START_DISTANCE = 12;
const ACTING_DISTANCE = 88;

export function SwipeRow({ label, onSwipe, children }: Props): ReactNode {
  const [phase, setPhase] = useState<'untouched' | 'dragging' | 'released' | 'swiped'>('untouched');
  const [translateX] = useState(() => new Animated.Value(0));
  const [responder] = useState(() => {
    const end = (next: typeof phase): void => {
      setPhase(next);
      glideHome(translateX);
    };
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -START_DISTANCE && -dx > 2 * Math.abs(dy),
      onPanResponderGrant: () => setPhase('dragging'),
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => end(dx < -ACTING_DISTANCE ? 'swiped' : 'released'),
      onPanResponderTerminate: () => end('released'),
    });
  });
  const act = useEffectEvent(onSwipe);
  useEffect(() => {
    if (phase === 'swiped') act();
  }, [phase]);

  return (
    <View style={styles.row} {...responder.panHandlers}>
      {phase !== 'untouched' && (
        <View style={[StyleSheet.absoluteFill, styles.behind]} aria-hidden>
          <Icon name="trash-outline" color="onDark" />
          <AppText variant="label" color="onDark">
            {label}
          </AppText>
        </View>
      )}
      <Animated.View
        style={[phase === 'dragging' && styles.inert, { transform: [{ translateX }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { touchAction: 'pan-y', userSelect: 'none' },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    margin: 1,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  // Or a mouse swipe would end in a click on the row.
  inert: { pointerEvents: 'box-only' },
});
