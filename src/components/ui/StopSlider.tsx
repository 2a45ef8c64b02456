import Slider from '@react-native-community/slider';
import { memo, useState, type ReactNode } from 'react';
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
};

type TrackProps = Pick<Props, 'stops' | 'onChange'> & {
  index: number;
  onHold: (index: number | null) => void;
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

const Track = memo(function Track({ stops, index, onHold, onChange }: TrackProps): ReactNode {
  return (
    <View aria-hidden>
      <Slider
        value={index}
        step={1}
        maximumValue={stops.length - 1}
        tapToSeek
        minimumTrackTintColor={colors.action}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.action}
        onSlidingStart={() => onHold(index)}
        onSlidingComplete={() => onHold(null)}
        onValueChange={(moved) => {
          const stop = stops[Math.round(moved)];
          if (stop !== undefined) onChange(stop);
        }}
        style={styles.track}
      />
    </View>
  );
});

export function StopSlider({ label, stops, value, valueText, onChange }: Props): ReactNode {
  // Held still during a drag, or the thumb would be pulled back to where the finger was.
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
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
      role="slider"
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
      style={styles.slider}
    >
      <Track stops={stops} index={heldIndex ?? index} onHold={setHeldIndex} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { touchAction: 'pan-y', userSelect: 'none' },
  track: { height: sizes.touch },
});
