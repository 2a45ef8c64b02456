import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';

export type TappableProps = Omit<PressableProps, 'style' | 'role' | 'onPress'> & {
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function Tappable({ role = 'button', style, onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      // A browser presses only buttons with Space.
      onKeyDown={(event) => {
        if (role === 'button' || event.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
