import { playSelectionHaptic } from '@presentation/haptics';
import type { ReactNode } from 'react';
import { Touchable } from '../buttons/touchable';
import { formatRowLabel, RowContent, type RowContentProps } from './row-content';
import { SelectionMark } from './selection-mark';

interface OptionRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'value'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

export function OptionRow({ role, isSelected, onPress, isDisabled, ...content }: OptionRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={formatRowLabel(content)}
      disabled={isDisabled}
      onPress={handlePress}
    >
      <RowContent {...content} trailing={<SelectionMark isSelected={isSelected} />} />
    </Touchable>
  );
}
