import { commonStrings } from '@presentation/strings/common';
import { SPACING } from '@presentation/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import { AppText } from '../text/app-text';

interface BarHeaderProps {
  title: string;
  /** `close` is for a task that the user finishes or abandons. */
  leadingAction?: 'back' | 'close';
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The header of a stack screen. Its leading button goes back. */
export function BarHeader({ title, leadingAction = 'back', children }: BarHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leadingAction === 'back' ? 'chevron-back' : 'close'}
        label={commonStrings[leadingAction]}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="barTitle" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1, marginStart: SPACING.xs },
});
