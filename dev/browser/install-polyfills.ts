import { fromBase64 } from '@exodus/bytes/base64.js';
import { AccessibilityInfo, Appearance, BackHandler } from 'react-native';
import { installFontScale } from './font-scale';

/** Escape stands in for Android's back button. */
function installBackHandler(): void {
  const handlers = new Set<() => unknown>();
  BackHandler.addEventListener = (_eventName, handler) => {
    handlers.add(handler as () => unknown);
    return { remove: () => handlers.delete(handler as () => unknown) };
  };
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') [...handlers].reverse().some((handler) => handler());
  }
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}

function focusElement(element: unknown): void {
  if (!(element instanceof HTMLElement)) return;
  if (element.closest('[role=dialog]')?.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
}

/** Chromium's own toBlob waits for an idle period, which can take seconds per image. */
function encodeCanvasNow(
  this: HTMLCanvasElement,
  callback: BlobCallback,
  type?: string,
  quality?: number,
): void {
  const [, base64 = ''] = this.toDataURL(type, quality).split(',');
  callback(new Blob([fromBase64(base64)], { type }));
}

/** Adds the React Native functions that the app calls and react-native-web lacks. */
export function installPolyfills(): void {
  installBackHandler();
  installFontScale();
  HTMLCanvasElement.prototype.toBlob = encodeCanvasNow;
  AccessibilityInfo.sendAccessibilityEvent = focusElement;
  Object.assign(Appearance, { setColorScheme: () => undefined });
  // A multiline TextInput grows with its text on a phone.
  document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');
}
