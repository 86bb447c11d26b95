import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStore, useStore } from 'zustand';

const anchorHeightStore = createStore(() => 0);

/** Returns 0 when the focused screen has no ToastAnchor. */
export function useToastAnchorHeight(): number {
  return useStore(anchorHeightStore);
}

interface ToastAnchorProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Wraps a footer that is taller than one button, so that toasts appear above it. */
export function ToastAnchor({ style, children }: ToastAnchorProps): ReactNode {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    anchorHeightStore.setState(height);
    return () => anchorHeightStore.setState(0);
  }, [isFocused, height]);

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={style}>
      {children}
    </View>
  );
}
