import { formatRecipe } from '@domain/recipes/format-recipe';
import type { Recipe } from '@domain/recipes/recipe';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { RecipeBody } from './recipe-body';
import { RecipeHeader } from './recipe-header';
import { RecipeHero } from './recipe-hero';
import { RecipeMenu, type MenuSheetName } from './recipe-menu';
import { useRecipeFormat } from './use-recipe-format';
import { useRecipeLayout } from './use-recipe-layout';

// Android rejects the deactivation when the activity is already gone.
const KEEP_AWAKE_OPTIONS = { suppressDeactivateWarnings: true };

interface RecipePageProps {
  recipe: Recipe;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

export function RecipePage({ recipe, onEdit, onDelete }: RecipePageProps): ReactNode {
  useKeepAwake(undefined, KEEP_AWAKE_OPTIONS);
  const format = useRecipeFormat(recipe.servings);
  const [sheetName, setSheetName] = useState<MenuSheetName | null>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  // The hero crops its photos, so the body shows the source photos instead.
  const heroPhotos = recipe.photos.filter((photo) => !photo.isSource);
  const hasPhoto = heroPhotos.length > 0;
  const { canFitTwoColumns } = useRecipeLayout({ hasPhoto });
  const formattedRecipe = formatRecipe(recipe, format.scale, format.unitSystem);

  return (
    <View style={styles.page}>
      <RecipeHeader
        title={recipe.title}
        hasPhoto={hasPhoto}
        scrollOffset={scrollOffset}
        onEdit={onEdit}
        onMore={() => setSheetName('actions')}
      />
      <Animated.ScrollView onScroll={handleScroll}>
        <RecipeHero photos={heroPhotos} scrollOffset={scrollOffset} />
        <RecipeBody
          recipe={formattedRecipe}
          format={format}
          canFitTwoColumns={canFitTwoColumns}
          onEdit={onEdit}
        />
      </Animated.ScrollView>
      {sheetName !== null && (
        <RecipeMenu
          recipe={formattedRecipe}
          sheetName={sheetName}
          onChangeSheet={setSheetName}
          onDelete={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
