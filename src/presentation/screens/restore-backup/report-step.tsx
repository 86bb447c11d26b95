import type { MergeReport } from '@domain/backup/plan-merge';
import { OpenLibraryButton } from '@presentation/components/buttons/open-library-button';
import { Banner } from '@presentation/components/feedback/banner';
import { EmptyState } from '@presentation/components/feedback/empty-state';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { RowContent } from '@presentation/components/lists/row-content';
import { RowGroup } from '@presentation/components/lists/row-group';
import { playSuccessHaptic } from '@presentation/haptics';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { COUNT_NAMES } from '@presentation/strings/backup';
import { restoreStrings } from '@presentation/strings/restore';
import { SPACING } from '@presentation/theme/tokens';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COUNT_ICONS } from '../export-backup/count-grid';

function describeOutcome({ added, skipped }: MergeReport): { title: string; message: string } {
  if (COUNT_NAMES.every(([key]) => skipped[key] === 0)) return restoreStrings.allAdded;
  return COUNT_NAMES.every(([key]) => added[key] === 0) ? restoreStrings.noneAdded : restoreStrings.someAdded;
}

export function ReportStep({ report }: { report: MergeReport }): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  const { added, skipped } = report;
  const outcome = describeOutcome(report);
  const shownNames = COUNT_NAMES.filter(([key]) => key === 'recipeCount' || added[key] + skipped[key] > 0);
  const hasLockedContent = !isUnlocked && added.cookbookCount + added.mealPlanEntryCount > 0;
  useAnnouncement(outcome.title);
  useEffect(() => playSuccessHaptic(), []);

  return (
    <ScreenBody footer={<OpenLibraryButton />}>
      <View style={styles.report}>
        {/* The wrapper keeps EmptyState from growing away from the counts. */}
        <View>
          <EmptyState icon="checkmark" {...outcome} />
        </View>
        <RowGroup>
          {shownNames.map(([key, name]) => (
            <RowContent
              key={key}
              icon={COUNT_ICONS[key]}
              title={restoreStrings.formatAdded(added[key], name)}
              value={skipped[key] > 0 ? restoreStrings.formatSkipped(skipped[key]) : undefined}
            />
          ))}
        </RowGroup>
        {hasLockedContent && (
          <Banner tone="primary" icon="lock-closed-outline" message={restoreStrings.keptForLater} />
        )}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  report: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
