import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { isSchemaNode } from '../import/web/schema-node';
import { failWith, succeedWith, type Result } from '../result';
import type { RecipeDocument } from './collection-item';
import { parseRecipesCsv } from './formats/csv';
import { APP_RECIPE_EXTENSIONS, parseJsonRecipes } from './formats/json-recipes';
import { parseRecipeKeeperHtml } from './formats/recipe-keeper';

/** `root` is not yet validated; parseCollectionJson does that. */
export type CollectionDocument = RecipeDocument | { format: 'keepspoon'; root: unknown };

const CSV_EXTENSIONS = ['csv', 'tsv'];
const JSON_EXTENSIONS = ['json', 'jsonld', ...APP_RECIPE_EXTENSIONS];
const JSON_START = /^(\{\s*["'}/\w]|\[\s*[{\]])/;
const UNKNOWN_FORMAT = failWith({ kind: 'unknownCollectionFormat' });

/** Returns the extension of `path` in lower case, without its dot. */
export function getFileExtension(path: string): string {
  return /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function hasRecipeFileExtension(path: string): boolean {
  return [...CSV_EXTENSIONS, ...JSON_EXTENSIONS, 'html'].includes(getFileExtension(path));
}

/** Returns null unless `bytes` are text in the encoding of their byte order mark, or else in UTF-8. */
function decodeText(bytes: Uint8Array): string | null {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    // UTF-16 without a byte order mark can be valid UTF-8, with a NUL beside each letter.
    return text.slice(0, 4).includes('\0') ? null : text;
  } catch {
    return null;
  }
}

/** Text that was copied from a chat can still be inside a Markdown code block. */
function removeCodeFence(text: string): string {
  const openingFence = /^```\w*\r?\n/.exec(text)?.[0];
  const isFenced = openingFence !== undefined && text.trimEnd().endsWith('\n```');
  return isFenced ? text.slice(openingFence.length, text.lastIndexOf('```')) : text;
}

function parseJsonDocument(text: string, extension: string): Result<CollectionDocument> {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    return failWith({ kind: 'jsonSyntaxInvalid' });
  }
  if (Array.isArray(root) && root.length === 0) return failWith({ kind: 'collectionEmpty' });
  if (isSchemaNode(root) && 'schemaVersion' in root && !('@type' in root)) {
    return succeedWith({ format: 'keepspoon', root });
  }
  const document = parseJsonRecipes(root, extension);
  return document ? succeedWith(document) : UNKNOWN_FORMAT;
}

/** The content of uncompressed `bytes` decides the format. `path` decides which failure fits best. */
export function parseCollectionFile(bytes: Uint8Array, path: string): Result<CollectionDocument> {
  const extension = getFileExtension(path);
  const decodedText = decodeText(bytes);
  if (decodedText === null) {
    const isTextFile = extension === 'txt' || hasRecipeFileExtension(path);
    return isTextFile ? failWith({ kind: 'textEncodingInvalid' }) : UNKNOWN_FORMAT;
  }

  const text = removeCodeFence(decodedText);
  const trimmedText = text.trim();
  if (trimmedText === '') return failWith({ kind: 'collectionEmpty' });
  if (JSON_START.test(trimmedText)) return parseJsonDocument(trimmedText, extension);
  const htmlDocument = trimmedText.startsWith('<') ? parseRecipeKeeperHtml(text) : null;
  if (htmlDocument) return succeedWith(htmlDocument);

  const csvDocument = parseRecipesCsv(text);
  const hasCsvHeader = csvDocument.status === 'ok' || csvDocument.failure.kind !== 'csvHeaderMissing';
  if (hasCsvHeader || CSV_EXTENSIONS.includes(extension)) return csvDocument;
  return JSON_EXTENSIONS.includes(extension) ? parseJsonDocument(trimmedText, extension) : UNKNOWN_FORMAT;
}
