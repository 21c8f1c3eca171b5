export type StampFrame = 'notched' | 'circle' | 'square' | 'hexagon';

export const STAMP_CANVAS_SIZE = 600;

/** SVG path data of each frame's outer outline, in canvas coordinates. */
export const STAMP_FRAME_PATHS: Record<StampFrame, string> = {
  notched:
    'M42 40H558A34 34 0 0 0 592 74V526A34 34 0 0 0 558 560H42A34 34 0 0 0 8 526V74A34 34 0 0 0 42 40Z',
  circle: 'M9 300A291 291 0 1 1 591 300A291 291 0 1 1 9 300Z',
  square:
    'M78 20H522A58 58 0 0 1 580 78V522A58 58 0 0 1 522 580H78A58 58 0 0 1 20 522V78A58 58 0 0 1 78 20Z',
  hexagon: 'M125 22H475L595 300L475 578H125L5 300Z',
};
