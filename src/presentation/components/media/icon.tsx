import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@presentation/theme/colors';
import { useColors } from '@presentation/theme/theme';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control that holds an icon carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
