import { shareCollection, type ExportFormat } from '@application/export/share-collection';
import type { CountProgress } from '@application/long-operation';
import type { Failure } from '@domain/failure';
import { Banner } from '@presentation/components/feedback/banner';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { Section } from '@presentation/components/layout/section';
import { ListRow } from '@presentation/components/lists/list-row';
import { RowGroup } from '@presentation/components/lists/row-group';
import { AppText } from '@presentation/components/text/app-text';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useLongOperation } from '@presentation/hooks/use-long-operation';
import { formatRecipeProgress } from '@presentation/strings/backup';
import { commonStrings } from '@presentation/strings/common';
import { exportStrings } from '@presentation/strings/export';
import { describeFailure } from '@presentation/strings/failures';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** A smaller export ends so soon that a progress card would only flicker. */
const PROGRESS_MIN_RECIPE_COUNT = 500;

export function ExportSection({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const context = useAppContext();
  const navigation = useNavigation();
  const { isUnlocked, runWhenUnlocked } = useEntitlementGate();
  const { isRunning, progress, startOperation, cancelOperation } = useLongOperation<CountProgress>();
  const [failedExport, setFailedExport] = useState<{ format: ExportFormat; failure: Failure } | null>(null);

  async function exportCollection(format: ExportFormat): Promise<void> {
    setFailedExport(null);
    const result = await startOperation((options) => shareCollection(context, format, options));
    if (result.status === 'failed') setFailedExport({ format, failure: result.failure });
  }

  return (
    <Section label={exportStrings.exportSection}>
      {failedExport !== null && (
        <Banner
          tone="error"
          message={describeFailure(failedExport.failure)}
          action={{
            label: commonStrings.tryAgain,
            onPress: () => void exportCollection(failedExport.format),
          }}
        />
      )}
      {isRunning && progress !== null && progress.totalCount >= PROGRESS_MIN_RECIPE_COUNT && (
        <ProgressCard
          icon="share-outline"
          title={exportStrings.exporting}
          detail={formatRecipeProgress(progress)}
          fraction={progress.completedCount / progress.totalCount}
          onCancel={cancelOperation}
        />
      )}
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title={exportStrings.csv}
          subtitle={exportStrings.csvDetail}
          isDisabled={isEmpty || isRunning}
          onPress={() => void exportCollection('csv')}
        />
        <ListRow
          icon="code-slash-outline"
          title={exportStrings.json}
          subtitle={exportStrings.jsonDetail}
          isDisabled={isEmpty || isRunning}
          onPress={() => void exportCollection('json')}
        />
        <ListRow
          icon="print-outline"
          title={exportStrings.pdf}
          subtitle={exportStrings.pdfDetail}
          isLocked={!isUnlocked}
          isDisabled={isRunning}
          onPress={() => runWhenUnlocked(() => navigation.navigate('PdfExport'))}
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {isEmpty ? exportStrings.emptyNote : exportStrings.exportNote}
      </AppText>
    </Section>
  );
}
