import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  /** True when the content is taller than the ScrollView. */
  isOverflowing: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    // The two heights are rounded separately.
    isOverflowing: contentHeight > viewportHeight + 1,
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
