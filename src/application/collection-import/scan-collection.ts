import { mapFileUris, type Collection } from '@domain/backup/collection';
import type { CollectionImportFailure } from '@domain/collection-import/collection-import-failure';
import type { CollectionItem } from '@domain/collection-import/collection-item';
import { getFileExtension } from '@domain/collection-import/parse-collection-file';
import type { PickedDocument } from '@domain/device/document-picker';
import { parseCollectionJson } from '@domain/export/collection-json';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { failWith, SUCCEEDED, succeedWith, type CancellableResult, type Result } from '@domain/result';
import type { AppContext } from '../app-context';
import { attemptInTemporaryDirectory, reportProgress } from '../storage/cancellable-write';
import type { LongOperationOptions } from '../long-operation';
import { createDuplicateResolver, type DuplicateResolver } from './duplicate-resolver';
import { countJobRecipes, createEmptyJob, RECIPES_PER_YIELD, type ImportJob } from './import-job';
import { readRecipeFile } from './read-recipe-file';
import { stagePhotos } from './stage-photos';
import { unpackDocument, type UnpackedDocument, type UnpackedFile } from './unpack-document';

/** The fraction of the progress that extraction takes. It runs natively, so reading takes far longer. */
const EXTRACTION_FRACTION = 0.1;

const FAILURES_BY_EXTENSION = new Map<string, CollectionImportFailure>([
  ['keepspoon', { kind: 'backupNeedsRestore' }],
  ...['xlsx', 'xls', 'ods', 'numbers'].map(
    (extension) => [extension, { kind: 'workbookUnsupported' }] as const,
  ),
]);

export interface ScanProgress {
  /** From 0 to 1. */
  fraction: number;
  recipeCount: number;
}

interface Scan extends UnpackedDocument {
  job: ImportJob;
  resolveDuplicate: DuplicateResolver;
}

/** Returns the file's name without its extension or, for Nextcloud's "Soup/recipe.json", "Soup". */
function deriveTitleFromPath(path: string): string {
  return (
    path
      .replace(/(\/recipe)?\.\w+$/, '')
      .split('/')
      .at(-1) ?? ''
  );
}

function createItemReaders({ recipes }: Collection): (() => CollectionItem)[] {
  return recipes.map(({ ingredients, tags, ...fields }) => () => ({
    recipe: {
      ...fields,
      ingredients: ingredients.map((line) => line.rawText),
      tagNames: tags.map((tag) => tag.name),
    },
    photoSources: [],
  }));
}

async function scanItem(
  context: AppContext,
  scan: Scan,
  file: UnpackedFile,
  item: CollectionItem,
): Promise<void> {
  const { job } = scan;
  if ('failure' in item) {
    job.failed.push(item);
    return;
  }
  const recipe = scan.resolveDuplicate(item.recipe);
  if ('reason' in recipe) {
    job.skipped.push(recipe);
    return;
  }
  const parentPath = file.path.slice(0, file.path.lastIndexOf('/') + 1);
  const findFileUri = (path: string): string | undefined =>
    scan.urisByPath.get(parentPath + path.replace(/^\.\//, ''));
  const photos = await stagePhotos(
    context,
    { directoryUri: job.directoryUri, findFileUri },
    item.photoSources,
  );
  job.pending.push({ ...recipe, ...photos });
}

async function scanFile(
  context: AppContext,
  scan: Scan,
  file: UnpackedFile,
  reportFileFraction: (fraction: number) => Promise<void>,
): Promise<Result> {
  await reportFileFraction(0);
  const result = await readRecipeFile(context, file, () => reportFileFraction(0));
  if (result.status === 'failed') return result;

  const document = result.value;
  let itemReaders: (() => CollectionItem)[];
  if (document.format === 'keepspoon') {
    if (scan.recipeFiles.length > 1) return failWith({ kind: 'exportNested' });
    const parsed = await parseCollectionJson(document.root, () => reportFileFraction(0));
    if (parsed.status === 'failed') return parsed;
    // A JSON export names its photos and covers but does not hold their files.
    scan.job.collection = mapFileUris(parsed.value, () => null);
    itemReaders = createItemReaders(scan.job.collection);
  } else {
    itemReaders = document.itemReaders;
  }
  if (!scan.job.formats.includes(document.format)) scan.job.formats.push(document.format);
  for (const [index, readItem] of itemReaders.entries()) {
    await scanItem(context, scan, file, readItem());
    if ((index + 1) % RECIPES_PER_YIELD === 0) await reportFileFraction((index + 1) / itemReaders.length);
  }
  return SUCCEEDED;
}

async function scanFiles(
  context: AppContext,
  scan: Scan,
  options: LongOperationOptions<ScanProgress>,
): Promise<Result<ImportJob>> {
  const { job, recipeFiles } = scan;
  const reportFileCount = (fileCount: number): Promise<void> =>
    reportProgress(options, {
      fraction: EXTRACTION_FRACTION + ((1 - EXTRACTION_FRACTION) * fileCount) / recipeFiles.length,
      recipeCount: countJobRecipes(job),
    });

  if (recipeFiles.length === 0) return failWith({ kind: 'unknownCollectionFormat' });
  for (const [index, file] of recipeFiles.entries()) {
    const result = await scanFile(context, scan, file, (fraction) => reportFileCount(index + fraction));
    if (result.status === 'ok') continue;
    if (recipeFiles.length === 1) return result;
    // An archive can hold other files beside its recipes, such as an index or settings.
    if (result.failure.kind !== 'unknownCollectionFormat') {
      job.failed.push({ title: deriveTitleFromPath(file.path), failure: result.failure });
    }
  }
  for (const path of scan.overwrittenPaths) {
    job.failed.push({ title: deriveTitleFromPath(path), failure: { kind: 'entryPathRepeated' } });
  }
  await reportFileCount(recipeFiles.length);

  if (countJobRecipes(job) > 0 || job.collection?.cookbooks.length) return succeedWith(job);
  return failWith({ kind: job.formats.length > 0 ? 'collectionEmpty' : 'unknownCollectionFormat' });
}

/** Reads `document` one entry at a time and reports what it holds. It does not change the library. */
export async function scanCollection(
  context: AppContext,
  document: PickedDocument,
  options: LongOperationOptions<ScanProgress>,
): Promise<CancellableResult<ImportJob>> {
  const extensionFailure = FAILURES_BY_EXTENSION.get(getFileExtension(document.name));
  if (extensionFailure) return failWith(extensionFailure);

  return attemptInTemporaryDirectory(context, options.signal, async (directoryUri) => {
    const job = createEmptyJob(document.name, directoryUri);
    const unpacked = await unpackDocument(context, document, directoryUri, {
      signal: options.signal,
      onProgress: (fraction) =>
        options.onProgress({ fraction: fraction * EXTRACTION_FRACTION, recipeCount: 0 }),
    });
    if (unpacked.status === 'failed') return unpacked;
    const libraryIds = await context.repositories.recipes.listRecipeIds({
      ...EMPTY_FILTER,
      sortOrder: 'createdAt',
    });
    const resolveDuplicate = createDuplicateResolver(new Set(libraryIds));
    return scanFiles(context, { ...unpacked.value, job, resolveDuplicate }, options);
  });
}
