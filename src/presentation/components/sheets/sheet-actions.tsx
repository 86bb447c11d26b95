import { commonStrings } from '@presentation/strings/common';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../buttons/button';

interface SheetActionsProps {
  cancelLabel?: string;
  onCancel: () => void;
  /** The Buttons above Cancel. */
  children: ReactNode;
}

export function SheetActions({ cancelLabel, onCancel, children }: SheetActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      {children}
      <Button variant="neutral" label={cancelLabel ?? commonStrings.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
});
