import type { lines as english } from '../en/lines';

export const lines: typeof english = {
  pickerTitle: '路線を選ぶ',
  directions: { cw: '外回り', ccw: '内回り' },
  stationsUnit: '駅',
  formatStationCount: (count) => `${count}駅`,
  formatLength: (lengthKm) => `一周 約${lengthKm} km`,
  formatLineDirection: (lineName, direction) => `${lineName}・${direction}`,
};
