import { updateDraft } from '@application/drafts/update-draft';
import { moveItem } from '@domain/drafts/move-item';
import { PhotoSourceOptions } from '@presentation/capture/photo-source-options';
import { Sheet } from '@presentation/components/sheets/sheet';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { photoStrings } from '@presentation/strings/photos';
import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Sortable from 'react-native-sortables';
import { useDraftState } from './editor-context';
import { AddPhotosTile, PhotoTile, QueuedImageTile } from './photo-tiles';
import { ReorderGrid } from './reorder-grid';

const ADD_TILE = 'add';

export function PhotoGrid(): ReactNode {
  const context = useAppContext();
  const { width } = useWindowDimensions();
  const photos = useDraftState(({ draft }) => draft.photos);
  const queuedImages = useDraftState((state) => state.queuedImages);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const images = [...photos, ...queuedImages.filter((image) => image.status !== 'unreadable')];
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  function movePhoto(fromIndex: number, toIndex: number): void {
    updateDraft(context, { photos: moveItem(photos, fromIndex, toIndex) });
  }

  return (
    <>
      {images.length === 0 ? (
        <AddPhotosTile text={photoStrings.addPhotos} onPress={openSheet} />
      ) : (
        <ReorderGrid<(typeof images)[number] | typeof ADD_TILE>
          layout="photoGrid"
          data={[...images, ADD_TILE]}
          itemCount={photos.length}
          keyExtractor={(item) => (item === ADD_TILE ? item : item.id)}
          columns={width >= SIZES.contentMaxWidth ? 5 : 3}
          rowGap={SPACING.sm}
          columnGap={SPACING.sm}
          onMove={movePhoto}
          renderItem={({ item, index }) => {
            if (item === ADD_TILE) {
              return (
                <Sortable.Handle mode="fixed-order">
                  <AddPhotosTile text={photoStrings.add} onPress={openSheet} />
                </Sortable.Handle>
              );
            }
            return 'fileUri' in item ? (
              <PhotoTile photo={item} index={index} />
            ) : (
              <Sortable.Handle mode="fixed-order">
                <QueuedImageTile image={item} index={index} />
              </Sortable.Handle>
            );
          }}
        />
      )}
      {isSheetOpen && (
        <Sheet title={photoStrings.addPhotos} onClose={closeSheet}>
          <PhotoSourceOptions isSource={false} onChosen={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
