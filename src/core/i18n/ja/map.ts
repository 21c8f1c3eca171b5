import type { map as english } from '../en/map';

export const map: typeof english = {
  attribution: '© OpenStreetMap contributors',
  formatPinLabel: (photoCount, stationName) =>
    photoCount === 1
      ? `${stationName}付近の写真`
      : `${stationName}付近の写真${photoCount}枚`,
};
