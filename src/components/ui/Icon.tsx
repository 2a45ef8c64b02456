import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { colors, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
