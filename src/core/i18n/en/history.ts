/** One date, with and without its year. */
interface DateTexts {
  readonly date: string;
  readonly shortDate: string;
}

function formatPhotoCount(count: number): string {
  return count === 1 ? '1 photo' : `${count} photos`;
}

export const history = {
  notFoundTitle: 'This walk isn’t here',
  notFoundMessage: 'It may have been deleted. Your other walks are on Home.',
  formatDateRange: (from: DateTexts, to: DateTexts): string =>
    `${from.shortDate} – ${to.date}`,
  headline: {
    fullLoop: 'Full loop',
    settingOff: 'Setting off',
    shortWalk: 'A stroll',
    formatLoopDetail: (stampCount: number, stationName: string): string =>
      `${stampCount} stations from ${stationName}`,
    formatOneLine: (title: string, distance: string): string =>
      `${title}, ${distance}`,
  },
  status: {
    active: 'Walking now',
    paused: 'Paused',
    finished: 'Finished',
    abandoned: 'Abandoned',
    formatNextStation: (stationName: string): string => `Next: ${stationName}`,
    backToMap: 'Back to the map',
    abandonedDetail:
      'Everything up to here is kept. The loop will be there another day.',
    shortWalkTitle: 'Every loop starts somewhere',
    formatShortWalkDetail: (stationName: string): string =>
      `Next time, ${stationName} is just one station away.`,
  },
  totals: {
    totalTime: 'Total time',
    movingTime: 'Moving time',
    distance: 'Distance',
    steps: 'Steps',
  },
  map: {
    label: 'Map of this walk',
    open: 'Open the map full screen',
    showWholeWalk: 'Show the whole walk',
  },
  timeline: {
    title: 'Timeline',
    formatSegmentCount: (count: number): string =>
      count === 1 ? '1 segment' : `${count} segments`,
    formatDay: (dayNumber: number): string => `Day ${dayNumber}`,
    formatPause: (duration: string): string =>
      `Includes a pause of ${duration}`,
    formatFinalPause: (duration: string): string => `Paused for ${duration}`,
    formatPhotosOnTheWay: (count: number, stationName: string): string =>
      `${formatPhotoCount(count)} on the way to ${stationName}`,
  },
  gallery: {
    title: 'Photos',
    empty:
      'No photos on this walk. Those you take from the map appear here, pinned where you stood.',
  },
  share: {
    title: 'Share walk',
    previewLabel: 'Preview of the image',
    imageButton: 'Share image',
    imageNote: 'The image never shows your track.',
    gpxButton: 'Export GPX file',
    gpxNote:
      'The GPX file is for other map apps. It holds your exact track, times and photo comments.',
    appNameJa: '駅輪',
    formatCaption: (lineName: string, walkTitle: string): string =>
      `${lineName} · ${walkTitle}`,
    formatTrackName: (lineName: string, date: string): string =>
      `${lineName} walk, ${date}`,
  },
  deletion: {
    button: 'Delete walk',
    title: 'Delete this walk?',
    formatMessage: (stampCount: number, photoCount: number): string => {
      const stamps = stampCount === 1 ? '1 stamp' : `${stampCount} stamps`;
      return photoCount === 0
        ? `Its track and ${stamps} will be removed. This can’t be undone.`
        : `Its track, ${stamps} and ${formatPhotoCount(photoCount)} will be removed. This can’t be undone. Copies you saved to Photos stay there.`;
    },
    inProgressNote: 'This walk is still in progress. Recording will stop.',
    confirm: 'Delete',
    keep: 'Keep walk',
    deleted: 'Walk deleted',
  },
  failures: {
    shareImageFailed:
      'Couldn’t make the image. Check that your phone has free storage and try again.',
    walkDeleted: 'This walk has been deleted.',
  },
};
