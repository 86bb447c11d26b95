import type { DraftFields, DraftRow } from './recipe-draft';

/** Returns the trimmed text of each row that is not blank. */
export function listRowTexts(rows: readonly DraftRow[]): string[] {
  return rows.map((row) => row.text.trim()).filter((text) => text !== '');
}

/** Returns a string that is equal for fields that differ only in row keys and blank rows. */
export function serializeContent(fields: DraftFields): string {
  return JSON.stringify([
    fields.title,
    fields.servingsText,
    listRowTexts(fields.ingredients),
    listRowTexts(fields.steps),
    fields.notes,
    fields.sourceUrlText,
    fields.tagNames,
    fields.pendingTagText,
    fields.photos.map((photo) => photo.fileUri),
  ]);
}
