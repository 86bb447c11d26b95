import type { AppContext } from '@application/app-context';
import { seedPhoto, seedRecipes } from './seed-recipes';

export async function insertCookbook(
  { repositories, random }: AppContext,
  name: string,
  recipes: { id: string }[],
  coverPhotoUri: string | null = null,
) {
  const id = random.createUuid();
  const recipeIds = recipes.map((recipe) => recipe.id);
  await repositories.cookbooks.insertCookbook({ id, name, createdAt: new Date().toISOString() }, recipeIds);
  await repositories.cookbooks.setCover(id, coverPhotoUri);
  return id;
}

export function insertMeals({ repositories, random }: AppContext, date: string, recipes: { id: string }[]) {
  const entries = recipes.map((recipe) => ({ id: random.createUuid(), recipeId: recipe.id }));
  return repositories.mealPlan.addEntries(date, entries);
}

/** Stores 3 recipes, 3 photos, 2 cookbooks (one with a gallery cover) and 2 planned meals. */
export async function seedCollection(context: AppContext) {
  const [meatballs, rice, soup] = await seedRecipes(context, [
    {
      title: 'Köttbullar',
      ingredients: ['500 g minced beef', '1/3 cup cream'],
      notes: 'Serve with lingonberries.',
      tagNames: ['swedish', 'dinner'],
      photos: [await seedPhoto(context), await seedPhoto(context, { isSource: true })],
    },
    { title: 'Lemon Rice', tagNames: ['quick', 'dinner'], photos: [await seedPhoto(context)] },
    { title: 'Miso Soup', servings: null },
  ]);
  const weeknightsId = await insertCookbook(context, 'Weeknights', [rice, meatballs], rice.photos[0].fileUri);
  await insertCookbook(context, 'Winter', [soup], (await seedPhoto(context)).fileUri);
  await insertMeals(context, '2027-01-11', [meatballs, soup]);
  return { meatballs, rice, soup, weeknightsId };
}
