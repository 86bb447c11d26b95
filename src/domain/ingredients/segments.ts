/** A run of displayed text. An amount includes its unit or count noun: "1⅓ cups", "2 bunches". */
export interface IngredientSegment {
  text: string;
  isAmount: boolean;
}

/** A segment that replaces the characters from `start` up to `end`. */
export interface Replacement extends IngredientSegment {
  start: number;
  end: number;
}

/** Applies `replacements` to `rawText`. Adjacent segments of one kind are merged. */
export function applyReplacements(rawText: string, replacements: Replacement[]): IngredientSegment[] {
  const segments: IngredientSegment[] = [];
  function appendText(text: string, isAmount: boolean): void {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isAmount === isAmount) lastSegment.text += text;
    else if (text !== '') segments.push({ text, isAmount });
  }

  let offset = 0;
  for (const { start, end, text, isAmount } of [...replacements].sort(
    (left, right) => left.start - right.start,
  )) {
    // Two counts can inflect the same noun ("1 large/2 small cloves"); the first replacement applies.
    if (start < offset) continue;
    appendText(rawText.slice(offset, start), false);
    appendText(text, isAmount);
    offset = end;
  }
  appendText(rawText.slice(offset), false);
  return segments;
}

export function joinSegments(segments: IngredientSegment[]): string {
  return segments.map((segment) => segment.text).join('');
}
