import type { ImportJob } from '@application/collection-import/import-job';
import { TONES, type Tone } from '@presentation/components/feedback/tones';
import { Card } from '@presentation/components/layout/card';
import { Icon, type IconName } from '@presentation/components/media/icon';
import { AppText } from '@presentation/components/text/app-text';
import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { formatGuides } from '@presentation/strings/collection-import';
import { formatInteger } from '@presentation/strings/common';
import type { ColorName } from '@presentation/theme/colors';
import { createThemedStyles, useColors } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { SCREEN_TITLE_MAX_FONT_SCALE } from '@presentation/theme/typography';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Above this text size, three labels no longer fit side by side on a narrow phone. */
const COLUMNS_MAX_FONT_SCALE = 1.15;

interface SummaryCardProps {
  job: ImportJob;
  icon: IconName;
  tone: Tone;
  title: string;
  counts: { label: string; count: number; color: ColorName }[];
}

export function SummaryCard({ job, icon, tone, title, counts }: SummaryCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isStacked = useWindowDimensions().fontScale > COLUMNS_MAX_FONT_SCALE;
  const { foreground, background } = TONES[tone];
  useAnnouncement(title);

  return (
    <Card>
      <View style={styles.header}>
        <View style={[styles.disc, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={32} color={foreground} />
        </View>
        <AppText role="heading" variant="stateTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3} isCentered style={styles.fileName}>
          {[...job.formats.map((format) => formatGuides[format].name), job.fileName].join(' · ')}
        </AppText>
      </View>
      <View style={!isStacked && styles.columns}>
        {counts.map(({ label, count, color }, index) => (
          <View
            key={label}
            accessible
            style={[
              styles.count,
              isStacked ? styles.countRow : [styles.countColumn, index > 0 && styles.divided],
            ]}
          >
            <AppText
              variant="stateTitle"
              color={count > 0 ? color : 'textSecondary'}
              maxFontSizeMultiplier={SCREEN_TITLE_MAX_FONT_SCALE}
            >
              {formatInteger(count)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 20 },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
  },
  fileName: { alignSelf: 'stretch' },
  columns: { flexDirection: 'row' },
  count: { alignItems: 'center', paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  countColumn: { flex: 1 },
  countRow: { flexDirection: 'row-reverse', justifyContent: 'space-between', paddingHorizontal: SPACING.lg },
  divided: { borderStartWidth: 1 },
}));
