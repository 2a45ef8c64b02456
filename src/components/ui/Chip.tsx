import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & {
  label: string;
  selected: boolean;
  /** Shown in place of the label, which then only names the chip. */
  icon?: IconName;
};

export function Chip({ label, selected, icon, role = 'radio', ...rest }: Props): ReactNode {
  const ink = selected ? 'onDark' : 'secondary';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={selected}
      style={[layout.centered, styles.chip, selected && styles.selected]}
      {...rest}
    >
      {icon ? (
        <Icon name={icon} size={18} color={ink} />
      ) : (
        <AppText variant="label" color={ink}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
});
