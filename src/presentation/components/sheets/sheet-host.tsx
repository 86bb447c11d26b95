import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSheetStore } from './sheet-store';
import { SheetView } from './sheet-view';

/** Draws every Sheet above `children`, which screen readers cannot reach while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const { entries, removeSheet } = useStore(useSheetStore());
  const topEntry = entries.findLast((entry) => entry.isOpen);
  return (
    <>
      <View collapsable={false} aria-hidden={topEntry !== undefined} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <SheetView key={entry.id} entry={entry} isTopmost={entry === topEntry} onExited={removeSheet} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
