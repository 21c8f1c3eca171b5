import type { Unsubscribe } from '@/core/core-services';
import type { Coordinates } from '@/core/geo/coordinates';

/** A position as the device reports it, before validation. */
export interface LocationFix extends Coordinates {
  readonly timeMs: number;
  readonly accuracyM: number;
  /** Null when unknown. Android also reports 0 for an unknown speed. */
  readonly speedMps: number | null;
}

export interface NotificationContent {
  readonly title: string;
  readonly body: string;
}

/** While started, the entry point passes every batch to `recordLocationBatch`. */
export interface LocationSource {
  /**
   * Idempotent, and allowed only in the foreground. `serviceNotification` is
   * the text of Android's foreground service.
   */
  startUpdates(serviceNotification: NotificationContent): Promise<void>;
  /** Idempotent. */
  stopUpdates(): Promise<void>;
  /** Resolves to null without permission, or when no fix arrives in time. */
  getCurrentFix(): Promise<LocationFix | null>;
}

export type PedometerReading =
  /** iOS: the totals of the requested time range. */
  | {
      readonly kind: 'range';
      readonly steps: number;
      readonly distanceM: number | null;
    }
  /** Android: the hardware counter, which restarts at every boot. */
  | {
      readonly kind: 'counter';
      readonly count: number;
      readonly bootCount: number;
    };

export interface TimeRange {
  readonly startMs: number;
  readonly endMs: number;
}

export interface Pedometer {
  /** Idempotent. */
  startCounting(): Promise<void>;
  /** Idempotent. */
  stopCounting(): Promise<void>;
  /** Resolves to null without permission, a sensor or a first sensor event. */
  getReading(range: TimeRange): Promise<PedometerReading | null>;
}

export interface Notifier {
  /**
   * Does nothing when permission is denied. A notification replaces an earlier
   * one with the same `identifier`.
   */
  notify(title: string, body: string, identifier: string): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}

/** Holds at most one reminder: scheduling replaces the pending one. */
export interface ReminderScheduler {
  scheduleReminder(
    content: NotificationContent,
    delayMs: number
  ): Promise<void>;
  cancelReminder(): Promise<void>;
}

export interface Route {
  readonly points: readonly Coordinates[];
  readonly distanceM: number;
}

export interface RouteSource {
  getRoute(from: Coordinates, to: Coordinates): Promise<Route>;
}

export interface NetworkStatus {
  /** Calls `listener` with the current status soon, then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface WalkServices {
  readonly locationSource: LocationSource;
  readonly networkStatus: NetworkStatus;
  readonly notifier: Notifier;
  readonly pedometer: Pedometer;
  readonly reminderScheduler: ReminderScheduler;
  readonly routeSource: RouteSource;
}
