export const lines = {
  pickerTitle: 'Choose a line',
  directions: { cw: 'Clockwise', ccw: 'Counter-clockwise' },
  stationsUnit: 'stations',
  formatStationCount: (count: number): string =>
    count === 1 ? '1 station' : `${count} stations`,
  formatLength: (lengthKm: number): string => `About ${lengthKm} km`,
  formatLineDirection: (lineName: string, direction: string): string =>
    `${lineName} · ${direction.toLowerCase()}`,
};
