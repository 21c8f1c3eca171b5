import { useRef, useState } from 'react';

import type { PendingResult } from '../errors/failure';
import { useNoticeStore } from './core-context';

export interface AsyncAction<Args extends unknown[]> {
  readonly isRunning: boolean;
  readonly runAction: (...args: Args) => void;
}

/** Ignores calls while `action` runs, and shows its failure as a notice. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => PendingResult<unknown>
): AsyncAction<Args> {
  const showFailure = useNoticeStore((state) => state.showFailure);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunningRef = useRef(false);

  async function runOnce(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      const result = await action(...args);
      if (result.isErr()) showFailure(result.error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction: (...args) => void runOnce(...args) };
}
