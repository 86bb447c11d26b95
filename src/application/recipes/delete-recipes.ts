import type { StorageFailure } from '@domain/failure';
import type { Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { deleteUnreferencedPhotos } from '../photos/photo-files';
import { attemptPaidWrite, type PaidResult } from '../purchases/require-entitlement';
import { attemptWrite } from '../storage/attempt-write';

async function deleteRowsThenFiles(context: AppContext, recipeIds: readonly string[]): Promise<void> {
  const fileUris = await context.repositories.recipes.deleteRecipes(recipeIds);
  await deleteUnreferencedPhotos(context, fileUris);
}

export function deleteRecipe(context: AppContext, recipeId: string): Promise<Result<void, StorageFailure>> {
  return attemptWrite(context, () => deleteRowsThenFiles(context, [recipeId]));
}

export function bulkDeleteRecipes(context: AppContext, recipeIds: readonly string[]): Promise<PaidResult> {
  return attemptPaidWrite(context, () => deleteRowsThenFiles(context, recipeIds));
}
