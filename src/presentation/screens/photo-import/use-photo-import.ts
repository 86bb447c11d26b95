import { discardDraft } from '@application/drafts/discard-draft';
import { addDraftPhotos } from '@application/drafts/draft-photos';
import { countImages, type QueuedImage } from '@application/drafts/draft-store';
import { startNewDraft } from '@application/drafts/start-draft';
import type { CountProgress } from '@application/long-operation';
import { useAppContext } from '@presentation/hooks/use-app-context';
import type { RootScreenProps } from '@presentation/navigation/routes';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

interface PhotoImport {
  /** Null while the user has yet to choose images. */
  progress: CountProgress | null;
  queuedImages: QueuedImage[];
}

/** Starts the draft that receives the source photos, and opens the editor once they are processed. */
export function usePhotoImport({ navigation, route }: RootScreenProps<'PhotoImport'>): PhotoImport {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const { draft, queuedImages } = useStore(context.stores.draft);
  const sharedUris = route.params?.imageUris;
  const hasImages = draft?.isDirty === true;
  const pendingCount = countImages(queuedImages, 'pending');
  const totalCount = (draft?.photos.length ?? 0) + queuedImages.length;

  useEffect(() => {
    void startNewDraft(context, { sourceKind: 'photo' }).then((isStarted) =>
      isStarted && sharedUris !== undefined
        ? addDraftPhotos(context, sharedUris, { isSource: true })
        : undefined,
    );
  }, [context, sharedUris]);

  useEffect(() => {
    if (isFocused && hasImages && pendingCount === 0) navigation.replace('RecipeEditor');
  }, [isFocused, hasImages, pendingCount, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (data.action.type !== 'REPLACE') void discardDraft(context);
      }),
    [context, navigation],
  );

  return {
    progress: hasImages ? { completedCount: totalCount - pendingCount, totalCount } : null,
    queuedImages,
  };
}
