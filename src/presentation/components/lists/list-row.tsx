import { commonStrings } from '@presentation/strings/common';
import type { ReactNode } from 'react';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../media/icon';
import { formatRowLabel, RowContent, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Shows a lock in place of the chevron, for an action that needs the entitlement. */
  isLocked?: boolean;
}

/** A row that opens or does something. */
export function ListRow({
  onPress,
  isDisabled = false,
  isLocked = false,
  ...content
}: ListRowProps): ReactNode {
  const indicator = (
    <Icon name={isLocked ? 'lock-closed-outline' : 'chevron-forward'} size={18} color="textSecondary" />
  );
  return (
    <Touchable
      aria-label={formatRowLabel(content)}
      accessibilityHint={isLocked ? commonStrings.lockedHint : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RowContent trailing={content.isDestructive ? null : indicator} {...content} />
    </Touchable>
  );
}
