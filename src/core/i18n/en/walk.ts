export const walk = {
  noWalkTitle: 'No walk in progress',
  noWalkMessage: 'Pick a station and set off to collect your first stamp.',
  startWalk: 'Start walk',
  stampBookTitle: 'Stamp book',
  setup: {
    title: 'Start from',
    formatLineSummary: (line: string, stationCount: string): string =>
      `${line} · ${stationCount}`,
    nearestFirst: 'Nearest first',
    lineOrder: 'Line order',
    locating: 'Finding you…',
    direction: 'Direction',
    formatToward: (station: string): string => `To ${station}`,
    formatLoopLength: (lengthKm: number): string =>
      `The full loop is about ${lengthKm} km. `,
    breakAdvice: 'Keep a gentle pace and stop often for rest and water.',
    phoneAdvice: 'Stand still before you use your phone.',
    formatFarAway: (distance: string, station: string): string =>
      `You’re ${distance} from ${station}. The clock starts when you begin.`,
    begin: 'Begin',
    locationProblems: {
      undetermined: {
        title: 'Find your nearest station',
        message:
          'Ekiwa uses your location to sort this list and to stamp stations as you reach them.',
      },
      denied: {
        title: 'Location is off for Ekiwa',
        message: 'Allow it to see the nearest station and to collect stamps.',
      },
      approximate: {
        title: 'Precise location is off',
        message: 'Turn it on so Ekiwa can tell when you reach a station.',
      },
      servicesDisabled: {
        title: 'Location services are off',
        message: 'Turn them on to see the nearest station and collect stamps.',
      },
      noFix: {
        title: 'Can’t find you yet',
        message: 'Step outside and try again, or pick your station below.',
      },
    },
    permissionsTitle: 'Before you set off',
    permissionsMessage: 'Your phone will ask for these. Nothing is uploaded.',
    permissions: {
      location: {
        title: 'Location',
        detail: 'Stamps each station, even with the screen off.',
      },
      motion: {
        title: 'Motion',
        detail: 'Counts your steps and distance.',
      },
      notifications: {
        title: 'Notifications',
        detail: 'Tells you when a stamp arrives or is missed.',
      },
    },
    continue: 'Continue',
  },
  allowLocation: 'Allow location',
  map: {
    label: 'Map of your walk',
    elapsed: 'Elapsed',
    distance: 'Distance',
    steps: 'Steps',
    recenter: 'Recentre the map',
    formatProgressLabel: (stampFraction: string): string =>
      `${stampFraction} Stamps, see your progress`,
    walkingHint: 'Don’t operate while walking',
    camera: 'Camera',
    stamps: 'Stamps',
    pause: 'Pause',
    resume: 'Resume',
    finish: 'Finish',
  },
  sign: {
    nextStation: 'Next station',
    returnToStart: 'Return to the start',
    offline: 'Offline',
    goal: 'Goal',
    formatBandLabel: (previous: string, following: string): string =>
      `Last stamp: ${previous}. After this: ${following}`,
    approximate: 'approx.',
    remainingPrefix: '',
    remainingSuffix: ' to go',
    minutesUnit: 'min',
    formatEta: (time: string): string => `ETA ${time}`,
    formatLoopRemaining: (distance: string): string =>
      `${distance} of the loop left`,
    formatForecast: (time: string): string => `Finish around ${time}`,
    formatNext: (station: string, distance: string): string =>
      `Next: ${station}, ${distance}`,
    formatReturn: (station: string, distance: string): string =>
      `Back to ${station}, ${distance}`,
  },
  allStamps: {
    title: 'You have every stamp',
    formatMessage: (station: string): string =>
      `Return to ${station} to close the loop.`,
  },
  paused: {
    formatTitle: (date: string, time: string): string =>
      `Paused since ${date}, ${time}`,
    message: 'No stamps are collected until you resume.',
  },
  healthLabels: {
    paused: 'Paused',
    searching: 'Finding GPS',
    weakSignal: 'Weak GPS',
    noSignal: 'No GPS',
    permissionMissing: 'Not recording',
    approximateLocation: 'Not recording',
    servicesDisabled: 'Not recording',
  },
  healthProblems: {
    weakSignal: {
      title: 'GPS is too weak for a stamp',
      message: 'Move away from tall buildings and covered walkways.',
    },
    noSignal: {
      title: 'No GPS signal',
      message: 'Head for open sky. If it stays lost, turn off battery saver.',
    },
    permissionMissing: {
      title: 'Location is off for Ekiwa',
      message: 'Allow it to record your track and stamps.',
    },
    approximateLocation: {
      title: 'Precise location is off',
      message: 'Turn it on so Ekiwa can tell when you reach a station.',
    },
    servicesDisabled: {
      title: 'Location services are off',
      message: 'Turn them on to record your track and stamps.',
    },
  },
  segmentHints: {
    ajiRiver: {
      title: 'No bridge on the straight line',
      message:
        'Cross the Aji River by the Ajigawa Tunnel or the Route 43 bridge.',
    },
    gotenyamaHill: {
      title: 'A hill on this stretch',
      message: 'The streets go over Gotenyama, about 2 km.',
    },
    noTracksideRoad: {
      title: 'No road follows the track here',
      message: 'Expect a few turns, and check the map when you stop.',
    },
    branchingRailways: {
      title: 'Other railways branch off here',
      message: 'Check that you’re following the Loop Line.',
    },
  },
  offers: {
    formatMissedTitle: (station: string): string =>
      `No stamp yet for ${station}`,
    missedMessage: 'You passed close by. Add it if you were there.',
    claim: 'I was here',
    formatClaim: (station: string): string => `I was at ${station}`,
    formatReachedTitle: (station: string): string => `You reached ${station}`,
    formatSkipMessage: (stations: readonly string[]): string => {
      if (stations.length === 1) return `${stations.join()} has no stamp yet.`;
      return stations.length === 2
        ? `${stations.join(' and ')} have no stamp yet.`
        : `${stations.length} stations have no stamp yet, ${stations[0]} to ${stations.at(-1)}.`;
    },
    formatSkip: (station: string): string => `Skip to ${station}`,
    switchTitle: 'Walking the other way?',
    formatSwitchMessage: (station: string): string =>
      `You reached ${station}. Switch to get its stamp.`,
    switchDirection: 'Switch direction',
    formatBackAtTitle: (station: string): string => `You’re back at ${station}`,
    formatCloseLoop: (count: number, total: number): string =>
      `Finish with ${count} of ${total}`,
    formatGoBack: (station: string): string => `Go back for ${station}`,
  },
  gap: {
    title: 'Were you walking or resting?',
    formatMessage: (start: string, end: string): string =>
      `Nothing was recorded from ${start} to ${end}. Resting counts as a pause.`,
    walking: 'I was walking',
    resting: 'I was resting',
  },
  finish: {
    title: 'Finish this walk?',
    formatMissingCount: (count: number): string =>
      count === 1
        ? '1 stamp is still missing.'
        : `${count} stamps are still missing.`,
    formatLoopOpen: (station: string): string =>
      `You have every stamp, but the loop only closes back at ${station}.`,
    finalNote: 'A finished walk can’t be resumed.',
    confirm: 'Finish walk',
    pause: 'Pause instead',
    abandon: 'Abandon walk',
    ignoreOffer: 'Finish anyway',
    abandonTitle: 'Abandon this walk?',
    abandonMessage:
      'It stays in your list, marked as abandoned, and keeps its stamps and photos. It can’t be resumed.',
    keepWalk: 'Keep this walk',
  },
};
