import { measureSvgWidth } from './svg-canvas';

export interface TextStyle {
  fontSize: number;
  fontFamily?: 'Kaisei Decol' | 'Zen Maru Gothic';
  /** In em, so that it shrinks with `fontSize`. */
  letterSpacing?: number;
  fill?: 'black' | 'white';
}

export interface TextSlot extends TextStyle {
  centerX: number;
  centerY: number;
  maxWidth: number;
}

/** Distance from the visual centre of a line of text to its baseline, in em. */
const BASELINE_OFFSET = 0.37;
/** Thickens glyphs so that hairlines survive the ink texture, in em. */
const GLYPH_STROKE_WIDTH = 0.018;

export function escapeXml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function formatTextAttributes({
  fontSize,
  fontFamily = 'Zen Maru Gothic',
  letterSpacing = 0,
  fill = 'white',
}: TextStyle): string {
  return `font-family="${fontFamily}" font-weight="700" font-size="${fontSize}" letter-spacing="${letterSpacing * fontSize}" fill="${fill}" stroke="${fill}" stroke-width="${fontSize * GLYPH_STROKE_WIDTH}" stroke-linejoin="round" text-anchor="middle"`;
}

export function measureTextWidth(text: string, style: TextStyle): number {
  return measureSvgWidth(
    `<text ${formatTextAttributes(style)}>${escapeXml(text)}</text>`
  );
}

export function fitTextStyle(
  text: string,
  style: TextStyle,
  maxWidth: number
): TextStyle {
  const scale = Math.min(1, maxWidth / measureTextWidth(text, style));
  return { ...style, fontSize: style.fontSize * scale };
}

export function drawText(text: string, slot: TextSlot): string {
  const style = fitTextStyle(text, slot, slot.maxWidth);
  const baselineY = slot.centerY + style.fontSize * BASELINE_OFFSET;
  return `<text x="${slot.centerX}" y="${baselineY}" ${formatTextAttributes(style)}>${escapeXml(text)}</text>`;
}
