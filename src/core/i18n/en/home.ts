export const home = {
  formatFullLoop: (stationName: string): string =>
    `Full loop from ${stationName}`,
  formatRange: (from: string, to: string): string => `${from} to ${to}`,
  formatSingleStation: (stationName: string): string => `Around ${stationName}`,
  abandoned: 'Abandoned',
};
