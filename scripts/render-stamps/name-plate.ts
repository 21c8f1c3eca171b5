import { STAMP_CANVAS_SIZE } from '../../src/features/stamps/domain/stamp-frame';
import type { Stamp } from './stamp-catalog';
import { drawText, type TextStyle } from './svg-text';

export interface Label {
  /** Drawn under the frame border and the ink texture. */
  background: string;
  /** Drawn over the ink texture, which would clog small glyphs. */
  lettering: string;
}

function drawPlate(topY: number): string {
  return `<rect x="-10" y="${topY - 2}" width="${STAMP_CANVAS_SIZE + 20}" height="${STAMP_CANVAS_SIZE}" stroke="white" stroke-width="4"/>`;
}

function getJapaneseNameStyle(nameJa: string, fontSize: number): TextStyle {
  const letterSpacing = nameJa.length === 2 ? 0.2 : 0;
  return { fontFamily: 'Kaisei Decol', fontSize, letterSpacing };
}

/** Japanese name on the left; Latin name and English title on the right. */
export function drawSplitPlate(stamp: Stamp, topY: number): Label {
  const latinColumn = { centerX: 425, maxWidth: 208 };
  return {
    background: drawPlate(topY),
    lettering: [
      drawText(stamp.nameJa, {
        ...getJapaneseNameStyle(stamp.nameJa, 67),
        centerX: 182,
        centerY: topY + 43,
        maxWidth: 208,
      }),
      `<path d="M303 ${topY + 16}v57" stroke="white" stroke-width="2.6" stroke-linecap="round"/>`,
      drawText(stamp.name.toUpperCase(), {
        ...latinColumn,
        centerY: topY + 31,
        fontSize: 31,
        letterSpacing: 0.06,
      }),
      drawText(stamp.title, {
        ...latinColumn,
        centerY: topY + 64,
        fontSize: 21,
      }),
    ].join(''),
  };
}

/** Japanese name above the Latin name. */
export function drawStackedPlate(
  stamp: Stamp,
  maxWidths: { nameJa: number; name: number }
): Label {
  const centerX = STAMP_CANVAS_SIZE / 2;
  return {
    background: drawPlate(460),
    lettering: [
      drawText(stamp.nameJa, {
        ...getJapaneseNameStyle(stamp.nameJa, 59),
        centerX,
        centerY: 495,
        maxWidth: maxWidths.nameJa,
      }),
      drawText(stamp.name.toUpperCase(), {
        centerX,
        centerY: 539,
        maxWidth: maxWidths.name,
        fontSize: 22,
        letterSpacing: 0.07,
      }),
    ].join(''),
  };
}
