import {
  BAR_LABEL_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  SCREEN_TITLE_MAX_FONT_SCALE,
  STEP_NUMBER_MAX_FONT_SCALE,
  TEXT_STYLES,
} from '@presentation/theme/typography';
import { Dimensions } from 'react-native';

const originalSizes = new Map<HTMLElement, { fontSize: string; lineHeight: string }>();

function restoreTextSizes(): void {
  originalSizes.forEach((sizes, element) => Object.assign(element.style, sizes));
  originalSizes.clear();
}

/** Mirrors the lower maxFontSizeMultiplier that the app sets on some text. */
function getMaxFontScale(element: HTMLElement): number {
  if (element.closest('[role=tablist], [role=toolbar]')) return BAR_LABEL_MAX_FONT_SCALE;
  if (element.closest('[data-testid=step-number]')) return STEP_NUMBER_MAX_FONT_SCALE;
  const isScreenTitle = parseFloat(element.style.fontSize) === TEXT_STYLES.screenTitle.fontSize;
  return isScreenTitle ? SCREEN_TITLE_MAX_FONT_SCALE : MAX_FONT_SCALE;
}

function scaleMountedText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(
    '[style*=Inter_], [style*=PlusJakartaSans_]',
  )) {
    const { fontSize, lineHeight } = element.style;
    const factor = Math.min(fontScale, getMaxFontScale(element));
    originalSizes.set(element, { fontSize, lineHeight });
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = lineHeight && `${parseFloat(lineHeight) * factor}px`;
  }
}

/** Imitates the system's text size: a `fontscalechange` event on the window scales the mounted text. */
export function installFontScale(): void {
  let fontScale = 1;
  const getDimensions = Dimensions.get.bind(Dimensions);
  const addListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = (name) => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener = (type, listener: (dimensions: object) => void) =>
    addListener(type, () => listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }));

  window.addEventListener('fontscalechange', (event) => {
    fontScale = (event as CustomEvent<number>).detail;
    restoreTextSizes();
    window.visualViewport?.dispatchEvent(new Event('resize'));
    // Components that read fontScale render first.
    if (fontScale !== 1) setTimeout(() => scaleMountedText(fontScale), 50);
  });
}
