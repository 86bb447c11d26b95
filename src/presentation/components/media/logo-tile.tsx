import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from './logo';

/** The logo as it appears on the app icon. */
export function LogoTile(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Logo size={50} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: SPACING.sm, borderRadius: RADII.card, backgroundColor: colors.primary },
}));
