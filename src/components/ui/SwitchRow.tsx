import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import { MenuRow } from './MenuRow';

type Props = { label: string; note?: string; value: boolean; onChange: (value: boolean) => void };

// The whole row is the switch. React Native's own would be a second control inside it.
export function SwitchRow({ label, note, value, onChange }: Props): ReactNode {
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      label={label}
      note={note}
      onPress={() => onChange(!value)}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
});
