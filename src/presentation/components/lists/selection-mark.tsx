import type { ReactNode } from 'react';
import { Icon } from '../media/icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={26} color="outline" />
  );
}
