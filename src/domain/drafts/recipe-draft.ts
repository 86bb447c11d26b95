import type { Photo } from '../photos/photo';
import type { SourceKind } from '../recipes/recipe';

/** An ingredient or step row. The key identifies the row while its text and position change. */
export interface DraftRow {
  key: string;
  text: string;
}

/** The editor's fields, exactly as typed. */
export interface DraftFields {
  title: string;
  servingsText: string;
  ingredients: DraftRow[];
  steps: DraftRow[];
  notes: string;
  sourceUrlText: string;
  tagNames: string[];
  /** The text in the tag input that is not yet a chip. */
  pendingTagText: string;
  photos: Photo[];
}

export type RowField = 'ingredients' | 'steps';

export interface RecipeDraft extends DraftFields {
  /** Distinguishes two successive drafts of the same recipe. */
  id: string;
  /** Chosen when the draft starts, so that saving it twice writes one recipe. */
  recipeId: string;
  sourceKind: SourceKind;
  /** The updatedAt of the recipe being edited, or null for a new recipe. */
  baseUpdatedAt: string | null;
  /** The serialized content of the recipe being edited, or that of an empty draft for a new recipe. */
  baseContent: string;
  /** True when discarding the draft would lose typed or imported content. */
  isDirty: boolean;
}

/** Persists the one draft. Its writes do not count as changes to the collection. */
export interface DraftRepository {
  getDraft(): Promise<RecipeDraft | null>;
  saveDraft(draft: RecipeDraft): Promise<void>;
  deleteDraft(): Promise<void>;
}
