import type { ImportOutcome } from '@application/collection-import/import-collection';
import { Button } from '@presentation/components/buttons/button';
import { OpenLibraryButton } from '@presentation/components/buttons/open-library-button';
import { Banner } from '@presentation/components/feedback/banner';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { collectionImportStrings as strings } from '@presentation/strings/collection-import';
import { commonStrings } from '@presentation/strings/common';
import { describeFailure } from '@presentation/strings/failures';
import type { ReactNode } from 'react';
import { OrganizationCard } from './organization-card';
import { AddedRow, FailedRow, MissingPhotosRow, PendingRow, SkippedRow } from './result-rows';
import { ResultSection } from './result-section';
import { SummaryCard } from './summary-card';

interface ReportStepProps {
  outcome: ImportOutcome;
  /** Replaces the buttons while a resumed import runs. */
  progress: ReactNode;
  onResume: () => Promise<void>;
  onChooseFile: () => Promise<void>;
}

export function ReportStep({ outcome, progress, onResume, onChooseFile }: ReportStepProps): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  const { job, failure, mergedCounts } = outcome;
  const { pending, added, skipped, failed } = job;
  const { countLabels, sectionLabels } = strings;
  const isStopped = pending.length > 0 || job.collection !== null;
  const hasFailed = failure !== null || (!isStopped && added.length === 0 && failed.length > 0);
  const statusIcon = isStopped ? 'pause' : 'checkmark';

  const buttons = isStopped ? (
    <>
      {failure && <Banner tone="error" message={describeFailure(failure)} />}
      <Button label={failure ? commonStrings.tryAgain : strings.resume} onPress={onResume} />
      <OpenLibraryButton variant="text" isCompact />
    </>
  ) : (
    <>
      <OpenLibraryButton />
      <Button variant="text" isCompact label={strings.importAnotherFile} onPress={onChooseFile} />
    </>
  );

  return (
    <ScreenBody footer={progress ?? buttons}>
      <SummaryCard
        job={job}
        icon={hasFailed ? 'alert' : statusIcon}
        tone={hasFailed ? 'error' : 'primary'}
        title={isStopped ? strings.stoppedTitle : strings.formatAddedTitle(added.length)}
        counts={[
          { label: countLabels.added, count: added.length, color: 'primary' },
          { label: countLabels.skipped, count: skipped.length, color: 'textPrimary' },
          { label: countLabels.failed, count: failed.length, color: 'error' },
        ]}
      />
      {mergedCounts && (
        <OrganizationCard
          counts={mergedCounts}
          detail={isUnlocked ? strings.organizationAdded : strings.organizationLocked}
        />
      )}
      <ResultSection label={sectionLabels.remaining} items={pending} Row={PendingRow} />
      <ResultSection label={sectionLabels.failed} items={failed} Row={FailedRow} />
      <ResultSection
        label={sectionLabels.missingPhotos}
        items={added.filter((recipe) => recipe.missingPhotoCount > 0)}
        Row={MissingPhotosRow}
      />
      <ResultSection label={sectionLabels.added} items={added} Row={AddedRow} />
      <ResultSection label={sectionLabels.skipped} items={skipped} Row={SkippedRow} />
    </ScreenBody>
  );
}
