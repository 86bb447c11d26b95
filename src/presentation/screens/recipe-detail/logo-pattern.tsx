import { Logo } from '@presentation/components/media/logo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CELL = { width: 78, height: 54 };
const LOGO_SIZE = 40;

/** Staggered rows of spoons, for the hero of a recipe without a photo. */
export function LogoPattern({ size }: { size: { width: number; height: number } }): ReactNode {
  const rowCount = Math.floor(size.height / CELL.height);
  const columnCount = Math.ceil(size.width / CELL.width);
  return (
    <View style={styles.pattern}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex % 2 === 1 && styles.mirrored]}>
          {Array.from({ length: columnCount + (rowIndex % 2) }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <Logo size={LOGO_SIZE} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { opacity: 0.14 },
  row: { flexDirection: 'row', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  cell: { ...CELL, alignItems: 'center', justifyContent: 'center' },
});
