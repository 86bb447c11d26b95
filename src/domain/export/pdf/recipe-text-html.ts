import { formatIngredientLine } from '@domain/ingredients/format-ingredient-line';
import { numberLines } from '@domain/recipes/number-lines';
import type { Recipe } from '@domain/recipes/recipe';
import { escapeText } from 'entities/escape';
import type { BookLabels } from './book';

const AS_WRITTEN = { scaleFactor: 1, unitSystem: 'original' } as const;

/** A longer paragraph may not fit a page; keeping it whole would only leave an empty page before it. */
const UNBROKEN_MAX_LENGTH = 1800;

type RenderItem = (line: string, itemNumber: number) => string;

function avoidPageBreak(html: string, text: string): string {
  return text.length > UNBROKEN_MAX_LENGTH ? html : `<div class="unbroken">${html}</div>`;
}

function renderIngredient(line: string): string {
  const segments = formatIngredientLine(line, AS_WRITTEN).map(({ text, isAmount }) =>
    isAmount ? `<b>${escapeText(text)}</b>` : escapeText(text),
  );
  return `<p dir="auto">${segments.join('')}</p>`;
}

function renderStep(line: string, stepNumber: number): string {
  return `<div class="step"><b>${stepNumber}</b><p dir="auto">${escapeText(line)}</p></div>`;
}

/** WebKit ignores `break-after: avoid`, so each heading shares an unbroken block with the next item. */
function renderList(className: string, label: string, lines: string[], renderItem: RenderItem): string {
  if (lines.length === 0) return '';
  const blocks: string[] = [];
  let headingsHtml = `<h3>${label}</h3>`;
  for (const { text, itemNumber } of numberLines(lines)) {
    if (itemNumber === null) {
      headingsHtml += `<h4 dir="auto">${escapeText(text)}</h4>`;
      continue;
    }
    blocks.push(avoidPageBreak(headingsHtml + renderItem(text, itemNumber), text));
    headingsHtml = '';
  }
  return `<section class="${className}">${blocks.join('')}${headingsHtml}</section>`;
}

/** Returns the ingredients and the steps, or an empty string when `recipe` has neither. */
export function renderRecipeLists({ ingredients, steps }: Recipe, labels: BookLabels): string {
  const ingredientTexts = ingredients.map((line) => line.rawText);
  const listsHtml =
    renderList('ingredients', labels.ingredients, ingredientTexts, renderIngredient) +
    renderList('steps', labels.steps, steps, renderStep);
  return listsHtml && `<div class="lists">${listsHtml}</div>`;
}

export function renderRecipeFooter(recipe: Recipe, labels: BookLabels): string {
  const notes = recipe.notes.trim();
  const notesHtml = notes && `<aside><h3>${labels.notes}</h3><p dir="auto">${escapeText(notes)}</p></aside>`;
  const sourceHtml = recipe.sourceUrl
    ? `<footer><bdi>${labels.source} ${escapeText(recipe.sourceUrl)}</bdi></footer>`
    : '';
  // The source line stays with the notes, so that it does not get a page of its own.
  return notesHtml ? avoidPageBreak(notesHtml + sourceHtml, notes) : sourceHtml;
}
