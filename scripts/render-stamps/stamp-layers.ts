import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import {
  STAMP_CANVAS_SIZE,
  STAMP_FRAME_PATHS,
} from '../../src/features/stamps/domain/stamp-frame';
import { drawSplitPlate, drawStackedPlate, type Label } from './name-plate';
import type { Stamp } from './stamp-catalog';
import {
  drawArcTitle,
  drawBannerTitle,
  drawHorizontalTitle,
  drawVerticalTitle,
} from './title-label';

/** SVG markup in which black is ink and white is bare paper. */
export interface StampLayers {
  artwork: string;
  lettering: string;
}

/** Innermost first. Each band covers `inset` px inward from the outline. */
const BORDER_BANDS = [
  { inset: 23, color: 'black' },
  { inset: 19, color: 'white' },
  { inset: 12, color: 'black' },
];

function drawLabels(stamp: Stamp): Label[] {
  switch (stamp.frame) {
    case 'notched':
      return [drawHorizontalTitle(stamp), drawSplitPlate(stamp, 450)];
    case 'square':
      return [drawVerticalTitle(stamp), drawSplitPlate(stamp, 470)];
    case 'circle':
      return [
        drawArcTitle(stamp),
        drawStackedPlate(stamp, { nameJa: 264, name: 172 }),
      ];
    case 'hexagon':
      return [
        drawBannerTitle(stamp),
        drawStackedPlate(stamp, { nameJa: 336, name: 290 }),
      ];
  }
}

/** Rasterized separately: resvg silently skips an invalid embedded SVG. */
function rasterizeScene(scenePath: string): Buffer {
  return new Resvg(readFileSync(scenePath), {
    fitTo: { mode: 'width', value: STAMP_CANVAS_SIZE },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

export function drawStampLayers(stamp: Stamp): StampLayers {
  const outline = STAMP_FRAME_PATHS[stamp.frame];
  const labels = drawLabels(stamp);
  const sceneBase64 = rasterizeScene(stamp.scenePath).toString('base64');
  const border = BORDER_BANDS.map(
    ({ inset, color }) =>
      `<path d="${outline}" fill="none" stroke="${color}" stroke-width="${inset * 2}"/>`
  );
  return {
    artwork: `<rect width="100%" height="100%" fill="white"/>
      <clipPath id="outline"><path d="${outline}"/></clipPath>
      <g clip-path="url(#outline)">
        <image width="${STAMP_CANVAS_SIZE}" height="${STAMP_CANVAS_SIZE}" href="data:image/png;base64,${sceneBase64}"/>
        ${labels.map((label) => label.background).join('')}
        ${border.join('')}
      </g>`,
    lettering: labels.map((label) => label.lettering).join(''),
  };
}
