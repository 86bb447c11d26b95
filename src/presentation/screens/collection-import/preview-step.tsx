import { countJobRecipes, type ImportJob } from '@application/collection-import/import-job';
import { countCollection } from '@domain/backup/collection';
import { Button } from '@presentation/components/buttons/button';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OrganizationCard } from './organization-card';
import { FailedRow, PendingRow, SkippedRow } from './result-rows';
import { ResultSection } from './result-section';
import { SummaryCard } from './summary-card';

interface PreviewStepProps {
  job: ImportJob;
  /** Replaces the buttons while the import runs. */
  progress: ReactNode;
  onImport: () => Promise<void>;
  onChooseFile: () => Promise<void>;
}

export function PreviewStep({ job, progress, onImport, onChooseFile }: PreviewStepProps): ReactNode {
  const { pending, skipped, failed, collection } = job;
  const { countLabels, sectionLabels } = strings;
  const counts = collection && countCollection(collection);
  const canImport =
    pending.length > 0 || (counts !== null && counts.cookbookCount + counts.mealPlanEntryCount > 0);

  const buttons = (
    <>
      {canImport && <Button label={strings.formatImportLabel(pending.length)} onPress={onImport} />}
      <Button
        variant={canImport ? 'text' : 'primary'}
        isCompact={canImport}
        label={strings.chooseAnotherFile}
        onPress={onChooseFile}
      />
    </>
  );

  return (
    <ScreenBody footer={progress ?? buttons}>
      <View style={styles.summary}>
        <SummaryCard
          job={job}
          icon="file-tray-full-outline"
          tone="primary"
          title={strings.formatFoundTitle(countJobRecipes(job))}
          counts={[
            { label: countLabels.pending, count: pending.length, color: 'primary' },
            { label: countLabels.duplicate, count: skipped.length, color: 'textPrimary' },
            { label: countLabels.unreadable, count: failed.length, color: 'error' },
          ]}
        />
        {!canImport && (
          <Banner tone="primary" icon="information-circle-outline" message={strings.nothingNew} />
        )}
        {counts && <OrganizationCard counts={counts} detail={strings.organizationFound} />}
        {counts && pending.length > 0 && (
          <Banner tone="primary" icon="image-outline" message={strings.jsonHasNoPhotos} />
        )}
      </View>
      <ResultSection label={sectionLabels.unreadable} items={failed} Row={FailedRow} />
      <ResultSection label={sectionLabels.pending} items={pending} Row={PendingRow} />
      <ResultSection label={sectionLabels.duplicate} items={skipped} Row={SkippedRow} />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
