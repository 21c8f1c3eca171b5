import { getStation } from '@/features/lines/domain/line-catalog';
import {
  getLoopShape,
  type LoopStop,
} from '@/features/lines/domain/loop-shape';
import {
  type Bounds,
  createBounds,
  createSquareBounds,
  hasOverlap,
  type Size,
} from '@/features/map/domain/bounds';
import { scalePoint } from '@/features/map/domain/camera';
import { getLastStationId, type WalkRecord } from '@/features/walk/domain/walk';

export const LOOP_STROKE_WIDTH = 12;
/** A walk with more stamps has only its two ends labelled. */
const MAX_FULLY_LABELED_STAMP_COUNT = 6;
/** Where the railway is flatter than this, a label has no side to stand on. */
const MIN_NORMAL_X = 0.55;
const LABEL_GAP = 14;
/** The height of a capital letter. */
const LABEL_HEIGHT = 9;
/** Per letter of the English name, which is wider than the Japanese one. */
const LETTER_WIDTH = 7;

function estimateLabelBounds(stop: LoopStop, scale: number): Bounds {
  const { x, y } = scalePoint(stop, scale);
  const width = getStation(stop.stationId).name.length * LETTER_WIDTH;
  const offsetX = -Math.sign(stop.normal.x) * (LABEL_GAP + width / 2);
  return createBounds({ x: x + offsetX, y }, { width, height: LABEL_HEIGHT });
}

/** The stations whose names fit inside the loop, clear of it and of each other. */
export function listLabeledStationIds(
  walk: WalkRecord,
  loopSize: Size
): string[] {
  const { heightM, outline, stops, widthM } = getLoopShape(walk.lineId);
  const scale = Math.min(
    (loopSize.width - 2 * LOOP_STROKE_WIDTH) / widthM,
    (loopSize.height - 2 * LOOP_STROKE_WIDTH) / heightM
  );
  const candidateIds =
    walk.stampedStationIds.length <= MAX_FULLY_LABELED_STAMP_COUNT
      ? walk.stampedStationIds
      : [walk.startStationId, getLastStationId(walk)];
  const obstacles = outline.map((point) =>
    createSquareBounds(scalePoint(point, scale), LOOP_STROKE_WIDTH / 2)
  );

  const labeledIds: string[] = [];
  for (const stop of stops) {
    if (
      !candidateIds.includes(stop.stationId) ||
      Math.abs(stop.normal.x) < MIN_NORMAL_X
    )
      continue;
    const bounds = estimateLabelBounds(stop, scale);
    if (obstacles.some((obstacle) => hasOverlap(obstacle, bounds))) continue;
    obstacles.push(bounds);
    labeledIds.push(stop.stationId);
  }
  return labeledIds;
}
