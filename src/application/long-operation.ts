export interface CountProgress {
  completedCount: number;
  totalCount: number;
}

/** The last argument of an operation that shows progress and can be cancelled. */
export interface LongOperationOptions<Progress = CountProgress> {
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
}

/** Lets rendering and touch events run. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
