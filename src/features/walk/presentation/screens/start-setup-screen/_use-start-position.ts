import { useCallback, useEffect, useState } from 'react';

import type { Coordinates } from '@/core/geo/coordinates';
import { useIsForeground, usePermissionStore } from '@/core/react/core-context';

import { isValidFix } from '../../../domain/fix-quality';
import { useWalkDependencies } from '../../walk-context';

type LocationProblem =
  'undetermined' | 'denied' | 'approximate' | 'servicesDisabled' | 'noFix';

export interface StartPosition {
  readonly position: Coordinates | null;
  readonly isLocating: boolean;
  readonly problem: LocationProblem | null;
  readonly retryLocating: () => void;
}

type FixResult = Coordinates | 'pending' | 'noFix';

/** Locates the walker on opening, on each foreground and after a grant. */
export function useStartPosition(): StartPosition {
  const { locationSource } = useWalkDependencies();
  const status = usePermissionStore((state) => state.statuses.location);
  const isForeground = useIsForeground();
  const [result, setResult] = useState<FixResult>('pending');
  const isPermitted = status === 'granted' || status === 'approximate';

  const requestFix = useCallback(() => {
    void locationSource
      .getCurrentFix()
      .catch(() => null)
      .then((fix) => setResult(fix && isValidFix(fix) ? fix : 'noFix'));
  }, [locationSource]);

  useEffect(() => {
    if (isPermitted && isForeground) requestFix();
  }, [isForeground, isPermitted, requestFix, status]);

  function findProblem(): LocationProblem | null {
    if (status === undefined) return null;
    if (status === 'granted') return result === 'noFix' ? 'noFix' : null;
    return status === 'unavailable' ? 'denied' : status;
  }

  return {
    position: isPermitted && typeof result === 'object' ? result : null,
    isLocating: status === undefined || (isPermitted && result === 'pending'),
    problem: findProblem(),
    retryLocating: () => {
      setResult('pending');
      requestFix();
    },
  };
}
