import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { useSheetStore, type SheetProps } from './sheet-store';

/**
 * A bottom sheet that is open for as long as it is mounted. SheetHost draws it above the navigator
 * and not in a native Modal, which would cover toasts and can hang a picker on iOS.
 *
 * The children reach the host one commit late. Keep the state of a text input in a component inside
 * the Sheet, or the caret jumps.
 */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const store = useSheetStore();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    hideMessage();
    return () => store.getState().hideSheet(id);
  }, [store, id]);

  useLayoutEffect(() => store.getState().showSheet(id, props), [store, id, props]);

  return null;
}
