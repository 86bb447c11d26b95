import { Card } from '@presentation/components/layout/card';
import type { IconName } from '@presentation/components/media/icon';
import { IconTile } from '@presentation/components/media/icon-tile';
import { AppText } from '@presentation/components/text/app-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

/** The card at the top of an import screen that says what the screen does. */
export function ImportIntroduction({ icon, message }: { icon: IconName; message: string }): ReactNode {
  // On a small phone the card would push the input behind the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <Card isPadded style={styles.card}>
      <IconTile name={icon} />
      <AppText variant="callout" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
