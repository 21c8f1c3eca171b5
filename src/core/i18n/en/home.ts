export const home = {
  formatFullLoop: (stationName: string): string =>
    `Full loop from ${stationName}`,
  formatRange: (from: string, to: string): string => `${from} to ${to}`,
  formatSingleStation: (stationName: string): string => `Around ${stationName}`,
  abandoned: 'Abandoned',
  formatChangeLine: (lineName: string): string => `${lineName}, change line`,
  formatLockedLine: (lineName: string): string =>
    `${lineName}, locked during a walk`,
  lineLocked: 'You can change the line once this walk is finished.',
  settings: 'Settings',
  emptyTitle: 'No walks yet',
  emptyMessage:
    'Start anywhere. Every station you reach on foot presses a stamp into your book.',
  firstWalkMessage: 'This walk will be listed here once you finish it.',
  startWalk: 'Start walk',
  pastWalks: 'Past walks',
  walking: { cw: 'Walking clockwise', ccw: 'Walking counter-clockwise' },
  paused: 'Paused',
  notRecording: 'Check the recording',
  elapsed: 'Elapsed',
  distance: 'Distance',
  map: 'Map',
  openWalkHint: 'Opens the walk map',
  collectionTitle: 'Collection',
  openCollection: 'Stamp collection',
  collectionEmptyMessage:
    'Every stamp you earn on this line is kept here. Reach your next station to collect the first ones.',
  formatCollectedCaption: (firstDate: string, count: number): string =>
    `${firstDate} · ×${count}`,
  formatFirstCollected: (caption: string): string =>
    `First collected ${caption}`,
};
