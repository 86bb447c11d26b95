import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { PressableCard } from '@presentation/components/buttons/pressable-card';
import { Touchable } from '@presentation/components/buttons/touchable';
import { SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { Card } from '@presentation/components/layout/card';
import { TileCaption } from '@presentation/components/layout/tile-caption';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { cookbookStrings } from '@presentation/strings/cookbooks';
import { createThemedStyles } from '@presentation/theme/theme';
import { GRID_TILE, RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CookbookCover } from './cookbook-cover';

interface CookbookTileProps {
  cookbook: CookbookSummary;
  onPress: () => void;
}

export function CookbookTile({ cookbook, onPress }: CookbookTileProps): ReactNode {
  const styles = useStyles();
  const caption = cookbookStrings.formatRecipeCount(cookbook.recipeCount);
  return (
    <PressableCard aria-label={`${cookbook.name}, ${caption}`} onPress={onPress}>
      <CookbookCover cookbook={cookbook} iconSize={44} style={styles.cover} />
      <TileCaption title={cookbook.name} caption={caption} />
    </PressableCard>
  );
}

export function NewCookbookTile({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={cookbookStrings.newCookbook} onPress={onPress} style={styles.newTile}>
      <Icon name="add" size={28} color="primary" />
      <AppText variant="calloutStrong" color="primary" isCentered>
        {cookbookStrings.newCookbook}
      </AppText>
    </Touchable>
  );
}

export function CookbookTileSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <SkeletonBlock style={styles.cover} />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock style={styles.skeletonName} />
        <SkeletonBlock style={styles.skeletonCount} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { width: '100%', aspectRatio: GRID_TILE.imageAspectRatio, borderRadius: 0 },
  newTile: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.card,
  },
  skeletonTexts: { gap: SPACING.sm, padding: SPACING.md },
  skeletonName: { width: '70%', height: 16 },
  skeletonCount: { width: '40%', height: 12 },
}));
