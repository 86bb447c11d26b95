import { useAnnouncement } from '@presentation/hooks/use-announcement';
import { commonStrings } from '@presentation/strings/common';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII } from '@presentation/theme/tokens';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../buttons/button';
import { Card } from '../layout/card';
import { RowContent } from '../lists/row-content';
import type { IconName } from '../media/icon';

const INLINE_CANCEL_MIN_WIDTH = 340;

interface ProgressCardProps {
  icon: IconName;
  title: string;
  /** The current step with its count, such as "Photo 212 of 340". */
  detail: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omit it during a step that cannot be cancelled. */
  onCancel?: () => void;
}

export function ProgressCard({ icon, title, detail, fraction, onCancel }: ProgressCardProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isCancelInline = width / fontScale >= INLINE_CANCEL_MIN_WIDTH;
  const cancelButton = onCancel && (
    <Button variant="text" isCompact label={commonStrings.cancel} onPress={onCancel} />
  );
  const percent = Math.round(fraction * 100);
  // Android pauses timers, and with them the operation, once the screen turns off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(title);

  return (
    <Card>
      <RowContent
        icon={icon}
        title={title}
        subtitle={detail}
        trailing={isCancelInline ? cancelButton : null}
      />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      {!isCancelInline && cancelButton}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    marginHorizontal: 14,
    marginBottom: 14,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  bar: { height: '100%', minWidth: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
