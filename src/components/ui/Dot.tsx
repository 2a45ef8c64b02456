import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors, radius, type ColorName } from '../../theme';

export function Dot({ size, color }: { size: number; color: ColorName }): ReactNode {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: colors[color],
      }}
    />
  );
}
