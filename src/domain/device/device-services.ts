import type { Printer } from '../export/printer';
import type { HttpClient } from '../import/http-client';
import type { GalleryPicker } from '../photos/gallery-picker';
import type { ImageEncoder } from '../photos/image-encoder';
import type { PurchaseService } from '../purchases/purchase-service';
import type { Archiver } from './archiver';
import type { Clipboard } from './clipboard';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { RandomSource } from './random-source';
import type { ShareReceiver, ShareSheet } from './sharing';
import type { SqlConnection } from './sql-connection';

/** Everything that the app needs from the device. An entry point builds it and passes it to App. */
export interface DeviceServices {
  openSqlConnection: () => Promise<SqlConnection>;
  /** Keeps the document directory out of the system's automatic cloud backup. */
  excludeDataFromCloudBackup: () => Promise<void>;
  /** Deletes the files that the pickers, the camera and the printer leave in the cache directory. */
  deleteModuleCaches: () => Promise<void>;
  fileSystem: FileSystem;
  imageEncoder: ImageEncoder;
  galleryPicker: GalleryPicker;
  documentPicker: DocumentPicker;
  clipboard: Clipboard;
  httpClient: HttpClient;
  shareSheet: ShareSheet;
  shareReceiver: ShareReceiver;
  archiver: Archiver;
  printer: Printer;
  purchaseService: PurchaseService;
  random: RandomSource;
  appVersion: string;
  /** The ISO 3166-1 code of the device's region setting, such as "US". */
  regionCode: string | null;
}
