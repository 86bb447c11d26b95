import type { Collection } from '@domain/backup/collection';
import type {
  CollectionFormat,
  CollectionRecipe,
  FailedItem,
} from '@domain/collection-import/collection-item';
import type { RecipeSummary } from '@domain/recipes/recipe';

/** A recipe that is ready to save. Its photos are in temporary files, not in memory. */
export interface StagedRecipe extends CollectionRecipe {
  photoUris: string[];
  missingPhotoCount: number;
}

export interface AddedRecipe extends RecipeSummary {
  /** The photos that the file names but lacks, or that could not be decoded. */
  missingPhotoCount: number;
}

export interface SkippedRecipe {
  title: string;
  reason: 'alreadyInLibrary' | 'repeatedInFile';
}

/** Each recipe of a file is in one list. scanCollection creates a job, and importCollection advances it. */
export interface ImportJob {
  fileName: string;
  formats: CollectionFormat[];
  /** Holds the staged photos. The owner of the job deletes it. */
  directoryUri: string;
  /** The content of a Keepspoon JSON export, until it is merged as a whole. */
  collection: Collection | null;
  pending: StagedRecipe[];
  added: AddedRecipe[];
  skipped: SkippedRecipe[];
  failed: FailedItem[];
}

/** Without a JIT, the text of this many recipes takes a few frames. */
export const RECIPES_PER_YIELD = 20;

export function createEmptyJob(fileName: string, directoryUri: string): ImportJob {
  return {
    fileName,
    formats: [],
    directoryUri,
    collection: null,
    pending: [],
    added: [],
    skipped: [],
    failed: [],
  };
}

export function countJobRecipes({ pending, added, skipped, failed }: ImportJob): number {
  return pending.length + added.length + skipped.length + failed.length;
}
