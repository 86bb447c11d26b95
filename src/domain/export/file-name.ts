import { truncateText } from '@domain/text/character-count';
import { collapseWhitespace } from '@domain/text/normalize-text';

const FALLBACK_BASE_NAME = 'Keepspoon';

// File systems allow 255 bytes, and a code point takes up to 4 in UTF-8.
const BASE_NAME_MAX_LENGTH = 60;

// Characters that FAT and NTFS reserve, control characters, lone surrogates, and the bidirectional
// controls that can make the extension appear elsewhere in the name.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|\p{Cc}\ud800-\udfff\u202a-\u202e\u2066-\u2069]/gu;

// A leading dot hides the file.
const LEADING_DOTS = /^[. ]+/;

/** Returns a file name, not a URI segment: pass it through encodeURIComponent to build a URI. */
export function createSafeFileName(baseName: string, extension: string): string {
  const safeText = collapseWhitespace(baseName.normalize('NFC').replace(UNSAFE_CHARACTERS, ' '));
  const safeBaseName = truncateText(safeText.replace(LEADING_DOTS, ''), BASE_NAME_MAX_LENGTH);
  return `${safeBaseName || FALLBACK_BASE_NAME}.${extension}`;
}
