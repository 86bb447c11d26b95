import type { AppContext } from '@application/app-context';
import { storePhoto } from '@application/photos/store-photo';
import type { Photo } from '@domain/photos/photo';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import { ImageManipulator } from 'expo-image-manipulator';
import { loadPictureUri } from './load-recipes';

const LONGEST_TITLE =
  'Great-Aunt Wilhelmina’s Sunday Blueberry Pie with the Lattice Top, exactly as she baked it for every ' +
  'harvest supper from 1952 onward, with her corrections and the extra lemon that nobody may leave out';

const THIRTY_TAG_NAMES = [
  'recipes from the blue tin in the cellar!',
  ...`baking,dessert,pie,fruit,summer,family,heirloom,sunday,picnic,potluck,make ahead,freezes well,oven,
  pastry,berries,lemon,butter,holiday,birthday,harvest,classic,crowd,weekend,slow,gift,teatime,favorite,
  to try again,gluten free`.split(/,\s*/),
];

const EMPTY_RECIPE = {
  servings: null,
  ingredients: [],
  steps: [],
  notes: '',
  sourceUrl: null,
  sourceKind: 'manual' as const,
  tagNames: [],
  photos: [],
};

async function storeSamplePhoto(context: AppContext, uri: string, isSource = false): Promise<Photo> {
  const result = await storePhoto(context, uri, { isSource });
  if (result.status === 'failed') throw new Error(`storePhoto failed with ${result.failure.kind} for ${uri}`);
  return result.value;
}

async function cropToPortrait(uri: string): Promise<string> {
  const cropArea = { originX: 330, originY: 0, width: 540, height: 900 };
  const image = await ImageManipulator.manipulate(uri).crop(cropArea).renderAsync();
  return (await image.saveAsync()).uri;
}

/** Loads the content that strains a layout: the longest title, 30 tags, a portrait photo, no photo. */
export async function loadEdgeCaseRecipes(context: AppContext): Promise<void> {
  const portraitPhoto = await storeSamplePhoto(
    context,
    await cropToPortrait(await loadPictureUri('blueberry-pie')),
  );
  const sourcePhoto = await storeSamplePhoto(context, await loadPictureUri('recipe-card'), true);
  const recipes = [
    { ...EMPTY_RECIPE, title: 'Toast' },
    { ...EMPTY_RECIPE, title: 'Grandma’s card', sourceKind: 'photo' as const, photos: [sourcePhoto] },
    {
      ...EMPTY_RECIPE,
      title: '麻婆豆腐',
      servings: 2,
      ingredients: ['400 g 豆腐', '2 tbsp 豆瓣酱', '花椒 少许'],
      steps: ['豆腐切块，焯水。', '炒香豆瓣酱，加入豆腐，小火煮五分钟。'],
      tagNames: ['川菜', 'quick'],
    },
    {
      ...EMPTY_RECIPE,
      title: LONGEST_TITLE,
      servings: 999,
      ingredients: [
        'For the pastry, which is best made on the evening before:',
        '2 1/2 cups (315 g) all-purpose flour, sifted twice, plus more for the table and the rolling pin',
        'as much ice-cold water as the dough will take without becoming sticky to the touch',
      ],
      steps: ['Rub the butter into the flour until it looks like coarse sand. '.repeat(6).trim()],
      notes: 'Donaudampfschifffahrtsgesellschaftskapitänsgeburtstagskuchenrezept',
      sourceUrl: 'https://recipes.a-very-long-subdomain-name.example.com/2019/08/the-sunday-blueberry-pie',
      tagNames: THIRTY_TAG_NAMES,
      photos: [portraitPhoto],
    },
  ];
  await context.repositories.recipes.saveRecipes(
    recipes.map((recipe) => createRecipeRecord(recipe, context.random)),
  );
}
