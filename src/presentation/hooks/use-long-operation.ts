import type { LongOperationOptions } from '@application/long-operation';
import { CANCELLED } from '@domain/result';
import { useEffect, useRef, useState } from 'react';

export interface LongOperation<Progress> {
  isRunning: boolean;
  /** Null until the running operation first reports. */
  progress: Progress | null;
  /** Resolves to CANCELLED, without calling `operation`, while another one is running. */
  startOperation: <Outcome>(
    operation: (options: LongOperationOptions<Progress>) => Promise<Outcome>,
  ) => Promise<Outcome | typeof CANCELLED>;
  cancelOperation: () => void;
}

/** Runs one cancellable operation at a time, and aborts it when the component unmounts. */
export function useLongOperation<Progress>(): LongOperation<Progress> {
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<Progress | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const startOperation: LongOperation<Progress>['startOperation'] = async (operation) => {
    if (controllerRef.current !== null) return CANCELLED;
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    setIsRunning(true);
    return operation({ signal: controller.signal, onProgress: setProgress }).finally(() => {
      controllerRef.current = null;
      setIsRunning(false);
    });
  };

  return { isRunning, progress, startOperation, cancelOperation: () => controllerRef.current?.abort() };
}
