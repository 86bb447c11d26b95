import type { ParsedIngredient } from '../ingredients/parsed-ingredient';
import type { Photo } from '../photos/photo';
import type { Tag } from '../tags/tag';

export const RECIPE_TITLE_MAX_LENGTH = 200;
export const SERVINGS_MIN = 0.25;
export const SERVINGS_MAX = 999;

export const SOURCE_KINDS = ['manual', 'paste', 'url', 'photo'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export interface IngredientLine extends ParsedIngredient {
  id: string;
  rawText: string;
}

/** A recipe with its lines, photos and tags. Array order is the stored position. */
export interface Recipe {
  id: string;
  title: string;
  servings: number | null;
  ingredients: IngredientLine[];
  steps: string[];
  notes: string;
  sourceUrl: string | null;
  sourceKind: SourceKind;
  /** The first photo is the cover. */
  photos: Photo[];
  tags: Tag[];
  createdAt: string;
  updatedAt: string;
}

/** The fields that a list row shows. */
export interface RecipeSummary {
  id: string;
  title: string;
  servings: number | null;
  /** The fileUri of the first photo. */
  coverFileUri: string | null;
  tagNames: string[];
}
