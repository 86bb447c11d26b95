import type { CountProgress, LongOperationOptions } from '../long-operation';

/** In the order in which they run. `rendering` includes the printer, which reports no progress. */
export type PdfPhase = 'reading' | 'measuring' | 'photos' | 'rendering' | 'ready';

export interface PdfProgress extends CountProgress {
  phase: PdfPhase;
}

export type PdfOperationOptions = LongOperationOptions<PdfProgress>;
