import { createThemedStyles } from '@presentation/theme/theme';
import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../layout/card';

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
