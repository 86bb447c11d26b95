import type { PageLayout } from '../printer';

export type PaperSize = 'letter' | 'a4';

/** The regions whose paper size in the Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  letter: { width: 612, height: 792, margin: 42 },
  a4: { width: 595, height: 842, margin: 42 },
};

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

export function getPrintableSize({ width, height, margin }: PageLayout): Omit<PageLayout, 'margin'> {
  return { width: width - 2 * margin, height: height - 2 * margin };
}
