import type { Photo } from '@domain/photos/photo';
import type { Recipe } from '@domain/recipes/recipe';
import { escapeText } from 'entities/escape';
import type { Book, BookImages, BookLabels } from './book';
import { LONG_TITLE_MIN_LENGTH } from './book-styles';
import { getDishPhotoLayout, getSourcePhotoLayout } from './header-photo-layout';
import { renderRecipeFooter, renderRecipeLists } from './recipe-text-html';
import { selectPrintedPhotos } from './select-photos';
import { renderSourcePhoto } from './source-photo-html';

// The first letter is in a block from Hebrew to Arabic Extended.
const RIGHT_TO_LEFT_TEXT = /^\P{L}*[\u0590-\u08ff]/u;

function getDirection({ steps, ingredients, title }: Recipe): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_TEXT.test(steps[0] ?? ingredients[0]?.rawText ?? title) ? 'rtl' : 'ltr';
}

function renderTitle({ title, servings, tags }: Recipe, labels: BookLabels): string {
  const classAttribute = title.length >= LONG_TITLE_MIN_LENGTH ? ' class="long"' : '';
  const servingsHtml =
    servings === null ? '' : `<bdi class="servings">${labels.formatServings(servings)}</bdi> `;
  const tagNames = tags.map((tag) => `<bdi>${escapeText(tag.name)}</bdi>`).join(', ');
  const tagsHtml = tagNames && `<bdi>${labels.tags} ${tagNames}</bdi>`;
  return `<hgroup><h2${classAttribute}><bdi>${escapeText(title)}</bdi></h2><p>${servingsHtml}${tagsHtml}</p></hgroup>`;
}

function renderHeader(recipe: Recipe, photo: Photo | undefined, book: Book, images: BookImages): string {
  const titleHtml = renderTitle(recipe, book.labels);
  const image = photo && images.get(photo.fileUri);
  if (!image) return `<header>${titleHtml}</header>`;
  const { position, aspectRatio } = photo.isSource
    ? getSourcePhotoLayout(image)
    : getDishPhotoLayout(image, recipe, book.pageLayout);
  const imageHtml = `<img alt="" style="aspect-ratio:${aspectRatio.toFixed(2)}" src="${image.dataUri}">`;
  return `<header class="${position}">${titleHtml}${imageHtml}</header>`;
}

/** Neither print engine exposes page numbers, so the contents refer to `recipeNumber`. */
export function renderRecipe(recipe: Recipe, recipeNumber: number, book: Book, images: BookImages): string {
  const { headerPhoto, sourcePhotos } = selectPrintedPhotos(recipe, book.includesPhotos);
  const runningHeadHtml = `<div class="running-head"><bdi>${escapeText(book.title)}</bdi><b>${recipeNumber}</b></div>`;
  const headerHtml = runningHeadHtml + renderHeader(recipe, headerPhoto, book, images);
  const listsHtml = renderRecipeLists(recipe, book.labels);
  const startsWithSourcePhoto = sourcePhotos.length > 0 && !listsHtml && !headerPhoto;

  const sourceBlocks = sourcePhotos.map(({ fileUri }, index) => {
    const image = images.get(fileUri);
    const leadingHtml = startsWithSourcePhoto && index === 0 ? headerHtml : '';
    return image
      ? renderSourcePhoto(image, `photo-${recipeNumber}-${index}`, leadingHtml)
      : `${leadingHtml}<p class="missing-photo">${book.labels.missingPhoto}</p>`;
  });

  return [
    `<article id="recipe-${recipeNumber}" dir="${getDirection(recipe)}">`,
    startsWithSourcePhoto ? '' : headerHtml + listsHtml,
    ...sourceBlocks,
    renderRecipeFooter(recipe, book.labels),
    '</article>',
  ].join('');
}
