function formatWalkCount(count: number): string {
  return count === 1 ? '1 walk' : `${count} walks`;
}

export const backup = {
  backUp: 'Back up',
  backUpDetail: 'Save every walk and photo in one file',
  restore: 'Restore',
  restoreDetail: 'Add the walks from a backup file',
  noWalks: 'No walks to back up yet',
  unavailableWhileRecording:
    'A walk is being recorded. Pause or finish it to back up or restore.',
  runningTitles: { backup: 'Backing up', restore: 'Restoring' },
  runningMessage: 'Keep Ekiwa open. It’s safe to cancel.',
  phases: {
    collecting: 'Collecting your walks',
    compressing: 'Making the file',
    opening: 'Opening the file',
    extracting: 'Unpacking',
    validating: 'Checking walks and photos',
    inserting: 'Adding your walks',
  },
  cancelling: 'Cancelling…',
  formatPercent: (percent: number): string => `${percent}%`,
  readyTitle: 'Your backup is ready',
  readyMessage:
    'Save it somewhere other than this phone. It holds your tracks and photos, and anyone with the file can open it.',
  formatMissingPhotos: (count: number): string =>
    count === 1
      ? '1 photo’s picture is no longer on this phone. Its comment and pin are in the backup.'
      : `The pictures of ${count} photos are no longer on this phone. Their comments and pins are in the backup.`,
  share: 'Save or share',
  done: 'Done',
  formatRestoredTitle: (count: number): string =>
    `${formatWalkCount(count)} restored`,
  restoredMessage: 'You’ll find everything on Home, stamps included.',
  nothingNewTitle: 'Nothing new to restore',
  nothingNewMessage:
    'Every walk in this backup is already on this phone. Nothing was changed.',
  metrics: {
    formatWalks: (count: number): string => (count === 1 ? 'Walk' : 'Walks'),
    formatPhotos: (count: number): string => (count === 1 ? 'Photo' : 'Photos'),
    size: 'Size',
    existingWalks: 'Already here',
  },
  megabytes: 'MB',
  gigabytes: 'GB',
  failures: {
    transferWhileRecording:
      'A walk is being recorded. Pause or finish it, then try again.',
    backupFailed:
      'Couldn’t make the backup. Your walks are unchanged. Please try again.',
    backupStorageFull:
      'There isn’t enough free storage for the backup. It needs about as much space as your Ekiwa photos. Free some and try again.',
    restoreFailed:
      'Couldn’t restore the backup. Nothing was changed. Please try again.',
    restoreStorageFull:
      'There isn’t enough free storage to restore. It needs at least twice the size of the file. Nothing was changed.',
    backupUnreadable:
      'Couldn’t open that file. If it’s in the cloud, download it to this phone first. Nothing was changed.',
    backupForeign:
      'That file isn’t an Ekiwa backup. Choose a ZIP file made with Back up. Nothing was changed.',
    backupTruncated:
      'That file is cut short, as if a download stopped early. Copy it to this phone again. Nothing was changed.',
    backupNewer:
      'That backup is from a newer Ekiwa. Update the app, then restore it. Nothing was changed.',
    backupOversized:
      'This backup is too large. The limits are 200 GB, 200,000 files and 50 MB of track for one walk. Nothing was changed.',
    backupEncrypted:
      'That ZIP file has a password. Zip it again without one. Nothing was changed.',
    backupIncomplete:
      'A walk or photo is missing from that backup. Try the original file. Nothing was changed.',
    backupPhotoDamaged:
      'A photo in that backup is damaged or was edited. Try another copy. Nothing was changed.',
    backupDamaged:
      'That backup is damaged and can’t be read. Try another copy. Nothing was changed.',
  },
};
