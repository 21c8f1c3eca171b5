export const photos = {
  formatPhotoLabel: (time: string, comment: string): string =>
    comment === '' ? `Photo at ${time}` : `Photo at ${time}: ${comment}`,
  formatChooserTitle: (count: number): string => `${count} photos here`,
  formatNearStation: (stationName: string): string => `Near ${stationName}`,
  formatDistanceFromStation: (distance: string, stationName: string): string =>
    `${distance} from ${stationName}`,
  noPosition: 'No location',
  camera: {
    close: 'Close camera',
    shutter: 'Take photo',
    switchTo: {
      front: 'Switch to front camera',
      back: 'Switch to back camera',
    },
    flashLabels: { off: 'Flash off', auto: 'Flash auto', on: 'Flash on' },
    flashModes: { off: 'Off', auto: 'Auto', on: 'On' },
    permissionTitle: 'Pin photos to your walk',
    permissionMessage:
      'Ekiwa uses the camera only when you take a photo. Your photos stay on this phone.',
    allow: 'Continue',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Turn on Camera for Ekiwa in Settings to take photos. Your walk carries on either way.',
    unavailableTitle: 'The camera didn’t start',
    unavailableMessage:
      'Another app may be using it. Close that app and try again.',
    noWalkTitle: 'No walk in progress',
    noWalkMessage: 'Start a walk to take photos and pin them to your map.',
  },
  review: {
    retake: 'Retake',
    save: 'Save photo',
    savedWithoutPin:
      'Photo saved without a pin, since your position isn’t known yet.',
    saveSong: 'Save song',
    askSongTitle: 'Add the song you’re playing',
    askSongDetail: 'Allow access to Apple Music',
    formatSong: (title: string, artist: string): string =>
      `${title} · ${artist}`,
  },
  comment: {
    label: 'Comment',
    placeholder: 'What caught your eye?',
    add: 'Add a comment',
    formatEditLabel: (comment: string): string => `Edit comment: ${comment}`,
    save: 'Save comment',
    formatCounter: (length: number, limit: number): string =>
      `${length}/${limit}`,
    formatExcess: (count: number): string =>
      count === 1
        ? 'Remove 1 character to save.'
        : `Remove ${count} characters to save.`,
  },
  discard: {
    photo: {
      title: 'Discard this photo?',
      message: 'It hasn’t been saved to your walk yet.',
    },
    comment: {
      title: 'Discard your comment?',
      message: 'What you just typed hasn’t been saved.',
    },
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  detail: {
    title: 'Photo',
    viewFullScreen: 'View full screen',
    mapLabel: 'Map of where this photo was taken',
    noPositionHint: 'Your position wasn’t known, so this photo has no pin.',
    missingFile: 'This photo’s file is missing',
    saveToLibrary: 'Save to Photos',
    savedToLibrary: 'Saved to Photos',
    libraryConfirmation: 'A copy is now in Photos',
    libraryDeniedTitle: 'Ekiwa can’t add to Photos',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage:
      'The photo, its comment and its pin will be removed. This can’t be undone.',
    deleteSavedMessage:
      'The photo, its comment and its pin will be removed from Ekiwa. The copy in Photos stays.',
    confirmDelete: 'Delete',
    deleted: 'Photo deleted',
    notFoundTitle: 'This photo isn’t here',
    notFoundMessage: 'It may have been deleted. Your walks are on Home.',
  },
  failures: {
    commentTooLong: 'This comment is too long. Shorten it and save again.',
    photoCaptureFailed:
      'Couldn’t take the photo. Check that your phone has free storage and try again.',
    photoSaveFailed:
      'Couldn’t save. Free some storage and try again. Your photo and comment are still here.',
    photoLibraryDenied:
      'The photo is safe in Ekiwa. To save a copy, allow Ekiwa to add photos in Settings.',
    photoLibrarySaveFailed:
      'Couldn’t save to Photos. Check that your phone has free storage and try again.',
  },
};
