export const common = {
  appName: 'Ekiwa',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  tryAgain: 'Try again',
  loading: 'Loading',
  goHome: 'Go to Home',
  openSettings: 'Open settings',
  unknownValue: '—',
  loadFailedTitle: 'This can’t be shown right now',
  notFoundTitle: 'This page isn’t here',
  notFoundMessage: 'The link may be old. Your walks are on Home.',
  recoveryTitle: 'This screen stopped working',
  recoveryMessage:
    'Your stamps are saved, and a walk in progress is still being recorded.',
  units: {
    meters: 'm',
    kilometers: 'km',
    formatMinutes: (minutes: number): string => `${minutes} min`,
    formatHours: (hours: number, minutes: string): string =>
      `${hours}h ${minutes}m`,
  },
  failures: {
    databaseOpenFailed:
      'Ekiwa couldn’t open your walks. Nothing was changed. Free some storage or restart your phone, then try again.',
    databaseVersionNewer:
      'Your walks were saved by a newer Ekiwa. Update the app to open them. Nothing was changed.',
    storageReadFailed:
      'Ekiwa couldn’t read your walks. Nothing was lost. Please try again.',
    storageWriteFailed:
      'Couldn’t save. Your phone may be out of storage. Free some space and try again; everything saved so far is safe.',
    preferencesWriteFailed:
      'Couldn’t save that setting. Free some storage and try again.',
    shareFailed:
      'Couldn’t share this. Check that your phone has free storage and try again.',
  },
};
