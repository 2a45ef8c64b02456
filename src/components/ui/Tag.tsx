import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; tone: Tone; icon?: IconName; testID?: string };

export const Tag = memo(function Tag({ label, tone, icon, testID }: Props): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[ground] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <AppText variant="tag" color={ink} style={layout.shrink} testID={testID}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
