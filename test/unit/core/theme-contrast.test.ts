import { THEMES } from '@/core/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ON_FILL = [
  ['textPrimary', 'surface'],
  ['textPrimary', 'surfaceSecondary'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceSecondary'],
  ['textSecondary', 'selection'],
  ['accent', 'surface'],
  ['accent', 'selection'],
  ['danger', 'surface'],
  ['warning', 'surface'],
  ['textOnAccent', 'accent'],
  ['textOnAccent', 'danger'],
  ['textOnLine', 'line'],
];

test.each(Object.values(THEMES).flatMap((themes) => Object.values(themes)))(
  'text has a contrast of 4.5 in the $scheme theme of $lineId',
  ({ colors }) => {
    const failingPairs = TEXT_ON_FILL.filter(
      ([text, fill]) =>
        getContrast(colors[text], colors[fill]) < MIN_TEXT_CONTRAST
    );

    expect(failingPairs).toEqual([]);
  }
);
