import type { Photo } from '@domain/photos/photo';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  /** `tagId` replaces the current filter with that one tag. */
  Library: { tagId: string } | undefined;
  Cookbooks: undefined;
  MealPlan: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RecipeDetail: { recipeId: string };
  PhotoViewer: { photos: Photo[]; initialIndex: number };
  /** Edits the draft in the draft store. */
  RecipeEditor: undefined;
  /** Adds each picture to the draft. */
  Camera: { isSource: boolean };
  /** `imageUris` are images that another app shared. */
  PhotoImport: { imageUris: string[] } | undefined;
  PasteImport: { text?: string; sourceUrl?: string } | undefined;
  WebImport: { url: string } | undefined;
  CookbookDetail: { cookbookId: string };
  ManageTags: undefined;
  About: undefined;
  ExportBackup: undefined;
  RestoreBackup: undefined;
  PdfExport: { cookbookId: string } | undefined;
  CollectionImport: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- This is how React Navigation types useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
