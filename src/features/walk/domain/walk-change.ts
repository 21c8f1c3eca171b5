import type { Offer } from './offer';
import type { Arrival, CurrentWalk, TrackPoint } from './walk';

export interface ArrivalEvent {
  readonly kind: 'arrival';
  readonly arrival: Arrival;
  /** The walk directly after the arrival. */
  readonly walk: CurrentWalk;
  readonly isBreakDue: boolean;
}

export interface OfferEvent {
  readonly kind: 'offer';
  readonly offer: Offer;
  /** The walk directly after the offer was raised. */
  readonly walk: CurrentWalk;
}

export type WalkEvent = ArrivalEvent | OfferEvent;

/** The result of evaluating one position. */
export interface WalkStep {
  readonly walk: CurrentWalk;
  readonly event?: WalkEvent;
  readonly point?: TrackPoint;
}

/** The result of one command, which one transaction stores. */
export interface WalkChange {
  /** Keeps its recording state in memory even when the command ended it. */
  readonly walk: CurrentWalk;
  readonly events?: readonly WalkEvent[];
  readonly points?: readonly TrackPoint[];
}

/** Applies `applyInput` to each input in order, until the loop closes. */
export function collectSteps<Input>(
  firstStep: WalkStep,
  inputs: readonly Input[],
  applyInput: (walk: CurrentWalk, input: Input, index: number) => WalkStep
): Required<WalkChange> {
  let { walk } = firstStep;
  const events = firstStep.event ? [firstStep.event] : [];
  const points: TrackPoint[] = [];
  for (const [index, input] of inputs.entries()) {
    if (walk.isLoopClosed) break;
    const step = applyInput(walk, input, index);
    walk = step.walk;
    if (step.event) events.push(step.event);
    if (step.point) points.push(step.point);
  }
  return { walk, events, points };
}
