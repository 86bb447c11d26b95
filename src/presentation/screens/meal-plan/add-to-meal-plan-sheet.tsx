import { planRecipes } from '@application/meal-plan/edit-meal-plan';
import { addDays, DAYS_PER_WEEK, type LocalDate } from '@domain/meal-plan/local-date';
import { Touchable } from '@presentation/components/buttons/touchable';
import { showResultToast } from '@presentation/components/feedback/toast';
import { formatRowLabel, RowContent } from '@presentation/components/lists/row-content';
import { RowGroup } from '@presentation/components/lists/row-group';
import { Icon } from '@presentation/components/media/icon';
import { Sheet } from '@presentation/components/sheets/sheet';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { SPACING } from '@presentation/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayBadge } from './day-badge';
import { usePlannedDays, type PlannedDay } from './use-planned-days';
import { useToday } from './use-today';
import { WeekButtons } from './week-buttons';

interface DayRowProps {
  day: PlannedDay;
  today: LocalDate;
  onSelect: (date: LocalDate) => Promise<void>;
}

function DayRow({ day: { date, meals }, today, onSelect }: DayRowProps): ReactNode {
  // Repeats are allowed, so a double tap would plan the recipe twice.
  const { runAction } = useExclusiveAction(() => onSelect(date));
  const texts = {
    title: mealPlanStrings.formatDayName(date, today),
    subtitle: mealPlanStrings.formatDaySummary(meals.map((meal) => meal.recipe.title)),
  };
  const badge = (
    <View style={styles.badge}>
      <DayBadge date={date} isToday={date === today} />
    </View>
  );
  return (
    <Touchable
      aria-label={`${mealPlanStrings.formatBadgeText(date)}, ${formatRowLabel(texts)}`}
      onPress={runAction}
    >
      <RowContent {...texts} leading={badge} trailing={<Icon name="add" color="primary" />} />
    </Touchable>
  );
}

interface AddToMealPlanSheetProps {
  recipeId: string;
  onClose: () => void;
}

/** Offers seven days from today: late in a week, Monday to Sunday would be mostly in the past. */
export function AddToMealPlanSheet({ recipeId, onClose }: AddToMealPlanSheetProps): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const startDate = addDays(today, weekOffset * DAYS_PER_WEEK);
  const days = usePlannedDays(startDate);
  const rangeText = mealPlanStrings.formatWeekRange(startDate, today);
  useAnnouncement(rangeText);

  async function planDay(date: LocalDate): Promise<void> {
    const result = await planRecipes(context, date, [recipeId]);
    showResultToast(result, mealPlanStrings.formatPlanned(1, date));
    if (result.status === 'ok') onClose();
  }

  if (days === undefined) return null;
  return (
    <Sheet title={mealPlanStrings.addToMealPlan} onClose={onClose}>
      <View style={styles.weekBar}>
        <AppText variant="cardTitle" style={styles.range}>
          {rangeText}
        </AppText>
        <WeekButtons weekOffset={weekOffset} onChange={setWeekOffset} />
      </View>
      <RowGroup>
        {days.map((day) => (
          <DayRow key={day.date} day={day} today={today} onSelect={planDay} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  range: { flex: 1, marginStart: SPACING.xs },
  // Overlaps the row's padding, so that all seven days fit on a phone.
  badge: { margin: -6, marginEnd: 0 },
});
