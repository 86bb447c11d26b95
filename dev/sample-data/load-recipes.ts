import type { AppContext } from '@application/app-context';
import { resolveFileUri } from '@application/photos/photo-files';
import { createPhotoFileUri, getThumbnailFileUri, type Photo } from '@domain/photos/photo';
import { createRecipeRecord } from '@domain/recipes/create-recipe-record';
import type { RecipeRecord } from '@domain/recipes/recipe-repository';
import dayjs from 'dayjs';
import { Asset } from 'expo-asset';
import { generateRecipes } from './generate-recipes';
import { PICTURES } from './pictures';
import { SAMPLE_RECIPES, type PictureName, type SampleRecipe } from './sample-recipes';

const PICTURE_SIZE = { width: 1200, height: 900 };

/** Photos for all of a generated collection would take gigabytes. */
const GENERATED_RECIPES_WITH_PHOTOS = 60;

export async function loadPictureUri(pictureName: PictureName): Promise<string> {
  const asset = await Asset.fromModule(PICTURES[pictureName]).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** The pictures are small JPEGs without metadata, so each is copied and also serves as its own thumbnail. */
async function copyPicture(context: AppContext, pictureName: PictureName): Promise<Photo> {
  const sourceUri = await loadPictureUri(pictureName);
  const id = context.random.createUuid();
  const fileUri = createPhotoFileUri(id);
  await context.fileSystem.copyFile(sourceUri, resolveFileUri(context, fileUri));
  await context.fileSystem.copyFile(sourceUri, resolveFileUri(context, getThumbnailFileUri(fileUri)));
  return { id, fileUri, isSource: false, ...PICTURE_SIZE };
}

/** The first of `samples` becomes the most recently added recipe. */
async function saveSamples(context: AppContext, samples: readonly SampleRecipe[]): Promise<void> {
  const records: RecipeRecord[] = [];
  for (const [index, sample] of samples.entries()) {
    const photos: Photo[] = [];
    for (const name of sample.pictureNames) photos.push(await copyPicture(context, name));
    const createdAt = dayjs()
      .subtract(index + 1, 'hour')
      .toISOString();
    const sourceKind = sample.sourceUrl === null ? 'manual' : 'url';
    records.push(
      createRecipeRecord({ ...sample, photos, sourceKind, createdAt, updatedAt: createdAt }, context.random),
    );
  }
  await context.repositories.recipes.saveRecipes(records);
}

export function loadSampleRecipes(context: AppContext): Promise<void> {
  return saveSamples(context, SAMPLE_RECIPES);
}

export function loadGeneratedRecipes(context: AppContext, recipeCount: number): Promise<void> {
  const samples = generateRecipes(recipeCount).map((sample, index) =>
    index < GENERATED_RECIPES_WITH_PHOTOS ? sample : { ...sample, pictureNames: [] },
  );
  return saveSamples(context, samples);
}
