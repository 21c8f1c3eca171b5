import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Ekiwa',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  dismiss: '閉じる',
  tryAgain: 'もう一度試す',
  loading: '読み込み中',
  goHome: 'ホームへ',
  openSettings: '設定を開く',
  unknownValue: '—',
  loadFailedTitle: '表示できませんでした',
  notFoundTitle: 'ページが見つかりません',
  notFoundMessage: 'リンクが古いようです。\n記録はホームから開けます。',
  recoveryTitle: '画面を表示できませんでした',
  recoveryMessage:
    'スタンプは保存されています。\nウォーク中の場合、記録も続いています。',
  units: {
    meters: 'm',
    kilometers: 'km',
    formatMinutes: (minutes) => `${minutes}分`,
    formatHours: (hours, minutes) => `${hours}時間${minutes}分`,
  },
  failures: {
    databaseOpenFailed:
      '記録を開けませんでした。データは変更されていません。空き容量を増やすか端末を再起動して、もう一度お試しください。',
    databaseVersionNewer:
      'この記録は新しいバージョンのEkiwaで保存されています。アプリを更新してください。データは変更されていません。',
    storageReadFailed:
      '記録を読み込めませんでした。データは失われていません。もう一度お試しください。',
    storageWriteFailed:
      '保存できませんでした。端末の空き容量を確認して、もう一度お試しください。これまでの記録は残っています。',
    preferencesWriteFailed:
      '設定を保存できませんでした。空き容量を確認して、もう一度お試しください。',
    shareFailed:
      '共有できませんでした。空き容量を確認して、もう一度お試しください。',
  },
};
