import type { Photo } from '@domain/photos/photo';
import { createThemedStyles } from '@presentation/theme/theme';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { LogoPattern } from './logo-pattern';
import { PhotoCarousel } from './photo-carousel';
import { HERO_OVERLAP, useRecipeLayout } from './use-recipe-layout';

interface RecipeHeroProps {
  photos: Photo[];
  scrollOffset: SharedValue<number>;
}

export function RecipeHero({ photos, scrollOffset }: RecipeHeroProps): ReactNode {
  const styles = useStyles();
  const hasPhoto = photos.length > 0;
  const { heroSize } = useRecipeLayout({ hasPhoto });
  const { height } = heroSize;

  // iOS overscrolls at the top. The hero grows to fill the gap under the status bar.
  const stretchStyle = useAnimatedStyle(() => {
    const overscroll = Math.max(0, -scrollOffset.get());
    return { transform: [{ translateY: -overscroll / 2 }, { scale: 1 + overscroll / height }] };
  });

  return (
    <Animated.View style={[styles.hero, heroSize, stretchStyle]}>
      {hasPhoto ? (
        // The key returns the carousel to the cover after an edit to the photos.
        <PhotoCarousel key={photos.map((photo) => photo.id).join()} photos={photos} size={heroSize} />
      ) : (
        <LogoPattern size={heroSize} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { marginBottom: -HERO_OVERLAP, overflow: 'hidden', backgroundColor: colors.primaryContainer },
}));
