export const stamps = {
  title: 'Stamps',
  next: 'Next',
  notCollected: 'Not collected yet',
  addedByWalker: 'Added by you',
  formatCount: (count: number, total: number): string => `${count} of ${total}`,
  formatStampCount: (count: number, total: number): string =>
    `${count} of ${total} stamps`,
  formatStampLabel: (stationName: string): string => `${stationName} stamp`,
  formatUncollectedHint: (stationName: string): string =>
    `Walk to ${stationName} to see its stamp.`,
  keepWalking: 'Keep walking',
  continue: 'Continue',
  formatArrivedAt: (time: string): string => `Arrived at ${time}`,
  formatNewStampCount: (count: number): string => `${count} new stamps`,
  formatArrivalAnnouncement: (stationNames: readonly string[]): string =>
    `Stamp collected: ${stationNames.join(', ')}`,
  loopClosedTitle: 'Loop complete',
  formatBackAt: (stationName: string): string => `Back at ${stationName}`,
  formatLoopClosedMessage: (lineName: string): string =>
    `You walked the whole way round the ${lineName}. Time to sit down.`,
  seeResult: 'See your result',
};
