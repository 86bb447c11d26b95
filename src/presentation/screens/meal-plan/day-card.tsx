import { Touchable } from '@presentation/components/buttons/touchable';
import { SkeletonBlock } from '@presentation/components/feedback/skeleton';
import { Card } from '@presentation/components/layout/card';
import { Icon } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DAY_BADGE_SIZE, DayBadge } from './day-badge';
import { PlannedMealRow } from './planned-meal-row';
import type { PlannedDay } from './use-planned-days';

/** The window width, at the default text size, from which a title fits between the badge and the buttons. */
const INLINE_LAYOUT_MIN_WIDTH = 350;

interface DayCardProps {
  day: PlannedDay;
  isToday: boolean;
  onAddRecipes: () => void;
}

export function DayCard({ day: { date, meals }, isToday, onAddRecipes }: DayCardProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isInline = meals.length > 0 && width / fontScale >= INLINE_LAYOUT_MIN_WIDTH;
  const mealCountText = mealPlanStrings.formatMealCount(meals.length);
  const addButtonProps = {
    'aria-label': `${mealPlanStrings.formatPlanLabel(date, isToday)}, ${mealCountText}`,
    accessibilityHint: mealPlanStrings.formatDay(date),
    onPress: onAddRecipes,
  };

  const badge = <DayBadge date={date} isToday={isToday} />;
  const mealRows = meals.map((meal) => <PlannedMealRow key={meal.entryId} meal={meal} />);
  const addIcon = (
    <View style={styles.addDisc}>
      <Icon name="add" size={20} color="primary" />
    </View>
  );

  if (isInline) {
    return (
      <Card isHighlighted={isToday} style={styles.inlineCard}>
        <Touchable aria-hidden onPress={onAddRecipes} style={styles.inlineBadge}>
          {badge}
        </Touchable>
        <View style={styles.fill}>{mealRows}</View>
        <Touchable {...addButtonProps} style={styles.inlineAdd}>
          {addIcon}
        </Touchable>
      </Card>
    );
  }
  return (
    <Card isHighlighted={isToday}>
      <Touchable {...addButtonProps} style={styles.summary}>
        {badge}
        <AppText variant="callout" color="textSecondary" style={styles.fill}>
          {mealCountText}
        </AppText>
        {addIcon}
      </Touchable>
      {meals.length > 0 && <View style={styles.stackedMeals}>{mealRows}</View>}
    </Card>
  );
}

export function DayCardSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.summary}>
      <SkeletonBlock style={styles.skeletonBadge} />
      <SkeletonBlock style={styles.skeletonText} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  inlineCard: { flexDirection: 'row', padding: SPACING.sm, paddingEnd: SPACING.xs },
  inlineBadge: { paddingEnd: SPACING.md },
  inlineAdd: { justifyContent: 'center' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingEnd: SPACING.xs,
  },
  stackedMeals: { padding: SPACING.xs, paddingStart: 9, borderTopWidth: 1, borderTopColor: colors.divider },
  // With its margin it fills a touch target.
  addDisc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    margin: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  skeletonBadge: { ...DAY_BADGE_SIZE, borderRadius: RADII.control },
  skeletonText: { width: '45%', height: 16 },
}));
