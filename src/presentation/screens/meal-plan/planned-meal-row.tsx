import { removePlannedMeal } from '@application/meal-plan/edit-meal-plan';
import type { PlannedMeal } from '@domain/meal-plan/planned-meal';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { showResultToast } from '@presentation/components/feedback/toast';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function PlannedMealRow({ meal: { entryId, date, recipe } }: { meal: PlannedMeal }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();

  async function removeMeal(): Promise<void> {
    showResultToast(await removePlannedMeal(context, entryId), mealPlanStrings.formatRemoved(date));
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={mealPlanStrings.formatMealLabel(recipe.title, date)}
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        style={styles.recipe}
      >
        <Thumbnail fileUri={recipe.coverFileUri} logoSize={24} style={styles.thumbnail} />
        <AppText variant="calloutStrong" numberOfLines={2} style={styles.title}>
          {recipe.title}
        </AppText>
      </Touchable>
      <IconButton
        variant="plain"
        icon="close"
        diameter={32}
        label={mealPlanStrings.formatRemoveLabel(recipe.title, date)}
        onPress={() => void removeMeal()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  recipe: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 3 },
  thumbnail: { width: 48, height: 48, borderRadius: 10 },
  title: { flex: 1 },
});
