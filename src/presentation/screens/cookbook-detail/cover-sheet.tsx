import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Button } from '@presentation/components/buttons/button';
import { Touchable } from '@presentation/components/buttons/touchable';
import { GalleryDeniedBanner } from '@presentation/components/feedback/gallery-denied-banner';
import { Section } from '@presentation/components/layout/section';
import { OptionRow } from '@presentation/components/lists/option-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { PhotoSelectionMark } from '@presentation/components/media/photo-selection-mark';
import { Thumbnail } from '@presentation/components/media/thumbnail';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { CookbookRowCover } from '@presentation/screens/cookbooks/cookbook-cover';
import { commonStrings } from '@presentation/strings/common';
import { coverStrings } from '@presentation/strings/cookbooks';
import { photoStrings } from '@presentation/strings/photos';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCoverChoice } from './use-cover-choice';

const COLUMN_COUNT = 3;
const CELL_PADDING = SPACING.xs;

interface CoverSheetProps {
  cookbook: CookbookSummary;
  onClose: () => void;
}

export function CoverSheet({ cookbook, onClose }: CoverSheetProps): ReactNode {
  const { isGalleryDenied, selectCover, pickGalleryCover } = useCoverChoice(cookbook.id, onClose);
  const candidates = useCollectionQuery(['coverCandidates', cookbook.id], ({ cookbooks }) =>
    cookbooks.listCoverCandidates(cookbook.id),
  );
  const { coverPhotoUri } = cookbook;
  // The cover is from the gallery, or from a recipe that has left the cookbook.
  const hasUnlistedCover =
    coverPhotoUri !== null && candidates?.every(({ fileUri }) => fileUri !== coverPhotoUri);

  const options = (
    <>
      <RowGroup>
        {hasUnlistedCover && (
          <OptionRow
            role="radio"
            leading={<CookbookRowCover cookbook={cookbook} />}
            title={coverStrings.current}
            subtitle={coverStrings.currentDescription}
            isSelected
            onPress={onClose}
          />
        )}
        <OptionRow
          role="radio"
          leading={<CookbookRowCover cookbook={{ ...cookbook, coverPhotoUri: null }} />}
          title={coverStrings.mosaic}
          subtitle={coverStrings.mosaicDescription}
          isSelected={coverPhotoUri === null}
          onPress={() => selectCover(null)}
        />
      </RowGroup>
      <Button
        variant="tonal"
        icon="images-outline"
        label={photoStrings.choosePhotos}
        onPress={pickGalleryCover}
      />
      {isGalleryDenied && <GalleryDeniedBanner />}
    </>
  );
  const footer = <Button variant="neutral" label={commonStrings.cancel} onPress={onClose} />;

  if (cookbook.mosaicFileUris.length === 0) {
    return (
      <Sheet title={coverStrings.title} footer={footer} onClose={onClose}>
        {options}
        <AppText variant="caption" color="textSecondary" isCentered>
          {coverStrings.noRecipePhotos}
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet title={coverStrings.title} isFullHeight footer={footer} onClose={onClose}>
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.fileUri}
        renderItem={({ item: { fileUri, recipeTitle }, index }) => (
          <Touchable
            role="radio"
            aria-checked={fileUri === coverPhotoUri}
            aria-label={coverStrings.formatPhotoLabel(recipeTitle, index)}
            onPress={() => selectCover(fileUri)}
            style={styles.cell}
          >
            <Thumbnail fileUri={fileUri} style={styles.photo} />
            {fileUri === coverPhotoUri && <PhotoSelectionMark isSelected />}
          </Touchable>
        )}
        numColumns={COLUMN_COUNT}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {options}
            <Section label={coverStrings.recipePhotos} />
          </View>
        }
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING, paddingBottom: SPACING.sm },
  header: { gap: SPACING.lg, padding: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADII.control },
});
