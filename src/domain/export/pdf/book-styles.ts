import type { PageLayout } from '../printer';
import { getPrintableSize } from './page-layout';

export const BOOK_COLORS = {
  cover: '#17432F',
  onCover: '#FAF5E6',
  coverAccent: '#D9C28A',
  accent: '#1A6B46',
  text: '#1D2420',
  secondaryText: '#5C635E',
  rule: '#D5D8D0',
  notesBackground: '#F6F3E9',
};

/** A fraction of the printable width. The remainder widens the side margins, for binding. */
export const TEXT_WIDTH_FRACTION = 0.93;

/** A fraction of the text width. */
export const SIDE_PHOTO_WIDTH_FRACTION = 0.5;

/** A title of at least this length gets a smaller font size. */
export const LONG_TITLE_MIN_LENGTH = 50;

// iOS has the first font of each stack, and Android the second. Both fall back by script.
const SERIF_FONTS = "'Iowan Old Style', 'Noto Serif', serif";
const SANS_FONTS = "'Avenir Next', Roboto, 'Noto Sans', sans-serif";

const DOUBLE_WIDTH_CHARACTERS = /[\u2e80-\ud7a3]/g;

/** In points. The longest cookbook name fits below the cover's picture. */
export function getCoverTitleFontSize(title: string): number {
  const columnCount = title.length + (title.match(DOUBLE_WIDTH_CHARACTERS)?.length ?? 0);
  if (columnCount <= 24) return 42;
  if (columnCount <= 48) return 30;
  return columnCount <= 80 ? 22 : 18;
}

/**
 * WKWebView prints 90 CSS pixels per inch and Android's WebView 96. The @supports rule, which only iOS
 * matches, evens that out, and whatever must fit a page is sized from the page's width regardless.
 * Only blocks and floats break across pages in both engines.
 */
export function createBookStyles(pageLayout: PageLayout): string {
  const { width, height } = getPrintableSize(pageLayout);
  const colors = BOOK_COLORS;
  return `
@page { size: ${pageLayout.width}pt ${pageLayout.height}pt; margin: ${pageLayout.margin}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
@supports (-webkit-touch-callout: none) { body { zoom: ${90 / 96}; } }
body { font: 10.5pt/1.5 ${SERIF_FONTS}; color: ${colors.text}; overflow-wrap: anywhere; }
img, svg { display: block; }
img { object-fit: cover; }
h1, h2 { font-weight: 400; line-height: 1.18; }
h3, .running-head, .servings, .cover p { font: 600 8pt/1.5 ${SANS_FONTS}; text-transform: uppercase; letter-spacing: 0.16em; }
nav, article { break-before: page; width: ${TEXT_WIDTH_FRACTION * 100}%; margin: 0 auto; }
.unbroken, .full-page, header, nav a, footer { break-inside: avoid; }

.full-page { position: relative; aspect-ratio: ${Math.ceil(width * TEXT_WIDTH_FRACTION)} / ${height - 4}; }
.full-page > div { position: absolute; inset: 0; display: flex; flex-direction: column; }

.cover { aspect-ratio: ${width} / ${height - 4}; background: ${colors.cover}; color: ${colors.onCover}; text-align: center; }
.cover > div { inset: 16pt; align-items: center; padding: 10% 7% 3%; border: 3pt double ${colors.coverAccent}; }
.arch { position: relative; flex: 0 0 66%; width: 78%; border: 0.75pt solid ${colors.coverAccent}; }
.arch, .arch img { border-radius: 999pt 999pt 0 0; }
.arch img { position: absolute; inset: 7pt; width: calc(100% - 14pt); height: calc(100% - 14pt); }
.arch .logo { position: absolute; top: 4%; left: 18%; width: 64%; height: 96%; fill: ${colors.coverAccent}; }
.cover hgroup { margin: auto 0; }
.cover p { margin-top: 14pt; font-size: 10pt; color: ${colors.coverAccent}; }

nav { padding: 24pt 8% 0; }
nav .logo { width: 28pt; height: 28pt; margin: 0 auto 8pt; fill: ${colors.accent}; }
nav h2 { margin-bottom: 22pt; text-align: center; }
nav a { display: flex; align-items: baseline; align-items: last baseline; gap: 7pt; padding: 3pt 0; font-size: 11pt; color: inherit; text-decoration: none; }
nav a::after, .running-head::after { content: ''; flex: 1 0 18pt; border-bottom: 0.75pt solid ${colors.rule}; }
nav b, .running-head b { order: 1; flex: none; font-weight: 400; color: ${colors.accent}; }

.running-head { display: flex; align-items: center; gap: 10pt; margin-bottom: 14pt; font-size: 7pt; color: ${colors.secondaryText}; }
.running-head bdi { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.running-head b { font: 15pt/1 ${SERIF_FONTS}; letter-spacing: 0; }
header { margin-bottom: 22pt; }
h2 { font-size: 28pt; }
.side h2 { font-size: 25pt; }
header h2.long, .full-page h2 { font-size: 19pt; }
header p { margin-top: 7pt; font: 9pt/1.5 ${SANS_FONTS}; color: ${colors.secondaryText}; }
.servings { display: inline-block; margin-right: 10pt; color: ${colors.text}; }
[dir=rtl] .servings { margin: 0 0 0 10pt; }
.banner img { width: 100%; margin-top: 14pt; }
.side { display: flex; align-items: center; gap: 22pt; }
.side hgroup { flex: 1; }
.side img { flex: none; width: ${SIDE_PHOTO_WIDTH_FRACTION * 100}%; }

h3 { padding-bottom: 6pt; color: ${colors.accent}; }
section h3 { margin-bottom: 4pt; border-bottom: 0.75pt solid ${colors.accent}; }
h4 { padding: 9pt 0 2pt; font-size: inherit; font-style: italic; }
.lists { display: flow-root; }
.ingredients { float: left; width: 33%; font-size: 9.75pt; line-height: 1.4; }
[dir=rtl] .ingredients { float: right; }
.ingredients:only-child { float: none; width: auto; }
.ingredients p { padding: 3pt 0; border-bottom: 0.5pt solid ${colors.rule}; }
.ingredients + .steps { margin-inline-start: 38%; }
.step { position: relative; padding: 4pt 0; padding-inline-start: 22pt; }
.step b { position: absolute; inset-inline-start: 0; color: ${colors.accent}; }
.step p, aside p { white-space: pre-line; }
aside { margin-top: 16pt; padding: 11pt 14pt; background: ${colors.notesBackground}; font-size: 10pt; }
footer { break-before: avoid; padding-top: 12pt; font: 7.5pt/1.5 ${SANS_FONTS}; color: ${colors.secondaryText}; }

.lists + div, article > .unbroken + div.unbroken { margin-top: 16pt; }
.full-page .running-head { position: absolute; top: 4pt; inset-inline-end: 0; }
.full-page .running-head bdi, .full-page .running-head::after { display: none; }
.full-page header { margin-bottom: 7pt; padding-inline-end: 40pt; }
.full-page header p { margin-top: 3pt; }
.source-photo { width: 100%; min-height: 0; }
.missing-photo { margin: 12pt 0; font-style: italic; color: ${colors.secondaryText}; }
`;
}
