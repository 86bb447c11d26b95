import { SIZES, SPACING } from '@presentation/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../media/icon';
import { IconTile } from '../media/icon-tile';
import { AppText } from '../text/app-text';

export interface RowContentProps {
  title: string;
  /** With a subtitle the row is the large kind: a strong title, and the icon on a tile. */
  subtitle?: string;
  icon?: IconName;
  /** A picture in the position of the icon. */
  leading?: ReactNode;
  /** Short text beside the title, such as the current setting. */
  value?: string;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** Returns the accessible name of a row: its texts in reading order. */
export function formatRowLabel({ title, value, subtitle }: RowContentProps): string {
  return [title, value, subtitle].filter((text) => text !== undefined).join(', ');
}

/** The layout of a row, which is not itself a control. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  isDestructive,
  trailing,
}: RowContentProps): ReactNode {
  const isLarge = subtitle !== undefined;
  return (
    <View style={[styles.row, isLarge && styles.largeRow]}>
      {leading}
      {icon !== undefined &&
        (isLarge ? (
          <IconTile name={icon} />
        ) : (
          <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />
        ))}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText
            variant={isLarge ? 'bodyStrong' : 'body'}
            color={isDestructive ? 'error' : 'textPrimary'}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {isLarge && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  largeRow: { paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 1 },
  // The value moves below the title when both do not fit on one line.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
