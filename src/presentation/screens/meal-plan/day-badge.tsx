import type { LocalDate } from '@domain/meal-plan/local-date';
import { AppText } from '@presentation/components/text/app-text';
import { mealPlanStrings } from '@presentation/strings/meal-plan';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export const DAY_BADGE_SIZE = { width: 50, minHeight: 56 };

/** The largest scale at which "Wed" fits the fixed width. */
const BADGE_MAX_FONT_SCALE = 1.4;

/** Decorative: the control that holds it names the day. */
export function DayBadge({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const textProps = {
    color: isToday ? 'onPrimary' : 'textPrimary',
    maxFontSizeMultiplier: BADGE_MAX_FONT_SCALE,
  } as const;
  return (
    <View aria-hidden style={[styles.badge, isToday && styles.today]}>
      <AppText variant="small" {...textProps}>
        {mealPlanStrings.formatWeekday(date)}
      </AppText>
      <AppText variant="barTitle" {...textProps}>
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
