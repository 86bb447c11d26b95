import { exportPdf, type PdfRequest, type PdfResult } from '@application/export/export-pdf';
import type { PdfProgress } from '@application/export/pdf-progress';
import { useAppContext } from '@presentation/hooks/use-app-context';
import { useEntitlementGate } from '@presentation/hooks/use-entitlement-gate';
import { useLongOperation, type LongOperation } from '@presentation/hooks/use-long-operation';
import { bookLabels } from '@presentation/strings/pdf';
import { useState } from 'react';

type PdfOptions = Pick<PdfRequest, 'cookbookId' | 'includesPhotos'>;

export interface PdfExport extends Omit<LongOperation<PdfProgress>, 'startOperation'> {
  options: PdfOptions;
  /** The result of the last export with the current options. */
  result: PdfResult | null;
  changeOptions: (changes: Partial<PdfOptions>) => void;
  startExport: (destination: PdfRequest['destination']) => void;
}

export function usePdfExport(initialCookbookId: string | null): PdfExport {
  const context = useAppContext();
  const { runWhenUnlocked } = useEntitlementGate();
  const { startOperation, ...operation } = useLongOperation<PdfProgress>();
  const [options, setOptions] = useState<PdfOptions>({ cookbookId: initialCookbookId, includesPhotos: true });
  const [result, setResult] = useState<PdfResult | null>(null);

  function changeOptions(changes: Partial<PdfOptions>): void {
    setOptions({ ...options, ...changes });
    setResult(null);
  }

  async function runExport(destination: PdfRequest['destination']): Promise<void> {
    const request = { ...options, destination, labels: bookLabels };
    setResult(null);
    setResult(await startOperation((operationOptions) => exportPdf(context, request, operationOptions)));
  }

  return {
    ...operation,
    options,
    result,
    changeOptions,
    startExport: (destination) => runWhenUnlocked(() => void runExport(destination)),
  };
}
