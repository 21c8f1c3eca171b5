import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  backUp: 'バックアップを作成',
  backUpDetail: '記録と写真を1つのファイルに保存',
  restore: 'バックアップから復元',
  restoreDetail: 'ファイルの記録をこの端末に追加',
  noWalks: 'まだ記録がありません',
  unavailableWhileRecording:
    'ウォークの記録中はバックアップと復元ができません。一時停止するか終了してください。',
  runningTitles: { backup: 'バックアップを作成中', restore: '復元中' },
  runningMessage:
    'Ekiwaを開いたままお待ちください。キャンセルしてもデータは変更されません。',
  phases: {
    collecting: '記録をまとめています',
    compressing: 'ファイルを作成しています',
    opening: 'ファイルを開いています',
    extracting: '展開しています',
    validating: '記録と写真を確認しています',
    inserting: '記録を追加しています',
  },
  cancelling: 'キャンセルしています…',
  formatPercent: (percent) => `${percent}%`,
  readyTitle: '保存の準備ができました',
  readyMessage:
    'この端末以外の場所に保存してください。ファイルには歩いた軌跡と写真が含まれ、受け取った人は誰でも開けます。',
  formatMissingPhotos: (count) =>
    `${count}枚の写真は画像が端末に見つからないため、コメントと位置のみ保存しました。`,
  share: '保存・共有',
  done: '完了',
  formatRestoredTitle: (count) => `${count}件の記録を復元しました`,
  restoredMessage: '記録とスタンプはホームから確認できます。',
  nothingNewTitle: '新しい記録はありません',
  nothingNewMessage:
    'このバックアップの記録は、すべてこの端末にあります。データは変更されていません。',
  metrics: {
    formatWalks: () => '記録',
    formatPhotos: () => '写真',
    size: 'サイズ',
    existingWalks: '保存済み',
  },
  megabytes: 'MB',
  gigabytes: 'GB',
  failures: {
    transferWhileRecording:
      'ウォークを記録中です。一時停止するか終了してから、もう一度お試しください。',
    backupFailed:
      'バックアップを作成できませんでした。記録は変更されていません。もう一度お試しください。',
    backupStorageFull:
      '空き容量が足りません。バックアップには、Ekiwaの写真と同じくらいの空き容量が必要です。',
    restoreFailed:
      '復元できませんでした。データは変更されていません。もう一度お試しください。',
    restoreStorageFull:
      '空き容量が足りません。復元にはファイルサイズの2倍以上の空き容量が必要です。データは変更されていません。',
    backupUnreadable:
      'ファイルを開けませんでした。クラウド上のファイルは、先に端末へダウンロードしてください。データは変更されていません。',
    backupForeign:
      'Ekiwaのバックアップではありません。「バックアップを作成」で保存したZIPファイルを選んでください。データは変更されていません。',
    backupTruncated:
      'ファイルが途中で切れています。もう一度端末にコピーしてください。データは変更されていません。',
    backupNewer:
      '新しいバージョンのEkiwaで作成されたバックアップです。アプリを更新してから復元してください。データは変更されていません。',
    backupOversized:
      'バックアップが大きすぎます。上限は合計200GB、20万ファイル、記録1件の軌跡50MBです。データは変更されていません。',
    backupEncrypted:
      'パスワード付きのZIPファイルは復元できません。パスワードなしで圧縮し直してください。データは変更されていません。',
    backupIncomplete:
      'バックアップ内の記録または写真が欠けています。元のファイルでお試しください。データは変更されていません。',
    backupPhotoDamaged:
      'バックアップ内の写真が破損しているか、編集されています。別のコピーでお試しください。データは変更されていません。',
    backupDamaged:
      'バックアップが破損しているため読み込めません。別のコピーでお試しください。データは変更されていません。',
  },
};
