import { DURATIONS_MS } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Card } from '../layout/card';
import type { TouchableProps } from './touchable';

const PRESSED_SCALE = 0.97;

/** A Card that shrinks while pressed. `style` applies to the Card. */
export function PressableCard({
  isHighlighted,
  style,
  children,
  ...pressableProps
}: TouchableProps & { isHighlighted?: boolean }): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animateScale(targetScale: number): void {
    scale.set(withTiming(targetScale, { duration: DURATIONS_MS.press }));
  }

  return (
    <Pressable
      role="button"
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={styles.fill}
      {...pressableProps}
    >
      <Animated.View style={[styles.fill, animatedStyle]}>
        <Card isHighlighted={isHighlighted} style={[styles.fill, style]}>
          {children}
        </Card>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // Cards in one grid row take the height of the tallest.
  fill: { flexGrow: 1 },
});
