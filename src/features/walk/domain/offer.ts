/** A way to recover stamps. A walk has at most one pending offer. */
export type Offer =
  MissedStationOffer | SkipOffer | SwitchDirectionOffer | CloseLoopOffer;

/** When the walker was at a station, or closest to it. */
export interface StationVisit {
  readonly stationId: string;
  readonly timeMs: number;
}

/** "I was here": `claimMissedStamp`. */
export interface MissedStationOffer {
  readonly kind: 'missedStation';
  readonly missedVisit: StationVisit;
}

/** "Skip to X": `skipToStation`. */
export interface SkipOffer {
  readonly kind: 'skip';
  readonly visit: StationVisit;
  readonly skippedStationIds: readonly string[];
  /** When set, `claimMissedStamp` is a second action. */
  readonly missedVisit: StationVisit | null;
}

/** "Switch direction": `switchDirection`. */
export interface SwitchDirectionOffer {
  readonly kind: 'switchDirection';
  readonly visit: StationVisit;
}

/** "Finish with 29 of 30": `closeLoop`. "Go back for X": `goBackForStamp`. */
export interface CloseLoopOffer {
  readonly kind: 'closeLoop';
  readonly visit: StationVisit;
  readonly nearestMissingStationId: string;
  /** When set, `claimMissedStamp` is a further action. */
  readonly missedVisit: StationVisit | null;
}

/** The visit that "I was here" would stamp, if `offer` has that action. */
export function getMissedVisit(offer: Offer | null): StationVisit | null {
  return offer === null || offer.kind === 'switchDirection'
    ? null
    : offer.missedVisit;
}
