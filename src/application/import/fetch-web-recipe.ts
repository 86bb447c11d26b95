import { extractWebRecipe, type WebRecipe } from '@domain/import/extract-web-recipe';
import type { HttpClient } from '@domain/import/http-client';
import type { ImportFailure } from '@domain/import/import-failure';
import { parseWebUrl } from '@domain/import/web-url';
import { decodePage } from '@domain/import/web/decode-page';
import { failWith, succeedWith, type CancellableResult } from '@domain/result';

// A response without a Content-Type is tried as a page, as browsers do.
const WEB_PAGE_CONTENT_TYPE = /^(text\/html|application\/xhtml\+xml|$)/i;

/** Downloads the page at `urlText`, as the user typed it, and returns its recipe. It stores nothing. */
export async function fetchWebRecipe(
  { httpClient }: { httpClient: HttpClient },
  urlText: string,
  signal: AbortSignal,
): Promise<CancellableResult<WebRecipe, ImportFailure>> {
  const url = parseWebUrl(urlText);
  if (url === null) return failWith({ kind: 'invalidUrl' });

  const download = await httpClient.download(url, signal);
  if (download.status !== 'ok') return download;
  const response = download.value;
  if (!WEB_PAGE_CONTENT_TYPE.test(response.contentType)) return failWith({ kind: 'notWebPage' });

  const recipe = extractWebRecipe(decodePage(response), response.url);
  return recipe === null ? failWith({ kind: 'noRecipeData' }) : succeedWith(recipe);
}
