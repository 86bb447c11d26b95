import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../text/app-text';

/** The text below the image of a grid tile. */
export function TileCaption({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText variant="tileTitle" numberOfLines={2}>
        {title}
      </AppText>
      {caption !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 1, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});
