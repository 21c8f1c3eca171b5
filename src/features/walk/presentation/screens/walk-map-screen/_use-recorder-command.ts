import { useRef } from 'react';

import { useAsyncAction } from '@/core/react/use-async-action';

import { useWalkDependencies } from '../../walk-context';
import type { RecorderCommand } from './_prompts';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * A command can finish between the two taps of a double tap and put another
 * action under the finger, such as Resume after Pause. That tap is ignored.
 */
export function useRecorderCommand(): (command: RecorderCommand) => void {
  const { recorder } = useWalkDependencies();
  const isSuppressedRef = useRef(false);
  const { runAction } = useAsyncAction((command: RecorderCommand) =>
    command(recorder)
  );

  return (command) => {
    if (isSuppressedRef.current) return;
    isSuppressedRef.current = true;
    setTimeout(() => {
      isSuppressedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    runAction(command);
  };
}
