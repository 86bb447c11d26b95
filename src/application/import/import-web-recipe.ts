import type { Failure } from '@domain/failure';
import { parseWebUrl } from '@domain/import/web-url';
import type { RecipeSummary } from '@domain/recipes/recipe';
import { CANCELLED, succeedWith, type CancellableResult } from '@domain/result';
import type { AppContext } from '../app-context';
import { startNewDraft } from '../drafts/start-draft';
import type { LongOperationOptions } from '../long-operation';
import { downloadPhoto } from './download-photo';
import { fetchWebRecipe } from './fetch-web-recipe';

export const WEB_IMPORT_STAGES = ['page', 'image'] as const;
export type WebImportStage = (typeof WEB_IMPORT_STAGES)[number];

interface WebImportRequest {
  /** As the user typed it. */
  urlText: string;
  allowsDuplicate: boolean;
}

type WebImportOutcome =
  { kind: 'draftStarted'; imageFailure: Failure | null } | { kind: 'alreadySaved'; recipe: RecipeSummary };

/** Starts a draft from the recipe and the image of a web page. No other result creates a draft or a file. */
export async function importWebRecipe(
  context: AppContext,
  { urlText, allowsDuplicate }: WebImportRequest,
  { signal, onProgress }: LongOperationOptions<WebImportStage>,
): Promise<CancellableResult<WebImportOutcome>> {
  async function findDuplicate(url: string | null): Promise<RecipeSummary | null> {
    return url === null || allowsDuplicate ? null : context.repositories.recipes.findBySourceUrl(url);
  }

  const duplicate = await findDuplicate(parseWebUrl(urlText));
  if (duplicate !== null) return succeedWith({ kind: 'alreadySaved', recipe: duplicate });

  onProgress('page');
  const page = await fetchWebRecipe(context, urlText, signal);
  if (page.status !== 'ok') return page;
  const { imageUrl, ...recipe } = page.value;

  const redirectedDuplicate = await findDuplicate(recipe.sourceUrl);
  if (signal.aborted) return CANCELLED;
  if (redirectedDuplicate !== null) return succeedWith({ kind: 'alreadySaved', recipe: redirectedDuplicate });

  if (imageUrl !== null) onProgress('image');
  const image = imageUrl === null ? null : await downloadPhoto(context, imageUrl, signal);
  if (image?.status === 'cancelled') return image;

  const photos = image?.status === 'ok' ? [image.value] : [];
  const isStarted = await startNewDraft(context, { sourceKind: 'url', recipe, photos });
  const imageFailure = image?.status === 'failed' ? image.failure : null;
  return isStarted ? succeedWith({ kind: 'draftStarted', imageFailure }) : CANCELLED;
}
