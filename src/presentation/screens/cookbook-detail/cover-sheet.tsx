import type { CookbookSummary } from '@domain/cookbooks/cookbook';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { Section } from '@presentation/components/layout/section';
import { OptionRow } from '@presentation/components/lists/option-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { CookbookRowCover } from '@presentation/screens/cookbooks/cookbook-cover';
import { commonStrings } from '@presentation/strings/common';
import { coverStrings } from '@presentation/strings/cookbooks';
import { photoStrings } from '@presentation/strings/photos';
import { SPACING } from '@presentation/theme/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { COVER_OPTION_PADDING, CoverPhotoOption } from './cover-photo-option';
import { useCoverChoice } from './use-cover-choice';

const COLUMN_COUNT = 3;

interface CoverSheetProps {
  cookbook: CookbookSummary;
  onClose: () => void;
}

export function CoverSheet({ cookbook, onClose }: CoverSheetProps): ReactNode {
  const { isGalleryDenied, selectCover, pickGalleryCover } = useCoverChoice(cookbook.id, onClose);
  const candidates = useCollectionQuery(['coverCandidates', cookbook.id], ({ cookbooks }) =>
    cookbooks.listCoverCandidates(cookbook.id),
  );

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <OptionRow
          role="radio"
          leading={<CookbookRowCover cookbook={{ ...cookbook, coverPhotoUri: null }} />}
          title={coverStrings.mosaic}
          subtitle={coverStrings.mosaicDescription}
          isSelected={cookbook.coverPhotoUri === null}
          onPress={() => selectCover(null)}
        />
      </RowGroup>
      <Button
        variant="tonal"
        icon="images-outline"
        label={photoStrings.choosePhotos}
        onPress={pickGalleryCover}
      />
      {isGalleryDenied && (
        <Banner
          message={photoStrings.galleryDenied}
          action={{ label: photoStrings.openSettings, onPress: () => void Linking.openSettings() }}
        />
      )}
      <Section label={coverStrings.recipePhotos}>
        {candidates?.length === 0 && (
          <AppText variant="callout" color="textSecondary">
            {coverStrings.noRecipePhotos}
          </AppText>
        )}
      </Section>
    </View>
  );

  return (
    <Sheet
      title={coverStrings.title}
      isFullHeight
      footer={<Button variant="neutral" label={commonStrings.cancel} onPress={onClose} />}
      onClose={onClose}
    >
      <FlashList
        data={candidates}
        keyExtractor={(candidate) => candidate.fileUri}
        renderItem={({ item: { fileUri, recipeTitle }, index }) => (
          <CoverPhotoOption
            fileUri={fileUri}
            label={coverStrings.formatPhotoLabel(recipeTitle, index)}
            isSelected={fileUri === cookbook.coverPhotoUri}
            onPress={() => selectCover(fileUri)}
          />
        )}
        numColumns={COLUMN_COUNT}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - COVER_OPTION_PADDING, paddingBottom: SPACING.sm },
  header: { gap: SPACING.lg, padding: COVER_OPTION_PADDING },
});
