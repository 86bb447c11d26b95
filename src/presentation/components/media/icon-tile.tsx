import { createThemedStyles } from '@presentation/theme/theme';
import { RADII } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';

export function IconTile({ name }: { name: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} color="primary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
