import type { ReactNode } from 'react';
import { Button } from '../buttons/button';
import { AppText } from '../text/app-text';
import { Sheet } from './sheet';
import { SheetActions } from './sheet-actions';

interface ConfirmSheetProps {
  /** Names the item or the count. */
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'destructive' | 'primary';
  cancelLabel?: string;
  /** Does not close the sheet by itself. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText variant="callout" color="textSecondary" isCentered>
        {message}
      </AppText>
      <SheetActions cancelLabel={cancelLabel} onCancel={onClose}>
        <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
      </SheetActions>
    </Sheet>
  );
}
