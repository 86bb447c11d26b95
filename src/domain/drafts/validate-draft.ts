import type { ImportedRecipe } from '../import/imported-recipe';
import { parseWebUrl } from '../import/web-url';
import { RECIPE_TITLE_MAX_LENGTH } from '../recipes/recipe';
import { parseTagNames, removeDuplicateTagNames } from '../tags/tag-name';
import { countCharacters } from '../text/character-count';
import { collapseWhitespace } from '../text/normalize-text';
import { removeUnstorableCharacters } from '../text/storable-text';
import { listRowTexts } from './draft-content';
import { parseServingsText } from './parse-servings-text';
import type { DraftFields, DraftRow } from './recipe-draft';

/** In the order of the editor. */
const VALIDATED_FIELDS = ['title', 'servingsText', 'pendingTagText', 'sourceUrlText'] as const;
export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

export interface InvalidDraft {
  status: 'invalid';
  /** The first invalid field. */
  field: ValidatedField;
}

export type ValidContent = ImportedRecipe & Pick<DraftFields, 'tagNames' | 'photos'>;

function toStoredTitle(text: string): string {
  return collapseWhitespace(removeUnstorableCharacters(text));
}

function toStoredLines(rows: readonly DraftRow[]): string[] {
  return listRowTexts(rows.map((row) => ({ ...row, text: removeUnstorableCharacters(row.text) })));
}

export function isFieldValid(field: ValidatedField, text: string): boolean {
  const isBlank = text.trim() === '';
  switch (field) {
    case 'title': {
      const title = toStoredTitle(text);
      return title !== '' && countCharacters(title) <= RECIPE_TITLE_MAX_LENGTH;
    }
    case 'servingsText':
      return isBlank || parseServingsText(text) !== null;
    case 'pendingTagText':
      return parseTagNames(text).status === 'ok';
    case 'sourceUrlText':
      return isBlank || parseWebUrl(text) !== null;
  }
}

/** Returns the content as it is stored: without blank rows, and with the tag that is still being typed. */
export function validateDraft(
  fields: DraftFields,
): { status: 'valid'; content: ValidContent } | InvalidDraft {
  const field = VALIDATED_FIELDS.find((name) => !isFieldValid(name, fields[name]));
  if (field !== undefined) return { status: 'invalid', field };

  const pendingTags = parseTagNames(fields.pendingTagText);
  const pendingTagNames = pendingTags.status === 'ok' ? pendingTags.value : [];
  return {
    status: 'valid',
    content: {
      title: toStoredTitle(fields.title),
      servings: parseServingsText(fields.servingsText),
      ingredients: toStoredLines(fields.ingredients),
      steps: toStoredLines(fields.steps),
      notes: removeUnstorableCharacters(fields.notes).trim(),
      sourceUrl: parseWebUrl(fields.sourceUrlText),
      tagNames: removeDuplicateTagNames([...fields.tagNames, ...pendingTagNames]),
      photos: fields.photos,
    },
  };
}
