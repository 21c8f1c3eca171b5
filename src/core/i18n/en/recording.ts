interface Message {
  readonly title: string;
  readonly body: string;
}

export const recording = {
  serviceNotification: {
    title: 'Recording your walk',
    body: 'Stamps are collected with the screen off.',
  },
  formatArrivalTitle: (station: string): string =>
    `Arrived at ${station} — stamp collected`,
  formatStampCount: (count: number, total: number): string =>
    `${count} of ${total} stamps`,
  formatNextStation: (stampCount: string, station: string): string =>
    `${stampCount}. Next: ${station}.`,
  formatReturnToStart: (stampCount: string, station: string): string =>
    `${stampCount}. Return to ${station} to close the loop.`,
  breakAdvice: 'You’ve been walking a while. Take a rest and drink some water.',
  describeClosedLoop: (
    line: string,
    station: string,
    stampCount: string
  ): Message => ({
    title: `${line} loop complete`,
    body: `You’re back at ${station} with ${stampCount}. Well walked!`,
  }),
  describeMissedStation: (station: string): Message => ({
    title: `No stamp yet for ${station}`,
    body: 'You passed close by. If you were there, open Ekiwa to add it.',
  }),
  describeSkip: (station: string, missedStation: string): Message => ({
    title: `At ${station}, but ${missedStation} has no stamp`,
    body: `Open Ekiwa to skip to ${station} and keep collecting.`,
  }),
  describeSwitchDirection: (station: string): Message => ({
    title: 'Walking the other way?',
    body: `You’ve reached ${station}. Open Ekiwa to switch direction and get its stamp.`,
  }),
  describeCloseLoop: (station: string, missingStation: string): Message => ({
    title: `Back at ${station} with stamps missing`,
    body: `Open Ekiwa to finish here, or go back for ${missingStation}.`,
  }),
  pauseReminder: {
    title: 'Your walk is still paused',
    body: 'Walking again? Resume so you don’t miss a stamp.',
  },
  saveFailure: {
    title: 'Your walk isn’t being saved',
    body: 'Your phone may be out of storage. Free some space and Ekiwa will catch up.',
  },
  failures: {
    walkInProgress:
      'A walk is already in progress. Finish or abandon it before you start another.',
    locationStartFailed:
      'Ekiwa can’t get your location, so stamps aren’t being collected. Check that location is on and allowed for Ekiwa.',
  },
};
