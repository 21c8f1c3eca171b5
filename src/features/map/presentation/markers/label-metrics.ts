import { typography } from '@/core/theme/tokens';

import type { Size } from '../../domain/bounds';
import type { DetailLevel } from '../../domain/station-markers';

export const LABEL_VARIANTS = {
  street: 'labelMediumStrong',
  district: 'labelSmall',
  loop: 'attribution',
} as const satisfies Record<DetailLevel, keyof typeof typography>;

export const LABEL_PADDING_PT = 6;
/** Larger labels would cover the map. Each screen also names its stations. */
export const MAX_LABEL_FONT_SCALE = 1.3;

const LATIN_ADVANCE_EM = 0.6;
const JAPANESE_PATTERN = /[\u3000-\u9fff]/;

/** An estimate, since layout needs every size before any label renders. */
export function estimateLabelSize({
  name,
  detailLevel,
  fontScale,
}: {
  readonly name: string;
  readonly detailLevel: DetailLevel;
  readonly fontScale: number;
}): Size {
  const { fontSize, lineHeight } = typography[LABEL_VARIANTS[detailLevel]];
  const textScale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const advanceEm = JAPANESE_PATTERN.test(name) ? 1 : LATIN_ADVANCE_EM;
  return {
    width:
      name.length * advanceEm * fontSize * textScale + 2 * LABEL_PADDING_PT,
    height: lineHeight * textScale,
  };
}
