import { fitContainer, type Size } from 'react-native-zoom-toolkit';

const ZOOM_LEVELS = {
  magnified: { factor: 2.5, minViewportWidths: 1 },
  maximum: { factor: 4, minViewportWidths: 2 },
};

export function getFittedSize(photo: Size<number>, viewport: Size<number>): Size<number> {
  return fitContainer(photo.width / photo.height, viewport);
}

/** A long screenshot fits the viewport as a thin strip, so each level also has a minimum width. */
export function getZoomedSize(
  photo: Size<number>,
  viewport: Size<number>,
  level: keyof typeof ZOOM_LEVELS,
): Size<number> {
  const { factor, minViewportWidths } = ZOOM_LEVELS[level];
  const width = Math.max(getFittedSize(photo, viewport).width * factor, viewport.width * minViewportWidths);
  return { width, height: (width * photo.height) / photo.width };
}
