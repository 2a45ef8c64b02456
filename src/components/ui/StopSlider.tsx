import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';

type Props = {
  label: string;
  /** Ascending. */
  stops: readonly number[];
  /** May lie between two stops, or beyond the ends. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
  /** `value` must stay at this until null comes, or a drag's thumb is pulled back. */
  onHold: (value: number | null) => void;
};

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const MOVES: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};

export function StopSlider({ label, stops, value, valueText, onChange, onHold }: Props): ReactNode {
  const last = stops.length - 1;
  const found = stops.findIndex((stop) => stop >= value);
  const next = found < 0 ? stops.length : found;
  const index = Math.min(next, last);

  function move(by: number | undefined): void {
    if (!by) return;
    const from = by > 0 && stops[next] !== value ? next - 1 : next;
    const stop = stops[Math.max(0, Math.min(last, from + by))];
    if (stop !== undefined) onChange(stop);
  }

  return (
    <View
      accessible
      // iOS gives the adjustable trait for this name only, not for role="slider".
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => move(MOVES[event.nativeEvent.actionName])}
      onKeyDown={(event) => {
        if (event.key in MOVES) event.preventDefault();
        move(MOVES[event.key]);
      }}
      onTouchCancel={() => onHold(null)}
      style={styles.slider}
    >
      <View aria-hidden>
        <Slider
          value={index}
          step={1}
          maximumValue={last}
          tapToSeek
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.fieldBorder}
          thumbTintColor={colors.action}
          onSlidingStart={() => onHold(value)}
          onSlidingComplete={() => onHold(null)}
          onValueChange={(moved) => {
            const stop = stops[Math.round(moved)];
            if (stop !== undefined) onChange(stop);
          }}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { touchAction: 'pan-y', userSelect: 'none' },
  track: { height: sizes.touch },
});
