import { useState } from 'react';

import { useCore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';

import type { WalkPlan } from '../../../domain/walk';
import { useWalkDependencies } from '../../walk-context';

const WALK_PERMISSION_KINDS = ['location', 'motion', 'notifications'] as const;

type WalkPermissionKind = (typeof WALK_PERMISSION_KINDS)[number];

export interface BeginWalk {
  readonly isBeginning: boolean;
  /** The permissions to explain before their prompts. Empty when none is pending. */
  readonly pendingKinds: readonly WalkPermissionKind[];
  readonly requestBegin: () => void;
  readonly confirmBegin: () => void;
  readonly cancelBegin: () => void;
}

/** The walk begins whatever the answers to the prompts are. */
export function useBeginWalk(plan: WalkPlan): BeginWalk {
  const { permissionStore } = useCore();
  const { recorder } = useWalkDependencies();
  const areNotificationsEnabled = usePreferenceStore(
    (state) => state.notificationsEnabled
  );
  const [pendingKinds, setPendingKinds] = useState<WalkPermissionKind[]>([]);

  const { isRunning, runAction } = useAsyncAction(async () => {
    for (const kind of pendingKinds) {
      await permissionStore.getState().requestPermission(kind);
    }
    setPendingKinds([]);
    return recorder.beginWalk(plan);
  });

  function requestBegin(): void {
    const { statuses } = permissionStore.getState();
    const kinds = WALK_PERMISSION_KINDS.filter(
      (kind) =>
        statuses[kind] === 'undetermined' &&
        (kind !== 'notifications' || areNotificationsEnabled)
    );
    if (kinds.length > 0) setPendingKinds(kinds);
    else runAction();
  }

  return {
    isBeginning: isRunning,
    pendingKinds,
    requestBegin,
    confirmBegin: () => runAction(),
    cancelBegin: () => setPendingKinds([]),
  };
}
