import type { home as english } from '../en/home';

export const home: typeof english = {
  formatFullLoop: (stationName) => `${stationName}から一周`,
  formatRange: (from, to) => `${from} → ${to}`,
  formatSingleStation: (stationName) => `${stationName}周辺`,
  abandoned: '中止',
};
