const MIN_CELL_PT = 36;
const ROUND_MULTIPLIERS = [1, 2, 5];

/** The smallest round distance (1, 2, 5, 10, 20 ...) that makes a legible cell. */
export function getGridSpacingM(scale: number): number {
  const minSpacingM = MIN_CELL_PT / scale;
  const magnitude = 10 ** Math.floor(Math.log10(minSpacingM));
  const multiplier = ROUND_MULTIPLIERS.find(
    (candidate) => candidate * magnitude >= minSpacingM
  );
  return (multiplier ?? 10) * magnitude;
}
