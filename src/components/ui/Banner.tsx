import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, layout, radius, sizes, spacing, tones } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const ICONS = { danger: 'alert-circle', review: 'warning', action: 'information-circle' } as const;

type Props = {
  text: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function Banner({ text, tone = 'review', action, testID }: Props): ReactNode {
  const { ink, ground } = tones[tone];
  useAnnouncement(tone === 'danger' ? text : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[layout.wrap, styles.banner, { backgroundColor: colors[ground] }]}
      testID={testID}
    >
      <View style={[layout.row, styles.message]}>
        <Icon name={ICONS[tone]} size={18} color={ink} />
        <AppText variant="small" style={layout.fill}>
          {text}
        </AppText>
      </View>
      {action && <Button variant="link" color={ink} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    justifyContent: 'flex-end',
    alignContent: 'center',
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.sm },
  action: { alignSelf: 'center' },
});
