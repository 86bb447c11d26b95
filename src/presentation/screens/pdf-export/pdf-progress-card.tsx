import type { PdfPhase, PdfProgress } from '@application/export/pdf-progress';
import { ProgressCard } from '@presentation/components/feedback/progress-card';
import { pdfStrings } from '@presentation/strings/pdf';
import type { ReactNode } from 'react';

/** The part of the bar that each phase fills. */
const PHASE_RANGES: Record<PdfPhase, { start: number; end: number }> = {
  reading: { start: 0, end: 0.05 },
  measuring: { start: 0.05, end: 0.15 },
  photos: { start: 0.15, end: 0.8 },
  rendering: { start: 0.8, end: 0.9 },
  ready: { start: 0.9, end: 1 },
};

function getFraction({ phase, completedCount, totalCount }: PdfProgress): number {
  const { start, end } = PHASE_RANGES[phase];
  return start + ((end - start) * completedCount) / totalCount;
}

interface PdfProgressCardProps {
  progress: PdfProgress | null;
  onCancel: () => void;
}

export function PdfProgressCard({ progress, onCancel }: PdfProgressCardProps): ReactNode {
  return (
    <ProgressCard
      icon="print-outline"
      title={pdfStrings.progressTitle}
      detail={progress === null ? pdfStrings.starting : pdfStrings.formatProgress(progress)}
      fraction={progress === null ? 0 : getFraction(progress)}
      onCancel={progress?.phase === 'ready' ? undefined : onCancel}
    />
  );
}
