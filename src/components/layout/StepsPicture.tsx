import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { percentText } from '../../utils/numberText';
import { AppText } from '../ui/AppText';

const SHARES = [1, 0.8, 0.64, 0.51];
const LIT = 0.64;

export function StepsPicture({ height, onDark }: { height: number; onDark?: boolean }): ReactNode {
  const ink = onDark ? 'onDark' : 'secondary';
  const ground = onDark ? colors.tileLine : colors.line;
  return (
    <View style={styles.picture} aria-hidden>
      {SHARES.map((share) => (
        <View
          key={share}
          style={[
            styles.bar,
            { height: height * share, backgroundColor: share === LIT ? colors.gold : ground },
          ]}
        >
          <AppText variant="tag" color={share === LIT ? 'text' : ink} allowFontScaling={false}>
            {percentText(share)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'center', gap: spacing.sm },
  bar: { width: 50, alignItems: 'center', paddingTop: spacing.sm, borderRadius: radius.field },
});
