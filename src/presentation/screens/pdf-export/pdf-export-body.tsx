import { readBookOutline } from '@application/export/read-book-outline';
import { getPaperSize } from '@domain/export/pdf/page-layout';
import { EMPTY_FILTER } from '@domain/recipes/recipe-query';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { Section } from '@presentation/components/layout/section';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useCollectionQuery } from '@presentation/hooks/use-collection-query';
import { useCookbooks } from '@presentation/hooks/use-cookbooks';
import { useRecipeCount } from '@presentation/hooks/use-recipe-count';
import { bookLabels, pdfStrings } from '@presentation/strings/pdf';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookPicker } from './book-picker';
import { CoverPreview } from './cover-preview';
import { PdfExportEmptyState } from './pdf-export-empty-state';
import { PdfExportFooter } from './pdf-export-footer';
import { PdfExportSkeleton } from './pdf-export-skeleton';
import { PdfProgressCard } from './pdf-progress-card';
import { PhotoOption } from './photo-option';
import { usePdfExport } from './use-pdf-export';

export function PdfExportBody({ initialCookbookId }: { initialCookbookId: string | null }): ReactNode {
  const { regionCode } = useAppContext();
  const pdfExport = usePdfExport(initialCookbookId);
  const { options, isRunning, changeOptions } = pdfExport;
  const { cookbookId, includesPhotos } = options;
  const totalRecipeCount = useRecipeCount(EMPTY_FILTER);
  const cookbooks = useCookbooks();
  const outline = useCollectionQuery(['bookOutline', cookbookId], (repositories) =>
    readBookOutline(repositories, cookbookId),
  );

  if (totalRecipeCount === undefined || cookbooks === undefined || outline === undefined) {
    return <PdfExportSkeleton />;
  }
  if (totalRecipeCount === 0) return <PdfExportEmptyState />;

  const recipeCount = outline.recipeIds.length;
  return (
    <ScreenBody
      footer={!isRunning && <PdfExportFooter pdfExport={pdfExport} isDisabled={recipeCount === 0} />}
    >
      <View style={styles.preview}>
        <CoverPreview
          title={outline.cookbookName ?? bookLabels.collectionTitle}
          recipeCount={recipeCount}
          coverFileUri={includesPhotos ? outline.coverFileUri : null}
        />
        <AppText variant="caption" color="textSecondary" isCentered>
          {pdfStrings.formatSummary(getPaperSize(regionCode))}
        </AppText>
      </View>
      {isRunning ? (
        <PdfProgressCard progress={pdfExport.progress} onCancel={pdfExport.cancelOperation} />
      ) : (
        <>
          <Section label={pdfStrings.recipes}>
            <BookPicker
              cookbooks={cookbooks}
              totalRecipeCount={totalRecipeCount}
              cookbookId={cookbookId}
              onSelect={(value) => changeOptions({ cookbookId: value })}
            />
            {recipeCount === 0 && <Banner message={pdfStrings.emptyCookbook} />}
          </Section>
          <PhotoOption
            includesPhotos={includesPhotos}
            recipeCount={recipeCount}
            onChange={(value) => changeOptions({ includesPhotos: value })}
          />
        </>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md },
});
