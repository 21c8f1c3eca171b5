export const map = {
  attribution: '© OpenStreetMap contributors',
  formatPinLabel: (photoCount: number, stationName: string): string =>
    photoCount === 1
      ? `Photo near ${stationName}`
      : `${photoCount} photos near ${stationName}`,
};
