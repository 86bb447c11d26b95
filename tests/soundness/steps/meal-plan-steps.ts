import { planRecipes, removePlannedMeal } from '@application/meal-plan/edit-meal-plan';
import fc from 'fast-check';
import { indexes, indexLists, selectIds, selectItem } from '../arbitraries';
import { PLAN_DATES } from '../model';
import { defineStep } from '../step';

const planRecipesStep = defineStep({
  name: 'planRecipes',
  parameters: { date: fc.constantFrom(...PLAN_DATES), recipeIndexes: indexLists },
  maxCallCount: 4,
  createOperation({ collection }, { date, recipeIndexes }) {
    const recipeIds = selectIds(collection.recipes, recipeIndexes);
    if (recipeIds.length === 0) return null;
    return {
      run: (context) => planRecipes(context, date, recipeIds),
      updateCollection(expected, actual) {
        const meals = expected.mealsByDate[date];
        for (const recipeId of recipeIds) {
          meals.push({ id: actual.mealsByDate[date][meals.length]?.id, recipeId });
        }
      },
    };
  },
});

const removeMealStep = defineStep({
  name: 'removeMeal',
  parameters: { mealIndex: indexes },
  maxCallCount: 2,
  createOperation({ collection }, { mealIndex }) {
    const meal = selectItem(Object.values(collection.mealsByDate).flat(), mealIndex);
    if (meal === undefined) return null;
    return {
      run: (context) => removePlannedMeal(context, meal.id),
      updateCollection({ mealsByDate }) {
        for (const date of PLAN_DATES) {
          mealsByDate[date] = mealsByDate[date].filter(({ id }) => id !== meal.id);
        }
      },
    };
  },
});

export const MEAL_PLAN_STEPS = [planRecipesStep, removeMealStep];
