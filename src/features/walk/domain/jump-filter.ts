import { getImpliedSpeedMps, isGap } from './fix-quality';
import type { JumpCandidate, RecordingState } from './recording-state';
import type { TrackLink } from './walk';
import type { LocationFix } from './walk-services';

const MAX_SPEED_MPS = 8;
const CONFIRMING_FIX_COUNT = 3;

export type JumpVerdict =
  | { readonly isAccepted: true; readonly link: TrackLink }
  | { readonly isAccepted: false; readonly jumpCandidate: JumpCandidate };

function isJump(from: LocationFix, to: LocationFix): boolean {
  return getImpliedSpeedMps(from, to) > MAX_SPEED_MPS;
}

/** Ignores a jump until consecutive fixes confirm the new position. */
export function filterJump(
  { lastFix, lastStoredFix, jumpCandidate }: RecordingState,
  fix: LocationFix
): JumpVerdict {
  if (lastFix === null || lastStoredFix === null) {
    return { isAccepted: true, link: 'break' };
  }
  if (!isJump(lastFix, fix)) {
    const link = isGap(lastFix.timeMs, fix.timeMs) ? 'gap' : 'continuous';
    return { isAccepted: true, link };
  }

  const fixCount =
    jumpCandidate === null || isJump(jumpCandidate.fix, fix)
      ? 1
      : jumpCandidate.fixCount + 1;
  return fixCount < CONFIRMING_FIX_COUNT
    ? { isAccepted: false, jumpCandidate: { fix, fixCount } }
    : { isAccepted: true, link: 'break' };
}
