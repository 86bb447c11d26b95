// Estimates, in points: measuring the tags of every row would cost a second layout pass while scrolling.
const CHARACTER_WIDTH = 6.6;
const PILL_SPACING = 25;
const OVERFLOW_PILL_WIDTH = 38;

/** Returns the leading names, at least one, that fit on a line of `lineWidth` beside a "+2" pill. */
export function fitTagNames(tagNames: readonly string[], lineWidth: number): string[] {
  const fittingNames: string[] = [];
  let usedWidth = 0;
  for (const [index, name] of tagNames.entries()) {
    usedWidth += name.length * CHARACTER_WIDTH + PILL_SPACING;
    const reservedWidth = index < tagNames.length - 1 ? OVERFLOW_PILL_WIDTH : 0;
    if (index > 0 && usedWidth + reservedWidth > lineWidth) break;
    fittingNames.push(name);
  }
  return fittingNames;
}
