import type { ReactNode } from 'react';
import { OptionRow } from '../lists/option-row';
import { RowGroup } from '../lists/row-group';
import type { IconName } from '../media/icon';
import { Sheet } from './sheet';

interface OptionSheetProps<Value extends string> {
  title: string;
  options: readonly { value: Value; title: string; subtitle?: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={value}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
            {...content}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
