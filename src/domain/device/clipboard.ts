export interface Clipboard {
  /** Returns an empty string when the clipboard has no text or the user denies the paste. */
  readText(): Promise<string>;
}
