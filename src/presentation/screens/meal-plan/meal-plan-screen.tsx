import { planRecipes } from '@application/meal-plan/edit-meal-plan';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
  type LocalDate,
} from '@domain/meal-plan/local-date';
import { Button } from '@presentation/components/buttons/button';
import { Skeleton } from '@presentation/components/feedback/skeleton';
import { showResultToast } from '@presentation/components/feedback/toast';
import { Screen } from '@presentation/components/layout/screen';
import { ScreenBody } from '@presentation/components/layout/screen-body';
import { TabHeader } from '@presentation/components/layout/tab-header';
import { RecipePickerSheet } from '@presentation/components/recipes/recipe-picker-sheet';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { LockedExplainer } from '@presentation/paywall/locked-explainer';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { tabLabels } from '@presentation/strings/navigation';
import { SHADOWS, SIZES, SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DayCard, DayCardSkeleton } from './day-card';
import { usePlannedDays } from './use-planned-days';
import { useToday } from './use-today';
import { WeekButtons } from './week-buttons';

/** Below this window width, at a fontScale of 1, the subtitle would wrap inside its date range. */
const SINGLE_LINE_SUBTITLE_MIN_WIDTH = 320;

function UnlockedMealPlanScreen(): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  // An offset and not a date, so that "This week" follows today into a new week.
  const [weekOffset, setWeekOffset] = useState(0);
  const [pickerDate, setPickerDate] = useState<LocalDate | null>(null);
  const startDate = addDays(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const days = usePlannedDays(startDate);
  const subtitle = mealPlanStrings.formatWeekSubtitle(startDate, today, weekOffset, {
    isMultiline: width / fontScale < SINGLE_LINE_SUBTITLE_MIN_WIDTH,
  });
  useAnnouncement(subtitle);

  async function addRecipes(date: LocalDate, recipeIds: string[]): Promise<void> {
    const result = await planRecipes(context, date, recipeIds);
    showResultToast(result, mealPlanStrings.formatPlanned(recipeIds.length, date));
    if (result.status === 'ok') setPickerDate(null);
  }

  return (
    <Screen>
      <TabHeader title={tabLabels.MealPlan} subtitle={subtitle}>
        <WeekButtons weekOffset={weekOffset} onChange={setWeekOffset} />
      </TabHeader>
      <ScreenBody>
        {days === undefined ? (
          <Skeleton style={styles.week}>
            {listWeekDates(startDate).map((date) => (
              <DayCardSkeleton key={date} />
            ))}
          </Skeleton>
        ) : (
          <View style={[styles.week, weekOffset !== 0 && styles.buttonClearance]}>
            {days.map((day) => (
              <DayCard
                key={day.date}
                day={day}
                isToday={day.date === today}
                onAddRecipes={() => setPickerDate(day.date)}
              />
            ))}
          </View>
        )}
      </ScreenBody>
      {weekOffset !== 0 && (
        <Button
          isCompact
          icon="today-outline"
          label={mealPlanStrings.currentWeek}
          onPress={() => setWeekOffset(0)}
          style={styles.currentWeekButton}
        />
      )}
      {pickerDate !== null && (
        <RecipePickerSheet
          title={mealPlanStrings.formatPickerTitle(pickerDate)}
          onConfirm={(recipeIds) => addRecipes(pickerDate, recipeIds)}
          onClose={() => setPickerDate(null)}
        />
      )}
    </Screen>
  );
}

export function MealPlanScreen(): ReactNode {
  const { isUnlocked } = useEntitlementGate();
  if (isUnlocked) return <UnlockedMealPlanScreen />;
  return (
    <Screen>
      <TabHeader title={tabLabels.MealPlan} />
      <LockedExplainer feature="mealPlan" />
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.sm },
  buttonClearance: { paddingBottom: SIZES.row + SPACING.sm },
  currentWeekButton: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    boxShadow: SHADOWS.floating,
  },
});
