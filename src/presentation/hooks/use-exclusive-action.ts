import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  runAction: () => void;
}

/** While a promise that `action` returned is pending, further calls are ignored, as after a double tap. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  // State alone would miss a second call that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function markRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    markRunning(true);
    void result.finally(() => markRunning(false));
  }

  return { isRunning, runAction };
}
