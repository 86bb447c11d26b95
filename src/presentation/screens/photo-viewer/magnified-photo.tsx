import type { Photo } from '@domain/photos/photo';
import { StoredImage } from '@presentation/components/media/stored-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getZoomedSize } from './photo-sizes';

/** Lets the first and last lines of a page scroll clear of the viewer's buttons. */
const CONTROLS_CLEARANCE = 76;

/** The alternative to pinching and panning: scroll views, which a screen reader can move. */
export function MagnifiedPhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const viewport = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const size = getZoomedSize(photo, viewport, 'magnified');
  const padding = { paddingTop: top + CONTROLS_CLEARANCE, paddingBottom: bottom + CONTROLS_CLEARANCE };
  // Text starts at the edge; a dish is in the middle.
  const initialOffset = { x: photo.isSource ? 0 : (size.width - viewport.width) / 2, y: 0 };

  return (
    <ScrollView indicatorStyle="white" contentContainerStyle={[styles.content, padding]}>
      <ScrollView horizontal indicatorStyle="white" contentOffset={initialOffset} style={styles.row}>
        <StoredImage accessible accessibilityLabel={label} fileUri={photo.fileUri} style={size} />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  row: { flexGrow: 0 },
});
