import { persistDraft } from '@application/drafts/persist-draft';
import { pickDraftPhotos } from '@application/drafts/pick-draft-photos';
import { GalleryDeniedBanner } from '@presentation/components/feedback/gallery-denied-banner';
import { showResultToast } from '@presentation/components/feedback/toast';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { photoStrings } from '@presentation/strings/photos';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

interface PhotoSourceOptionsProps {
  isSource: boolean;
  /** Called when the camera opens, or when images have been picked. */
  onChosen?: () => void;
}

/** The camera and the gallery. Both add to the current draft. */
export function PhotoSourceOptions({ isSource, onChosen }: PhotoSourceOptionsProps): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  function openCamera(): void {
    void persistDraft(context);
    onChosen?.();
    navigation.navigate('Camera', { isSource });
  }

  const { runAction: openGallery } = useExclusiveAction(async () => {
    const result = await pickDraftPhotos(context, { isSource });
    if (result.status === 'failed') return showResultToast(result);
    setIsGalleryDenied(result.value === 'denied');
    if (result.value === 'picked') onChosen?.();
  });

  return (
    <>
      {isGalleryDenied && <GalleryDeniedBanner />}
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title={photoStrings.takePhotos}
          subtitle={photoStrings.takePhotosDetail}
          onPress={openCamera}
        />
        <ListRow
          icon="images-outline"
          title={photoStrings.choosePhotos}
          subtitle={photoStrings.choosePhotosDetail}
          onPress={openGallery}
        />
      </RowGroup>
    </>
  );
}
