import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DocumentPicker, PickedDocument } from '@domain/device/document-picker';
import { hasErrorCode } from '@infrastructure/system/native-error';

const COPY_CHUNK_BYTE_COUNT = 1024 * 1024;
const IOS_CANCELLED_CODE = 'ERR_FILE_PICKING_CANCELLED';
const ANDROID_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';
// For any other MIME type, an Android document provider appends that type's extension to the name.
const BINARY_MIME_TYPE = 'application/octet-stream';

async function pickDocument(): Promise<PickedDocument | null> {
  // The picker's own cache copy blocks the main thread on Android.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, IOS_CANCELLED_CODE, ANDROID_CANCELLED_CODE)) return null;
    throw error;
  }
}

function findUnusedName(directory: Directory, fileName: string): string {
  // An Android document provider never replaces a file, and listing it blocks for one query per entry.
  if (directory.uri.startsWith('content://')) return fileName;

  // iCloud Drive and external volumes ignore case.
  const usedNames = new Set(directory.list().map((entry) => entry.name.toLowerCase()));
  const { name: stem, ext: extension } = Paths.parse(fileName);
  let candidateName = fileName;
  for (let copyNumber = 2; usedNames.has(candidateName.toLowerCase()); copyNumber++) {
    candidateName = `${stem} (${copyNumber})${extension}`;
  }
  return candidateName;
}

/** File.copy cannot fill an Android document: it deletes the target first, which invalidates its URI. */
async function copyInChunks(source: File, target: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = target.open(FileMode.WriteOnly);
    try {
      let chunk = await reader.readBytes(COPY_CHUNK_BYTE_COUNT);
      while (chunk.length > 0) {
        await writer.writeBytes(chunk);
        chunk = await reader.readBytes(COPY_CHUNK_BYTE_COUNT);
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

async function saveToPickedDirectory(fileUri: string): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';

  const source = new File(fileUri);
  const target = directory.createFile(findUnusedName(directory, source.name), BINARY_MIME_TYPE);
  try {
    await copyInChunks(source, target);
  } catch (error) {
    if (target.exists) target.delete();
    throw error;
  }
  return 'saved';
}

export const expoDocumentPicker: DocumentPicker = { pickDocument, saveToPickedDirectory };
