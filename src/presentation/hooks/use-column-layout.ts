import { SIZES, SPACING } from '@presentation/theme/tokens';
import { useWindowDimensions } from 'react-native';

interface ColumnLayout {
  columnCount: number;
  columnWidth: number;
}

/** Divides a wide Screen into columns near `targetWidth`, which grows with the system's text size. */
export function useColumnLayout(targetWidth: number): ColumnLayout {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZES.gridMaxWidth) - 2 * SPACING.gutter;
  const columnCount = Math.max(1, Math.round(contentWidth / (targetWidth * Math.max(1, fontScale))));
  return { columnCount, columnWidth: contentWidth / columnCount };
}
