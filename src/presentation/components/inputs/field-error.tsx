import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../media/icon';
import { AppText } from '../text/app-text';

/** Renders nothing without a message. */
export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
