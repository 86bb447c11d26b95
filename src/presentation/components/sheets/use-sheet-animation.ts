import { DURATIONS_MS } from '@presentation/theme/tokens';
import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

type AnimatedViewStyle = ReturnType<typeof useAnimatedStyle<ViewStyle>>;

interface SheetAnimation {
  backdropStyle: AnimatedViewStyle;
  panelStyle: AnimatedViewStyle;
  dragGesture: PanGesture;
}

export function useSheetAnimation(isOpen: boolean, onClose: () => void): SheetAnimation {
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    const duration = isOpen ? DURATIONS_MS.sheetEnter : DURATIONS_MS.sheetExit;
    openFraction.set(withTiming(isOpen ? 1 : 0, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isOpen, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: DURATIONS_MS.sheetEnter }));
    },
  });

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` }, { translateY: dragOffset.get() }],
  }));

  return { backdropStyle, panelStyle, dragGesture };
}
