import type { ReactNode } from 'react';
import { Icon } from './Icon';

export const CHECK_SIZE = 26;

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={CHECK_SIZE}
      color={checked ? 'action' : 'secondary'}
    />
  );
}
