// Each repeated class excludes its own opening delimiter, so unclosed delimiters take linear time.
const LINK = /!?\[([^[\]]*)\]\(([^ ()[\]]*(?:\([^ ()]*\))?)(?: "[^"()]*")?\)/g;
const AUTOLINK = /<(https?:[^ <>]*)>/gi;
const ASTERISK_EMPHASIS = /(?<![\p{L}\p{N}*\\])(\*{1,3})(?! )([^*]+)(?<![ \\])\1/gu;
const UNDERSCORE_EMPHASIS = /(?<![^ (*])(_{1,3})(?! )([^_]+)(?<! )\1(?![\p{L}\p{N}])/gu;
const CODE_SPAN = /`([^`]+)`/g;
const ESCAPED_PUNCTUATION = /\\([*_#~.()[\]-])/g;
const INLINE_SYNTAX_CHARACTER = /[*_`\\]/;

const ATX_HEADING = /^(#{1,6}) (.*?)(?: #{1,6})?$|^(#{2,6})([^#].*)$/;
const EMPHASIZED_LINE = /^(?:(\*{1,3})[^* ][^*]*\1|__[^_]+__):?$/;
const IMAGE_LINE = /^\[?!\[/;
const DECORATION_LINE = /^(?:[-=_*~–—─━⸻|: ]{3,}|⸻|```\w*)$/;

export interface MarkdownLine {
  text: string;
  /** The number of leading "#" characters, or null when the line is not a heading. */
  headingLevel: number | null;
  /** True when the whole line is bold or italic. */
  isEmphasized: boolean;
  isImage: boolean;
  /** The targets of the links whose labels remain in `text`. */
  linkTargets: string[];
}

function removeEmphasis(text: string): string {
  if (!INLINE_SYNTAX_CHARACTER.test(text)) return text;
  return (
    text
      .replace(ASTERISK_EMPHASIS, '$2')
      .replace(UNDERSCORE_EMPHASIS, '$2')
      // What remains of "**" enclosed other emphasis or was padded with spaces.
      .replace(/\*\*([^*]+)\*\*/g, '$1')
      .replace(CODE_SPAN, '$1')
      .replace(ESCAPED_PUNCTUATION, '$1')
  );
}

function joinTableCells(line: string): string {
  return line.startsWith('|') && line.endsWith('|') ? line.replaceAll('|', ' ').trim() : line;
}

/** Removes the Markdown syntax from `line`, whose whitespace must already be collapsed. */
export function parseMarkdownLine(line: string): MarkdownLine {
  const heading = ATX_HEADING.exec(line);
  const linkTargets: string[] = [];
  const text = (heading?.[2] ?? heading?.[4] ?? joinTableCells(line))
    .replace(AUTOLINK, '$1')
    .replace(LINK, (_link, label: string, target: string) => {
      if (label !== '' && label !== target) linkTargets.push(target);
      return label || target;
    });
  return {
    text: removeEmphasis(text),
    headingLevel: (heading?.[1] ?? heading?.[3])?.length ?? null,
    isEmphasized: EMPHASIZED_LINE.test(line),
    isImage: IMAGE_LINE.test(line),
    linkTargets,
  };
}

/** True for a horizontal rule, a heading underline, a table delimiter row or a code fence. */
export function isDecorationLine(line: string): boolean {
  return DECORATION_LINE.test(line);
}
