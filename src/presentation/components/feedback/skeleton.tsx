import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { useEffect, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  /** Cards and SkeletonBlocks in the shape of the content that is loading. */
  children: ReactNode;
}

export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.block, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: 8, backgroundColor: colors.surfaceVariant },
}));
