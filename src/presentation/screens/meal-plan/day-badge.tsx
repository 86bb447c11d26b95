import type { LocalDate } from '@domain/meal-plan/local-date';
import { AppText } from '@presentation/components/text/app-text';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { MAX_FONT_SCALE } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

export const DAY_BADGE_SIZE = { width: 50, minHeight: 54 };

/** The width of "Wed" with a margin. All badges grow by it, so that they stay aligned in large text. */
const WEEKDAY_WIDTH = 34;

/** Decorative: the control that holds it names the day. */
export function DayBadge({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const color = isToday ? 'onPrimary' : 'textPrimary';
  return (
    <View
      aria-hidden
      style={[styles.badge, isToday && styles.today, { minWidth: WEEKDAY_WIDTH * fontScale }]}
    >
      <AppText variant="small" color={color}>
        {mealPlanStrings.formatWeekday(date)}
      </AppText>
      <AppText variant="barTitle" color={color}>
        {mealPlanStrings.formatDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    ...DAY_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceVariant,
  },
  today: { backgroundColor: colors.primary },
}));
