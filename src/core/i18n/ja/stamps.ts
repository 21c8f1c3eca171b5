import type { stamps as english } from '../en/stamps';

export const stamps: typeof english = {
  title: 'スタンプ',
  next: '次の駅',
  notCollected: '未獲得',
  addedByWalker: '手動で追加',
  formatCount: (count, total) => `${count} / ${total}`,
  formatStampCount: (count, total) => `スタンプ ${count} / ${total}`,
  formatStampLabel: (stationName) => `${stationName}のスタンプ`,
  formatUncollectedHint: (stationName) =>
    `${stationName}駅まで歩くと、\nスタンプが押されます。`,
  keepWalking: 'ウォークを続ける',
  continue: '次へ',
  formatArrivedAt: (time) => `${time} 到着`,
  formatNewStampCount: (count) => `新しいスタンプ ${count}個`,
  formatArrivalAnnouncement: (stationNames) =>
    `${stationNames.join('、')}のスタンプを獲得しました`,
  loopClosedTitle: '一周達成！',
  formatBackAt: (stationName) => `${stationName}にゴール`,
  formatLoopClosedMessage: (lineName) =>
    `${lineName}をぐるりと歩き切りました。\nおつかれさまでした。`,
  seeResult: '記録を見る',
};
