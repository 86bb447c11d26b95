import { isFlaggedLine, isHeadingLine } from '../heading';

describe.each([
  { text: 'For the glaze:', isHeading: true, isFlagged: false },
  { text: 'For the glaze: ', isHeading: true, isFlagged: false },
  { text: 'たれ：', isHeading: true, isFlagged: false },
  { text: 'Glaze (makes 2 cups):', isHeading: true, isFlagged: false },
  { text: '2 hours before serving:', isHeading: true, isFlagged: false },
  { text: '2 cups of any of these:', isHeading: false, isFlagged: false },
  { text: 'Sugar: 50 g', isHeading: false, isFlagged: false },
  { text: 'a knob of butter', isHeading: false, isFlagged: true },
  { text: '0 g salt', isHeading: false, isFlagged: true },
  { text: '  ', isHeading: false, isFlagged: false },
])('the line $text', ({ text, isHeading, isFlagged }) => {
  it(isHeading ? 'is a heading' : 'is not a heading', () => {
    expect(isHeadingLine(text)).toBe(isHeading);
  });

  it(isFlagged ? 'is flagged' : 'is not flagged', () => {
    expect(isFlaggedLine(text)).toBe(isFlagged);
  });
});
