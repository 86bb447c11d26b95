import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { DATA_ACTIONS } from './data-actions';
import type { DevAction } from './dev-action';
import { FAULT_ACTIONS } from './fault-actions';
import { SHARE_ACTIONS } from './share-actions';
import { STORE_ACTIONS } from './store-actions';

const ACTIONS_BY_GROUP = {
  Menu: [{ label: 'Close the dev menu', run: (): void => undefined }],
  Data: DATA_ACTIONS,
  Store: STORE_ACTIONS,
  Shares: SHARE_ACTIONS,
  Faults: FAULT_ACTIONS,
};

/** A tab on the edge of the screen that opens the list of dev actions. */
export function DevMenu({ onRunAction }: { onRunAction: (action: DevAction) => Promise<void> }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [statusText, setStatusText] = useState('');

  function runAction(action: DevAction): void {
    setStatusText(`${action.label}…`);
    onRunAction(action).then(
      () => setIsOpen(false),
      (error: unknown) => setStatusText(String(error)),
    );
  }

  function openMenu(): void {
    setStatusText('');
    setIsOpen(true);
  }

  if (!isOpen) {
    return (
      <Pressable
        testID="dev-menu-tab"
        role="button"
        aria-label="Dev menu"
        onPress={openMenu}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
    );
  }
  return (
    <ScrollView
      testID="dev-menu"
      style={[StyleSheet.absoluteFill, styles.menu]}
      contentContainerStyle={styles.content}
    >
      <Text style={styles.label}>{statusText}</Text>
      {Object.entries(ACTIONS_BY_GROUP).map(([groupName, actions]) => (
        <View key={groupName} style={styles.group}>
          <Text style={styles.groupName}>{groupName}</Text>
          {actions.map((action) => (
            <Pressable
              key={action.label}
              role="button"
              onPress={() => runAction(action)}
              style={styles.action}
            >
              <Text style={styles.label}>{action.label}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 15,
    paddingVertical: 10,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#3B3566',
  },
  tabLabel: { color: 'white', fontSize: 9, fontWeight: 'bold', textAlign: 'center' },
  menu: { backgroundColor: '#1D1A33' },
  content: { gap: 16, paddingHorizontal: 16, paddingVertical: 56 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  groupName: { width: '100%', color: '#B9B2EE', fontWeight: 'bold' },
  action: { padding: 13, borderRadius: 8, backgroundColor: '#3B3566' },
  label: { color: 'white' },
});
