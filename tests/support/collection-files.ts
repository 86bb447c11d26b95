import { gzipSync, strToU8, zipSync } from 'fflate';

export interface CollectionFile {
  name: string;
  bytes: Uint8Array;
}

type FileContent = Uint8Array | string | object;

/** Encodes a string as UTF-8, and an object as JSON. */
function encodeContent(content: FileContent): Uint8Array {
  if (ArrayBuffer.isView(content)) return content as Uint8Array;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function createFile(name: string, content: FileContent): CollectionFile {
  return { name, bytes: encodeContent(content) };
}

export function createZipFile(name: string, contentsByPath: Record<string, FileContent>): CollectionFile {
  const entries = Object.entries(contentsByPath).map(([path, content]) => [path, encodeContent(content)]);
  return { name, bytes: zipSync(Object.fromEntries(entries)) };
}

export function createPaprikaEntry(fields: { name: string } & Record<string, unknown>): Uint8Array {
  const defaults = { uid: `uid-${fields.name}`, ingredients: '2 cups rice\n1 lemon', directions: 'Boil.' };
  return gzipSync(encodeContent({ ...defaults, ...fields }));
}

export function createPaprikaExport(recipes: Parameters<typeof createPaprikaEntry>[0][]): CollectionFile {
  const entries = recipes.map((recipe, index) => [
    `${String(index).padStart(5, '0')}.paprikarecipe`,
    createPaprikaEntry(recipe),
  ]);
  return createZipFile('My Recipes.paprikarecipes', Object.fromEntries(entries));
}
