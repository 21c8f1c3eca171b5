import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  formatPhotoLabel: (time, comment) =>
    comment === '' ? `${time}の写真` : `${time}の写真：${comment}`,
  formatChooserTitle: (count) => `この場所の写真 ${count}枚`,
  formatNearStation: (stationName) => `${stationName}駅付近`,
  formatDistanceFromStation: (distance, stationName) =>
    `${stationName}駅から${distance}`,
  noPosition: '位置情報なし',
  camera: {
    close: 'カメラを閉じる',
    shutter: '撮影する',
    switchTo: { front: 'インカメラに切り替え', back: '背面カメラに切り替え' },
    flashLabels: {
      off: 'フラッシュ オフ',
      auto: 'フラッシュ 自動',
      on: 'フラッシュ オン',
    },
    flashModes: { off: 'オフ', auto: '自動', on: 'オン' },
    permissionTitle: '写真を地図に残しましょう',
    permissionMessage:
      'カメラは撮影のときだけ使用します。写真はこの端末にのみ保存されます。',
    allow: '続ける',
    deniedTitle: 'カメラを使用できません',
    deniedMessage:
      '撮影するには、設定でカメラへのアクセスを許可してください。ウォークはそのまま続けられます。',
    unavailableTitle: 'カメラを起動できません',
    unavailableMessage:
      'カメラを使用中のほかのアプリを閉じて、もう一度お試しください。',
    noWalkTitle: 'ウォーク中ではありません',
    noWalkMessage: 'ウォークを始めると、撮った写真を地図に残せます。',
  },
  review: {
    retake: '撮り直す',
    save: '写真を保存',
    savedWithoutPin: '現在地がわからないため、ピンなしで写真を保存しました。',
    saveSong: '曲も保存',
    askSongTitle: '再生中の曲を写真に残す',
    askSongDetail: 'Apple Musicへのアクセスを許可',
    formatSong: (title, artist) => `${title} / ${artist}`,
  },
  comment: {
    label: 'コメント',
    placeholder: 'ひとこと残しましょう',
    add: 'コメントを追加',
    formatEditLabel: (comment) => `コメントを編集：${comment}`,
    save: 'コメントを保存',
    formatCounter: (length, limit) => `${length}/${limit}`,
    formatExcess: (count) => `${count}文字オーバーしています`,
  },
  discard: {
    photo: {
      title: 'この写真を破棄しますか？',
      message: 'この写真はまだ保存されていません。',
    },
    comment: {
      title: 'コメントを破棄しますか？',
      message: '入力した内容はまだ保存されていません。',
    },
    confirm: '破棄する',
    cancel: '編集を続ける',
  },
  detail: {
    title: '写真',
    viewFullScreen: '全画面で表示',
    mapLabel: '撮影場所の地図',
    noPositionHint:
      '撮影時の位置がわからなかったため、地図には表示されません。',
    missingFile: '写真のファイルが見つかりません',
    saveToLibrary: '写真アプリに保存',
    savedToLibrary: '写真アプリに保存済み',
    libraryConfirmation: '写真アプリに保存しました',
    libraryDeniedTitle: '写真アプリに保存できません',
    delete: '写真を削除',
    deleteTitle: 'この写真を削除しますか？',
    deleteMessage:
      '写真とコメント、地図のピンが削除されます。この操作は取り消せません。',
    deleteSavedMessage:
      '写真とコメント、地図のピンがEkiwaから削除されます。写真アプリに保存した写真は残ります。',
    confirmDelete: '削除する',
    deleted: '写真を削除しました',
    notFoundTitle: '写真が見つかりません',
    notFoundMessage: '削除された可能性があります。記録はホームから開けます。',
  },
  failures: {
    commentTooLong: 'コメントが長すぎます。短くしてから保存してください。',
    photoCaptureFailed:
      '撮影できませんでした。空き容量を確認して、もう一度お試しください。',
    photoSaveFailed:
      '保存できませんでした。写真とコメントはこの画面に残っています。空き容量を増やして、もう一度お試しください。',
    photoLibraryDenied:
      '写真はEkiwaに残っています。コピーを保存するには、設定で写真の追加を許可してください。',
    photoLibrarySaveFailed:
      '写真アプリに保存できませんでした。空き容量を確認して、もう一度お試しください。',
  },
};
