import { DARK_COLORS, LIGHT_COLORS } from '../colors';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS = ['background', 'surface', 'surfaceVariant', 'primaryContainer'];

const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'primary', 'error'].flatMap((text) =>
    BACKGROUNDS.map((background) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('gives an input outline on %s a contrast of 3', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
