import type { history as english } from '../en/history';

export const history: typeof english = {
  notFoundTitle: '記録が見つかりません',
  notFoundMessage:
    '削除された可能性があります。ほかの記録はホームから開けます。',
  formatDateRange: (from, to) => `${from.date}〜${to.shortDate}`,
  headline: {
    fullLoop: '一周達成',
    settingOff: 'いざ出発',
    shortWalk: 'ひと歩き',
    formatLoopDetail: (stampCount, stationName) =>
      `${stationName}から${stampCount}駅`,
    formatOneLine: (title, distance) => `${title} ${distance}`,
  },
  status: {
    active: 'ウォーク中',
    paused: '一時停止中',
    finished: '終了',
    abandoned: '中止',
    formatNextStation: (stationName) => `次は${stationName}`,
    backToMap: '地図に戻る',
    abandonedDetail: 'ここまでの記録は残っています。また別の日に歩きましょう。',
    shortWalkTitle: '一周も、まずは一歩から',
    formatShortWalkDetail: (stationName) => `次はとなりの${stationName}まで。`,
  },
  totals: {
    totalTime: '合計時間',
    movingTime: '移動時間',
    distance: '距離',
    steps: '歩数',
  },
  map: {
    label: 'このウォークの地図',
    open: '地図を全画面で開く',
    showWholeWalk: 'ルート全体を表示',
  },
  timeline: {
    title: 'タイムライン',
    formatSegmentCount: (count) => `${count}区間`,
    formatDay: (dayNumber) => `${dayNumber}日目`,
    formatPause: (duration) => `うち一時停止 ${duration}`,
    formatFinalPause: (duration) => `一時停止 ${duration}`,
    formatPhotosOnTheWay: (count, stationName) =>
      `${stationName}へ向かう途中の写真 ${count}枚`,
  },
  gallery: {
    title: '写真',
    empty:
      '写真はありません。ウォーク中に撮った写真は、撮影した場所とともにここに並びます。',
  },
  share: {
    title: '記録を共有',
    previewLabel: '共有する画像のプレビュー',
    imageButton: '画像を共有',
    imageNote: '画像には、歩いた軌跡は含まれません。',
    gpxButton: 'GPXファイルを書き出す',
    gpxNote:
      'GPXはほかの地図アプリで使えます。\n正確な軌跡と時刻、写真のコメントを含みます。',
    appNameJa: '駅輪',
    formatCaption: (lineName, walkTitle) => `${lineName}・${walkTitle}`,
    formatTrackName: (lineName, date) => `${lineName}ウォーク ${date}`,
  },
  deletion: {
    button: '記録を削除',
    title: 'この記録を削除しますか？',
    formatMessage: (stampCount, photoCount) =>
      photoCount === 0
        ? `軌跡とスタンプ${stampCount}個が削除されます。この操作は取り消せません。`
        : `軌跡、スタンプ${stampCount}個、写真${photoCount}枚が削除されます。この操作は取り消せません。写真アプリに保存したコピーは残ります。`,
    inProgressNote: 'このウォークは進行中です。削除すると記録も止まります。',
    confirm: '削除する',
    keep: '削除しない',
    deleted: '記録を削除しました',
  },
  failures: {
    shareImageFailed:
      '画像を作成できませんでした。空き容量を確認して、もう一度お試しください。',
    walkDeleted: 'この記録は削除されています。',
  },
};
