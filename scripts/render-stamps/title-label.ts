import { STAMP_CANVAS_SIZE } from '../../src/features/stamps/domain/stamp-frame';
import type { Label } from './name-plate';
import type { Stamp } from './stamp-catalog';
import {
  drawText,
  escapeXml,
  fitTextStyle,
  formatTextAttributes,
  measureTextWidth,
  type TextStyle,
} from './svg-text';

const CENTER_X = STAMP_CANVAS_SIZE / 2;
const BOX_THICKNESS = 56;
const BOX_TEXT_STYLE: TextStyle = { fontSize: 27, fill: 'black' };
const VERTICAL_GLYPH_PITCH = 30;

function drawBox(x: number, y: number, width: number, height: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="11" fill="white"/>
    <rect x="${x + 6}" y="${y + 6}" width="${width - 12}" height="${height - 12}" rx="6" fill="none" stroke="black" stroke-width="3.4"/>`;
}

function formatBilingualTitle(stamp: Stamp): string {
  return `${stamp.titleJa}・${stamp.title}`;
}

export function drawHorizontalTitle({ titleJa }: Stamp): Label {
  const style = { ...BOX_TEXT_STYLE, letterSpacing: 0.06 };
  const maxWidth = 228;
  const width = Math.min(measureTextWidth(titleJa, style), maxWidth) + 38;
  return {
    background: drawBox(CENTER_X - width / 2, 69, width, BOX_THICKNESS),
    lettering: drawText(titleJa, {
      ...style,
      centerX: CENTER_X,
      centerY: 97,
      maxWidth,
    }),
  };
}

export function drawVerticalTitle({ titleJa }: Stamp): Label {
  const glyphs = Array.from(titleJa);
  const height = glyphs.length * VERTICAL_GLYPH_PITCH + 26;
  return {
    background: drawBox(60, 61, BOX_THICKNESS, height),
    lettering: glyphs
      .map((glyph, index) =>
        drawText(glyph, {
          ...BOX_TEXT_STYLE,
          centerX: 88,
          centerY: 89 + index * VERTICAL_GLYPH_PITCH,
          maxWidth: VERTICAL_GLYPH_PITCH,
        })
      )
      .join(''),
  };
}

export function drawBannerTitle(stamp: Stamp): Label {
  return {
    background: `<rect width="${STAMP_CANVAS_SIZE}" height="82" stroke="white" stroke-width="4"/>`,
    lettering: drawText(formatBilingualTitle(stamp), {
      centerX: CENTER_X,
      centerY: 60,
      maxWidth: 304,
      fontSize: 21,
    }),
  };
}

export function drawArcTitle(stamp: Stamp): Label {
  const title = formatBilingualTitle(stamp);
  const style = fitTextStyle(title, { fontSize: 23, letterSpacing: 0.04 }, 460);
  const band =
    'd="M93 156A252 252 0 0 1 507 156" fill="none" stroke-linecap="round"';
  return {
    background: `<path ${band} stroke="white" stroke-width="60"/>
      <path ${band} stroke="black" stroke-width="52"/>`,
    lettering: `<path id="title-baseline" d="M58 300A242 242 0 0 1 542 300" fill="none"/>
      <text ${formatTextAttributes(style)}><textPath href="#title-baseline" startOffset="50%">${escapeXml(title)}</textPath></text>`,
  };
}
