import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme';
import { Chip } from './Chip';

type Props<T> = {
  label: string;
  options: readonly T[];
  value: T | undefined;
  labelOf: (option: T) => string;
  onChange: (option: T) => void;
};

export function ChipGroup<T>({ label, options, value, labelOf, onChange }: Props<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
