import { createThemedStyles } from '@presentation/theme/theme';
import { SIZES } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** Lets a grid use the width of a tablet. */
  isWide?: boolean;
  children: ReactNode;
}

/** The page background and a centered column, clear of the top and side insets. */
export function Screen({ isWide = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const maxWidth = isWide ? SIZES.gridMaxWidth : SIZES.contentMaxWidth;
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
}));
