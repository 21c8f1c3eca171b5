import type { Language } from '@/core/i18n/dictionary';
import type { Station } from '@/features/lines/domain/line';

import designRecords from '../data/stamp-designs.json';
import type { StampFrame } from './stamp-frame';

const MAX_TILT_DEGREES = 4;

interface StampDesign {
  readonly frame: StampFrame;
  readonly note: string;
  readonly noteJa: string;
}

export interface StampText {
  readonly title: string;
  /** The title in the other language. */
  readonly alternateTitle: string;
  readonly note: string;
}

const DESIGNS = designRecords as Record<string, StampDesign>;

export function getStampDesign(station: Station): StampDesign {
  const design = DESIGNS[station.id];
  if (design === undefined) {
    throw new Error(`No stamp design for stationId "${station.id}"`);
  }
  return design;
}

export function getStampText(station: Station, language: Language): StampText {
  const { stampTitle, stampTitleJa } = station;
  const { note, noteJa } = getStampDesign(station);
  return language === 'ja'
    ? { title: stampTitleJa, alternateTitle: stampTitle, note: noteJa }
    : { title: stampTitle, alternateTitle: stampTitleJa, note };
}

/** Irregular between neighbours, and constant for a station. */
export function getStampTiltDegrees(station: Station): number {
  return Math.sin((station.order + 1) ** 2 * 5) * MAX_TILT_DEGREES;
}
