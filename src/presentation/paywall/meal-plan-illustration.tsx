import { TONES, type Tone } from '@presentation/components/feedback/tones';
import { Card } from '@presentation/components/layout/card';
import { Icon, type IconName } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { RADII, SHADOWS, SPACING } from '@presentation/theme/tokens';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MiniatureDayProps {
  /** 1 is Monday. */
  weekdayIndex: number;
  icon: IconName;
  tone: Tone;
  isToday?: boolean;
}

function MiniatureDay({ weekdayIndex, icon, tone, isToday = false }: MiniatureDayProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Card isHighlighted={isToday} style={[styles.card, isToday && styles.todayCard]}>
      <View style={[styles.tile, isToday && styles.todayTile]}>
        <AppText
          variant="smallStrong"
          color={isToday ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1}
        >
          {dayjs().day(weekdayIndex).format('ddd')}
        </AppText>
      </View>
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <View style={styles.lines}>
        <View style={styles.titleLine} />
        <View style={styles.captionLine} />
      </View>
    </Card>
  );
}

export function MealPlanIllustration(): ReactNode {
  return (
    <>
      <MiniatureDay weekdayIndex={1} icon="pizza-outline" tone="warning" />
      <MiniatureDay weekdayIndex={2} icon="fish-outline" tone="primary" isToday />
      <MiniatureDay weekdayIndex={3} icon="egg-outline" tone="warning" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { width: 220, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 6 },
  todayCard: { width: 256, marginVertical: 6, padding: SPACING.sm, zIndex: 1, boxShadow: SHADOWS.floating },
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surfaceVariant,
  },
  todayTile: { backgroundColor: colors.primary },
  lines: { flex: 1, gap: 6 },
  titleLine: { width: '75%', height: 7, borderRadius: RADII.pill, backgroundColor: colors.outline },
  captionLine: { width: '45%', height: 5, borderRadius: RADII.pill, backgroundColor: colors.divider },
}));
