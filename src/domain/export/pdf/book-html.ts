import { LOGO } from '@domain/logo';
import { escapeText } from 'entities/escape';
import type { Book, BookImages } from './book';
import { createBookStyles, getCoverTitleFontSize } from './book-styles';
import { renderRecipe } from './recipe-html';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const LOGO_HTML = `<svg class="logo" viewBox="${LOGO.viewBox}"><path d="${LOGO.path}" transform="${LOGO.transform}" fill-rule="evenodd"/></svg>`;

function renderCover({ title, coverFileUri, recipes, labels }: Book, images: BookImages): string {
  const image = coverFileUri === null ? undefined : images.get(coverFileUri);
  return `<section class="full-page cover"><div>
<div class="arch">${image ? `<img alt="" src="${image.dataUri}">` : LOGO_HTML}</div>
<hgroup><h1 dir="auto" style="font-size:${getCoverTitleFontSize(title)}pt">${escapeText(title)}</h1>
<p>${labels.formatRecipeCount(recipes.length)}</p></hgroup>
</div></section>`;
}

function renderContents({ recipes, labels }: Book): string {
  const rows = recipes.map(
    ({ title }, index) =>
      `<a href="#recipe-${index + 1}"><bdi>${escapeText(title)}</bdi><b>${index + 1}</b></a>`,
  );
  return `<nav>${LOGO_HTML}<h2>${labels.contents}</h2>${rows.join('')}</nav>`;
}

function renderHead({ title, pageLayout }: Book): string {
  return `<head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeText(title)}</title>
<style>${createBookStyles(pageLayout)}</style></head>`;
}

/**
 * Yields a self-contained HTML document: the cover, the contents, and each recipe on a new page. Each
 * recipe is one fragment, so that the caller can pause during a long book.
 */
export function* renderBookFragments(book: Book, images: BookImages): Generator<string> {
  yield `<!DOCTYPE html><html>${renderHead(book)}<body>${renderCover(book, images)}${renderContents(book)}`;
  for (const [index, recipe] of book.recipes.entries()) yield renderRecipe(recipe, index + 1, book, images);
  yield '</body></html>';
}
