import type { DeviceServices } from '@domain/device/device-services';
import type { PurchaseService } from '@domain/purchases/purchase-service';
import { openExpoSqlConnection } from '@infrastructure/database/expo-sql-connection';
import { excludeDataFromCloudBackup } from '@infrastructure/files/cloud-backup';
import { expoDocumentPicker } from '@infrastructure/files/expo-document-picker';
import { expoFileSystem } from '@infrastructure/files/expo-file-system';
import { deleteModuleCaches } from '@infrastructure/files/module-caches';
import { nativeArchiver } from '@infrastructure/files/native-archiver';
import { createAxiosHttpClient } from '@infrastructure/network/axios-http-client';
import { isDeviceOnline } from '@infrastructure/network/connectivity';
import { expoGalleryPicker } from '@infrastructure/photos/expo-gallery-picker';
import { expoImageEncoder } from '@infrastructure/photos/expo-image-encoder';
import { expoClipboard } from '@infrastructure/sharing/expo-clipboard';
import { expoPrinter } from '@infrastructure/sharing/expo-printer';
import { expoShareReceiver } from '@infrastructure/sharing/expo-share-receiver';
import { expoShareSheet } from '@infrastructure/sharing/expo-share-sheet';
import { getAppVersion, getRegionCode } from '@infrastructure/system/app-info';
import { expoRandomSource } from '@infrastructure/system/expo-random-source';

export function createPhoneServices(purchaseService: PurchaseService): DeviceServices {
  return {
    purchaseService,
    archiver: nativeArchiver,
    deleteModuleCaches,
    openSqlConnection: openExpoSqlConnection,
    excludeDataFromCloudBackup,
    fileSystem: expoFileSystem,
    imageEncoder: expoImageEncoder,
    galleryPicker: expoGalleryPicker,
    documentPicker: expoDocumentPicker,
    clipboard: expoClipboard,
    httpClient: createAxiosHttpClient({ isOnline: isDeviceOnline }),
    shareSheet: expoShareSheet,
    shareReceiver: expoShareReceiver,
    printer: expoPrinter,
    random: expoRandomSource,
    appVersion: getAppVersion(),
    regionCode: getRegionCode(),
  };
}
