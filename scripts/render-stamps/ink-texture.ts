import { STAMP_CANVAS_SIZE } from '../../src/features/stamps/domain/stamp-frame';
import { CHANNEL_COUNT, rasterizeSvg } from './svg-canvas';

/** Maps noise from 0 to 1, in steps of 0.05, to the share of ink removed. */
const SPECKLE_TABLE = '0 0 0 0 0 0 0 0 0 0 0 0.03 0.06 0.12 0.45 1 1 1 1 1 1';

function rasterizeFilter(primitives: string): Buffer {
  return rasterizeSvg(`
    <filter id="noise" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB">${primitives}</filter>
    <rect width="100%" height="100%" filter="url(#noise)"/>`);
}

function drawOpaqueNoise(frequency: number, seed: number, id: string): string {
  return `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2" seed="${seed}"/>
    <feComponentTransfer result="${id}"><feFuncA type="linear" slope="0" intercept="1"/></feComponentTransfer>`;
}

/** The red channel is the x offset and the green channel the y offset. */
export function createDisplacementMap(seed: number): Buffer {
  return rasterizeFilter(drawOpaqueNoise(0.11, seed, 'offsets'));
}

/** The red channel is the share of ink that does not reach the paper. */
export function createSpeckleMap(seed: number): Buffer {
  return rasterizeFilter(`
    ${drawOpaqueNoise(0.38, seed, 'grain')}
    ${drawOpaqueNoise(0.008, seed, 'pressure')}
    <feComposite in="grain" in2="pressure" operator="arithmetic" k2="0.62" k3="0.38"/>
    <feComponentTransfer><feFuncR type="table" tableValues="${SPECKLE_TABLE}"/></feComponentTransfer>`);
}

/** Returns one channel of a canvas pixel, from 0 to 1. */
export function getChannelValue(
  pixels: Buffer,
  x: number,
  y: number,
  channel: number
): number {
  const column = clampValue(x, 0, STAMP_CANVAS_SIZE - 1);
  const row = clampValue(y, 0, STAMP_CANVAS_SIZE - 1);
  const offset = (row * STAMP_CANVAS_SIZE + column) * CHANNEL_COUNT + channel;
  return (pixels[offset] ?? 0) / 255;
}

/** Like `getChannelValue`, with bilinear interpolation of `x` and `y`. */
export function sampleChannel(
  pixels: Buffer,
  x: number,
  y: number,
  channel: number
): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const weightX = x - left;
  const weightY = y - top;
  const upper =
    getChannelValue(pixels, left, top, channel) * (1 - weightX) +
    getChannelValue(pixels, left + 1, top, channel) * weightX;
  const lower =
    getChannelValue(pixels, left, top + 1, channel) * (1 - weightX) +
    getChannelValue(pixels, left + 1, top + 1, channel) * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
