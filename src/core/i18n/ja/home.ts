import type { home as english } from '../en/home';

export const home: typeof english = {
  formatFullLoop: (stationName) => `${stationName}から一周`,
  formatRange: (from, to) => `${from} → ${to}`,
  formatSingleStation: (stationName) => `${stationName}周辺`,
  abandoned: '中止',
  formatChangeLine: (lineName) => `${lineName}、路線を変更`,
  formatLockedLine: (lineName) => `${lineName}、ウォーク中は変更できません`,
  lineLocked: '路線は、ウォークを終了すると変更できます。',
  settings: '設定',
  emptyTitle: 'まだ記録がありません',
  emptyMessage:
    'どの駅からでも始められます。\n歩いて着いた駅で、スタンプが押されます。',
  firstWalkMessage: 'ウォークを終えると、ここに記録が並びます。',
  startWalk: 'ウォークを始める',
  pastWalks: 'これまでの記録',
  walking: { cw: '外回りでウォーク中', ccw: '内回りでウォーク中' },
  paused: '一時停止中',
  notRecording: '記録の状態を確認',
  elapsed: '経過時間',
  distance: '距離',
  map: '地図',
  openWalkHint: 'ウォークの地図を開きます',
  collectionTitle: 'コレクション',
  openCollection: 'スタンプコレクション',
  collectionEmptyMessage:
    'この路線で集めたスタンプがここに並びます。\nまずは、となりの駅まで歩いてみましょう。',
  formatCollectedCaption: (firstDate, count) => `${firstDate}・${count}回`,
  formatFirstCollected: (caption) => `初獲得 ${caption}`,
};
