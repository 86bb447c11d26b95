import type { RowField } from '@domain/drafts/recipe-draft';
import { isFlaggedLine } from '@domain/ingredients/heading';
import { IconButton } from '@presentation/components/buttons/icon-button';
import { Icon } from '@presentation/components/media/icon';
import { FlagMarker } from '@presentation/components/recipes/flag-marker';
import { StepNumber } from '@presentation/components/recipes/step-number';
import { editorStrings } from '@presentation/strings/editor';
import { createThemedStyles } from '@presentation/theme/theme';
import { RADII, SPACING } from '@presentation/theme/tokens';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@presentation/theme/typography';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDraftState } from './editor-context';
import { ReorderHandle } from './reorder-handle';
import { RowInput } from './row-input';
import type { RowActions } from './use-row-actions';

const AVERAGE_CHARACTER_WIDTH = 8;
const INPUT_PADDING = 13;

interface EditorRowProps {
  field: RowField;
  rowKey: string;
  index: number;
  isOnlyRow: boolean;
  /** Null for a heading. */
  rowNumber: number | null;
  actions: RowActions;
}

export function EditorRow({
  field,
  rowKey,
  index,
  isOnlyRow,
  rowNumber,
  actions,
}: EditorRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // The grid unmounts a removed row one commit after it is removed from the draft.
  const text = useDraftState(({ draft }) => draft[field].find((row) => row.key === rowKey)?.text ?? '');
  const [isFocused, setIsFocused] = useState(false);

  const strings = editorStrings[field];
  const label = strings.formatRowLabel(rowNumber);
  const isStep = field === 'steps';
  const isFlagged = !isStep && !isFocused && isFlaggedLine(text);
  const isOnlyBlankRow = isOnlyRow && text === '';
  const variant = rowNumber === null ? 'bodyStrong' : isStep ? 'step' : 'body';
  // Centers the handle and the remove button on the first line of text.
  const lineHeight = TEXT_STYLES[variant].lineHeight * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  const firstLineStyle = { minHeight: lineHeight + 2 * INPUT_PADDING };
  // With this basis the marker stays beside a short line and wraps below a long one.
  const flexBasis = isFlagged ? text.length * AVERAGE_CHARACTER_WIDTH * fontScale : '100%';

  return (
    <View
      style={[styles.row, isStep ? styles.card : index > 0 && styles.divided, isFocused && styles.focused]}
    >
      <ReorderHandle itemLabel={label} index={index} style={[styles.handle, firstLineStyle]}>
        <Icon name="reorder-two-outline" size={20} color="textSecondary" />
        {isStep && rowNumber !== null && <StepNumber value={rowNumber} />}
      </ReorderHandle>
      <View style={[styles.content, isOnlyBlankRow && styles.blankContent]}>
        <RowInput
          rowKey={rowKey}
          text={text}
          actions={actions}
          aria-label={label}
          placeholder={index === 0 ? strings.firstPlaceholder : strings.placeholder}
          variant={variant}
          autoCapitalize={isStep ? 'sentences' : 'none'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, firstLineStyle, { flexBasis }]}
        />
        {isFlagged && (
          <View style={styles.marker}>
            <FlagMarker />
          </View>
        )}
      </View>
      {!isOnlyBlankRow && (
        <IconButton
          icon="close"
          variant="plain"
          diameter={32}
          label={editorStrings.formatRemoveLabel(label)}
          onPress={() => actions.deleteRow(rowKey)}
          style={firstLineStyle}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', backgroundColor: colors.surface },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  card: { borderWidth: 1, borderColor: colors.divider, borderRadius: RADII.card },
  focused: { backgroundColor: colors.primaryContainer },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  blankContent: { paddingEnd: SPACING.md },
  // Yoga ignores the flexBasis of a sole child that both grows and shrinks, so maxWidth limits it instead.
  input: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    textAlignVertical: 'top',
  },
  marker: { maxWidth: '100%', marginTop: -SPACING.sm, marginBottom: SPACING.md, pointerEvents: 'none' },
}));
