/** Expo derives the code of a native error from the name of its Swift or Kotlin exception class. */
export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && codes.includes(String(error.code));
}
