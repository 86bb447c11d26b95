import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Removes an empty screen once a share opens above it, so that Back does not return to it later. */
export function useCloseWhenCovered(isEmpty: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused || !isEmpty) return;
    // With a target, the router pops this screen and not the focused one.
    navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }));
  }, [isEmpty, isFocused, navigation]);
}
