export interface SampleWalk {
  readonly startStationId: string;
  /** The default is clockwise. */
  readonly direction?: 'cw' | 'ccw';
  /** Stations reached after the start. The default is the whole loop. */
  readonly legCount?: number;
  /** The default is one day. */
  readonly daysAgo?: number;
  /** A pause halfway through the walk. */
  readonly pauseHours?: number;
  readonly isAbandoned?: boolean;
  readonly photoCount?: number;
}

export const SAMPLE_WALKS = {
  yamanoteLoop: { startStationId: 'tokyo', daysAgo: 7, photoCount: 8 },
  osakaLoop: { startStationId: 'tennoji', direction: 'ccw', daysAgo: 21 },
  threeStations: {
    startStationId: 'shibuya',
    legCount: 2,
    daysAgo: 2,
    photoCount: 3,
  },
  noSegment: { startStationId: 'ueno', legCount: 0, daysAgo: 4 },
  twoDays: {
    startStationId: 'ikebukuro',
    direction: 'ccw',
    legCount: 16,
    daysAgo: 42,
    pauseHours: 21,
  },
  abandoned: {
    startStationId: 'shinagawa',
    legCount: 5,
    daysAgo: 13,
    isAbandoned: true,
  },
} as const satisfies Record<string, SampleWalk>;
