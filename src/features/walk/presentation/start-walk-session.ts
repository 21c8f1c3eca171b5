import { shallow } from 'zustand/vanilla/shallow';

import type { CoreDependencies } from '@/core/core-dependencies';
import type { Unsubscribe } from '@/core/core-services';
import type { Notice } from '@/core/notices/notice-store';
import type { PermissionState } from '@/core/permissions/permission-store';
import { getStation } from '@/features/lines/domain/line-catalog';

import type { RouteRequest } from '../domain/route-guidance';
import { getLastStationId } from '../domain/walk';
import type { WalkDependencies } from '../walk-dependencies';
import { selectCurrentWalk, type WalkStoreState } from './walk-store';

const SENSOR_PERMISSION_KINDS = ['location', 'motion'] as const;

export function isLocationNotice(notice: Notice | null): boolean {
  return (
    notice?.kind === 'failure' && notice.failure.code === 'locationStartFailed'
  );
}

function hasSensorPermissionChanged(
  { statuses }: PermissionState,
  { statuses: previousStatuses }: PermissionState
): boolean {
  return SENSOR_PERMISSION_KINDS.some(
    (kind) =>
      previousStatuses[kind] !== undefined &&
      previousStatuses[kind] !== statuses[kind]
  );
}

/** Until the first fix, the route starts at the last stamped station. */
function selectRouteRequest(state: WalkStoreState): RouteRequest | null {
  const walk = selectCurrentWalk(state);
  if (walk === null) return null;
  const { lat, lon } =
    walk.recording.lastFix ?? getStation(getLastStationId(walk));
  return { position: { lat, lon }, stationId: walk.nextStationId };
}

function subscribeToRouteRequests({
  routeTracker,
  walkStore,
}: WalkDependencies): Unsubscribe {
  return walkStore.subscribe((state, previousState) => {
    const request = selectRouteRequest(state);
    const previousRequest = selectRouteRequest(previousState);
    const isUnchanged =
      request?.stationId === previousRequest?.stationId &&
      shallow(request?.position, previousRequest?.position);
    if (request !== null && !isUnchanged) {
      routeTracker.getState().followWalker(request);
    }
  });
}

function startForegroundWork(
  { noticeStore, permissionStore }: CoreDependencies,
  dependencies: WalkDependencies
): Unsubscribe[] {
  const { networkStatus, networkStore, recorder, routeTracker, walkStore } =
    dependencies;

  function synchronizeRecording(): void {
    const { notice, dismissNotice, showFailure } = noticeStore.getState();
    if (isLocationNotice(notice)) dismissNotice();
    void recorder.synchronizeRecording().orTee((failure) => {
      // Every screen already explains a database that cannot be read.
      if (walkStore.getState().status !== 'failed') showFailure(failure);
    });
  }

  void walkStore.refreshWalk();
  synchronizeRecording();
  return [
    recorder.subscribe(() => void walkStore.refreshWalk()),
    walkStore.subscribe(({ status }, previousState) => {
      if (previousState.status === 'failed' && status === 'loaded') {
        synchronizeRecording();
      }
    }),
    networkStatus.subscribe((isOnline) => {
      networkStore.setState({ isOnline });
      routeTracker.getState().setOnline(isOnline);
    }),
    permissionStore.subscribe((state, previousState) => {
      if (hasSensorPermissionChanged(state, previousState)) {
        synchronizeRecording();
      }
    }),
  ];
}

/** Keeps the stores current in the foreground, and idle in the background. */
export function startWalkSession(
  core: CoreDependencies,
  dependencies: WalkDependencies
): Unsubscribe {
  let foregroundSubscriptions: Unsubscribe[] = [];

  function stopForegroundWork(): void {
    foregroundSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
  }

  function applyLifecycleState(): void {
    stopForegroundWork();
    if (core.appLifecycle.isForeground()) {
      foregroundSubscriptions = startForegroundWork(core, dependencies);
    }
  }

  const subscriptions = [
    subscribeToRouteRequests(dependencies),
    core.appLifecycle.subscribe(applyLifecycleState),
    stopForegroundWork,
  ];
  applyLifecycleState();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
