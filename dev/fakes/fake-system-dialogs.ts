import type { DeviceServices } from '@domain/device/device-services';
import type { FileSystem } from '@domain/device/file-system';

interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

/** What the user will answer in each system dialog, and what the app has handed to one. */
export interface SystemDialogState {
  clipboardText: string;
  galleryAnswer: Uint8Array[] | 'cancelled' | 'denied';
  documentAnswer: NamedFile | 'cancelled';
  directoryAnswer: 'picked' | 'cancelled';
  sharedTexts: string[];
  sharedFiles: NamedFile[];
  savedFiles: NamedFile[];
  /** A fake PDF holds its HTML. */
  printedFiles: NamedFile[];
}

type DialogServices = Pick<
  DeviceServices,
  'clipboard' | 'galleryPicker' | 'documentPicker' | 'shareSheet' | 'printer' | 'deleteModuleCaches'
>;

export function createSystemDialogState(): SystemDialogState {
  return {
    clipboardText: '',
    galleryAnswer: 'cancelled',
    documentAnswer: 'cancelled',
    directoryAnswer: 'picked',
    sharedTexts: [],
    sharedFiles: [],
    savedFiles: [],
    printedFiles: [],
  };
}

export function createFakeSystemDialogs(fileSystem: FileSystem, state: SystemDialogState): DialogServices {
  let pickedFileCount = 0;

  async function writePickedFile(bytes: Uint8Array): Promise<string> {
    pickedFileCount += 1;
    const uri = `content://picked/${pickedFileCount}`;
    await fileSystem.writeBytes(uri, bytes);
    return uri;
  }

  async function readNamedFile(uri: string): Promise<NamedFile> {
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return { name, bytes: await fileSystem.readBytes(uri) };
  }

  return {
    deleteModuleCaches: () => fileSystem.deleteDirectory(`${fileSystem.cacheDirectoryUri}Print/`),
    clipboard: { readText: async () => state.clipboardText },
    galleryPicker: {
      async pickImages() {
        const answer = state.galleryAnswer;
        if (typeof answer === 'string') return { status: answer };
        return { status: 'picked', uris: await Promise.all(answer.map(writePickedFile)) };
      },
    },
    documentPicker: {
      async pickDocument() {
        const answer = state.documentAnswer;
        if (answer === 'cancelled') return null;
        return {
          uri: await writePickedFile(answer.bytes),
          name: answer.name,
          byteCount: answer.bytes.length,
        };
      },
      async saveToPickedDirectory(fileUri) {
        if (state.directoryAnswer === 'cancelled') return 'cancelled';
        state.savedFiles.push(await readNamedFile(fileUri));
        return 'saved';
      },
    },
    shareSheet: {
      shareText: async (text) => void state.sharedTexts.push(text),
      shareFile: async (uri) => void state.sharedFiles.push(await readNamedFile(uri)),
    },
    printer: {
      async createPdf(html) {
        const uri = `${fileSystem.cacheDirectoryUri}Print/document.pdf`;
        await fileSystem.writeText(uri, html);
        return uri;
      },
      printPdf: async (uri) => void state.printedFiles.push(await readNamedFile(uri)),
    },
  };
}
