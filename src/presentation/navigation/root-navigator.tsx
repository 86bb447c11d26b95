import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '../screens/about/about-screen';
import { CameraScreen } from '../screens/camera/camera-screen';
import { CollectionImportScreen } from '../screens/collection-import/collection-import-screen';
import { CookbookDetailScreen } from '../screens/cookbook-detail/cookbook-detail-screen';
import { ExportBackupScreen } from '../screens/export-backup/export-backup-screen';
import { ManageTagsScreen } from '../screens/manage-tags/manage-tags-screen';
import { PasteImportScreen } from '../screens/paste-import/paste-import-screen';
import { PdfExportScreen } from '../screens/pdf-export/pdf-export-screen';
import { PhotoImportScreen } from '../screens/photo-import/photo-import-screen';
import { PhotoViewerScreen } from '../screens/photo-viewer/photo-viewer-screen';
import { RecipeDetailScreen } from '../screens/recipe-detail/recipe-detail-screen';
import { RecipeEditorScreen } from '../screens/recipe-editor/recipe-editor-screen';
import { RestoreBackupScreen } from '../screens/restore-backup/restore-backup-screen';
import { WebImportScreen } from '../screens/web-import/web-import-screen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// No screen is presented as a native modal, because that would cover sheets and toasts.
export function RootNavigator(): ReactNode {
  return (
    // From iOS 26, a swipe anywhere goes back by default, which competes with paging and panning photos.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="CookbookDetail" component={CookbookDetailScreen} />
      <Stack.Screen name="ManageTags" component={ManageTagsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      <Stack.Screen name="PdfExport" component={PdfExportScreen} />
      <Stack.Screen name="CollectionImport" component={CollectionImportScreen} />

      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{ animation: 'fade' }} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
        <Stack.Screen name="PasteImport" component={PasteImportScreen} />
        <Stack.Screen name="WebImport" component={WebImportScreen} />
        <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
