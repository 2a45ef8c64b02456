import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colors,
  gradients,
  layout,
  radius,
  sizes,
  spacing,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const LOOKS = {
  primary: { ink: 'onDark', text: 'strong' },
  secondary: { ink: 'text', text: 'strong' },
  done: { ink: 'action', text: 'strong' },
  danger: { ink: 'onDark', text: 'strong' },
  pill: { ink: 'action', text: 'label' },
  glass: { ink: 'onDark', text: 'label' },
  quiet: { ink: 'action', text: 'bodyBold' },
  link: { ink: 'action', text: 'label' },
} as const satisfies Record<string, { ink: ColorName; text: TextVariant }>;

type Props = TappableProps & {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  color?: ColorName;
  busy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  color,
  busy,
  style,
  ...rest
}: Props): ReactNode {
  const ink = color ?? LOOKS[variant].ink;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      style={[layout.row, layout.centered, styles[variant], style]}
      {...rest}
    >
      {variant === 'primary' && (
        <LinearGradient {...gradients.button} style={StyleSheet.absoluteFill} />
      )}
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-label={label} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <AppText
        variant={LOOKS[variant].text}
        color={ink}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const block = {
  minHeight: sizes.button,
  borderRadius: radius.button,
  paddingHorizontal: spacing.md,
  overflow: 'hidden',
} as const;
const outlined = { borderWidth: 1, paddingHorizontal: spacing.lg } as const;

const styles = StyleSheet.create({
  primary: { ...block, backgroundColor: colors.action },
  secondary: { ...block, ...outlined, backgroundColor: colors.field, borderColor: colors.line },
  done: { ...block, backgroundColor: colors.actionWash },
  danger: { ...block, backgroundColor: colors.danger },
  pill: {
    ...outlined,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    borderColor: colors.line,
  },
  glass: {
    ...outlined,
    borderRadius: radius.button,
    backgroundColor: colors.tile,
    borderColor: colors.tileLine,
  },
  quiet: { paddingHorizontal: spacing.md },
  link: { alignSelf: 'flex-start', gap: spacing.xs },
});
