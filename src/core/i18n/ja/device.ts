import type { device as english } from '../en/device';

export const device: typeof english = {
  notificationChannel: {
    name: 'スタンプとリマインダー',
    description:
      '駅への到着、スタンプの押し忘れ、一時停止中のウォークのお知らせ',
  },
};
