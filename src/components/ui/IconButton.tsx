import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, radius, shadows, sizes, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

type Props = TappableProps & {
  icon: IconName;
  label: string;
  variant?: keyof typeof styles;
  color?: ColorName;
};

export function IconButton({ icon, label, variant, color, style, ...rest }: Props): ReactNode {
  const onDark = variant === 'glass' || variant === 'floating';
  return (
    <Tappable
      aria-label={label}
      style={[layout.centered, variant && styles[variant], style]}
      {...rest}
    >
      <Icon
        name={icon}
        size={variant === 'floating' ? 30 : 22}
        color={color ?? (onDark ? 'onDark' : 'text')}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  glass: {
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.tile,
    borderColor: colors.tileLine,
  },
  boxed: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.field,
    borderColor: colors.line,
  },
  floating: {
    width: sizes.fab,
    height: sizes.fab,
    borderRadius: radius.card,
    backgroundColor: colors.action,
    boxShadow: shadows.floating,
  },
});
