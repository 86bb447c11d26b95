import type { DeviceServices } from '@domain/device/device-services';
import type { FileSystem } from '@domain/device/file-system';
import { expoDocumentPicker } from '@infrastructure/files/expo-document-picker';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Sharing, saving and printing each become a download. A "PDF" holds its HTML. */
export function createBrowserDialogs(
  fileSystem: FileSystem,
): Pick<DeviceServices, 'shareSheet' | 'documentPicker' | 'printer' | 'deleteModuleCaches'> {
  async function downloadFile(uri: string): Promise<void> {
    const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    const bytes = await fileSystem.readBytes(uri);
    downloadBlob(new Blob([bytes.slice()]), fileName.replace(/\.pdf$/, '.html'));
  }

  return {
    deleteModuleCaches: () => fileSystem.deleteDirectory(`${fileSystem.cacheDirectoryUri}Print/`),
    shareSheet: {
      shareText: async (text) => downloadBlob(new Blob([text]), 'shared-text.txt'),
      shareFile: downloadFile,
    },
    documentPicker: {
      pickDocument: () => expoDocumentPicker.pickDocument(),
      async saveToPickedDirectory(fileUri) {
        if (fileSystem.getAvailableByteCount() === 0) throw new Error('ENOSPC');
        await downloadFile(fileUri);
        return 'saved';
      },
    },
    printer: {
      async createPdf(html) {
        const uri = `${fileSystem.cacheDirectoryUri}Print/${crypto.randomUUID()}.pdf`;
        await fileSystem.writeText(uri, html);
        return uri;
      },
      printPdf: downloadFile,
    },
  };
}
