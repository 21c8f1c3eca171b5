import type { PlanarPoint } from '@/core/geo/projection';
import type { LineId } from '@/features/lines/domain/line';
import { getLoopShape } from '@/features/lines/domain/loop-shape';
import {
  getMissingStampCount,
  type WalkRecord,
} from '@/features/walk/domain/walk';

import { listLabeledStationIds } from './share-labels';

export const SHARE_IMAGE_SIZE_PX = { widthPx: 1080, heightPx: 1350 };
/** The card is laid out in points at half the image's size on every device. */
export const SHARE_CARD_SIZE = { width: 540, height: 675 };
/** The part of the card between its title and its totals. */
export const ARTWORK_SIZE = { width: 492, height: 424 };

const CAPTION_HEIGHT = 26;
const MAX_CAPTIONED_STAMP_COUNT = 12;
const MAX_COLUMN_COUNT = 5;
const MAX_CELL_SIZE = 230;
const MIN_LOOP_WIDTH = 216;

/** A grid with a centred opening for the loop. The other cells hold stamps. */
interface Frame {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly openingColumnCount: number;
  readonly openingRowCount: number;
  /** The start station's stamp sits inside the loop. */
  readonly hasCenterStamp: boolean;
}

/** Each frame has exactly one position per station of its line. */
const FRAMES: Record<LineId, Frame> = {
  yamanote: {
    columnCount: 7,
    rowCount: 6,
    openingColumnCount: 3,
    openingRowCount: 4,
    hasCenterStamp: false,
  },
  'osaka-loop': {
    columnCount: 6,
    rowCount: 5,
    openingColumnCount: 4,
    openingRowCount: 3,
    hasCenterStamp: true,
  },
};
/** In cells. The loop's widest part lies east of its bounds' centre. */
const CENTER_STAMP = { offsetX: 0.3, size: 1.25 };

/** Positions are centres, in points from the artwork's top left corner. */
export interface StampPlacement extends PlanarPoint {
  readonly stationId: string;
  readonly cellSize: number;
}

export interface ShareLayout {
  readonly loop: PlanarPoint & {
    readonly width: number;
    readonly height: number;
  };
  readonly stamps: readonly StampPlacement[];
  /** Whether there is room for a time below each stamp. */
  readonly hasCaptions: boolean;
  readonly labeledStationIds: readonly string[];
}

const CENTER = { x: ARTWORK_SIZE.width / 2, y: ARTWORK_SIZE.height / 2 };

/** Offsets of `count` adjacent cells from their common centre, in cells. */
function listCenteredOffsets(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index - (count - 1) / 2);
}

function sortByAngle<Point extends PlanarPoint>(
  points: readonly Point[]
): Point[] {
  return [...points].sort(
    (first, second) =>
      Math.atan2(first.x, first.y) - Math.atan2(second.x, second.y)
  );
}

/** Every stamp of the line, each on the side of the loop where its station is. */
function createFrameLayout({
  lineId,
  startStationId,
}: WalkRecord): ShareLayout {
  const frame = FRAMES[lineId];
  const cellSize = Math.min(
    ARTWORK_SIZE.width / frame.columnCount,
    ARTWORK_SIZE.height / frame.rowCount
  );
  const cells = sortByAngle(
    listCenteredOffsets(frame.columnCount)
      .flatMap((x) =>
        listCenteredOffsets(frame.rowCount).map((y) => ({ x, y }))
      )
      .filter(
        ({ x, y }) =>
          Math.abs(x) > frame.openingColumnCount / 2 ||
          Math.abs(y) > frame.openingRowCount / 2
      )
  );
  const { stops, widthM, heightM } = getLoopShape(lineId);
  const framedStops = sortByAngle(
    stops
      .filter(
        ({ stationId }) => !frame.hasCenterStamp || stationId !== startStationId
      )
      .map(({ stationId, x, y }) => ({
        stationId,
        x: x - widthM / 2,
        y: y - heightM / 2,
      }))
  );

  const stamps = framedStops.flatMap(({ stationId }, index) => {
    const cell = cells[index];
    return cell
      ? {
          stationId,
          cellSize,
          x: CENTER.x + cell.x * cellSize,
          y: CENTER.y + cell.y * cellSize,
        }
      : [];
  });
  if (frame.hasCenterStamp) {
    stamps.push({
      stationId: startStationId,
      cellSize: CENTER_STAMP.size * cellSize,
      x: CENTER.x + CENTER_STAMP.offsetX * cellSize,
      y: CENTER.y,
    });
  }
  return {
    loop: {
      ...CENTER,
      width: frame.openingColumnCount * cellSize,
      height: frame.openingRowCount * cellSize,
    },
    stamps,
    hasCaptions: false,
    labeledStationIds: [],
  };
}

/** The collected stamps in arrival order, as large as fits beside the loop. */
function createSideLayout(walk: WalkRecord): ShareLayout {
  const { stampedStationIds } = walk;
  const stampCount = stampedStationIds.length;
  const hasCaptions = stampCount <= MAX_CAPTIONED_STAMP_COUNT;
  const captionHeight = hasCaptions ? CAPTION_HEIGHT : 0;
  const gridWidth = ARTWORK_SIZE.width - MIN_LOOP_WIDTH;

  const cellSizes = Array.from({ length: MAX_COLUMN_COUNT }, (_, index) =>
    Math.min(
      MAX_CELL_SIZE,
      gridWidth / (index + 1),
      ARTWORK_SIZE.height / Math.ceil(stampCount / (index + 1)) - captionHeight
    )
  );
  const cellSize = Math.max(...cellSizes);
  const columnCount = cellSizes.indexOf(cellSize) + 1;
  const rowCount = Math.ceil(stampCount / columnCount);
  const rowHeight = cellSize + captionHeight;
  const loopWidth = ARTWORK_SIZE.width - columnCount * cellSize;
  const loopSize = { width: loopWidth, height: ARTWORK_SIZE.height };
  const top = CENTER.y - (rowCount * rowHeight) / 2;

  return {
    loop: { x: loopWidth / 2, y: CENTER.y, ...loopSize },
    stamps: stampedStationIds.map((stationId, index) => {
      const rowIndex = Math.floor(index / columnCount);
      // A last row that is not full is centred.
      const emptyCellCount = Math.max(
        0,
        (rowIndex + 1) * columnCount - stampCount
      );
      const column = (index % columnCount) + emptyCellCount / 2;
      return {
        stationId,
        cellSize,
        x: loopWidth + column * cellSize + cellSize / 2,
        y: top + rowIndex * rowHeight + cellSize / 2,
      };
    }),
    hasCaptions,
    labeledStationIds: listLabeledStationIds(walk, loopSize),
  };
}

export function createShareLayout(walk: WalkRecord): ShareLayout {
  return getMissingStampCount(walk) === 0
    ? createFrameLayout(walk)
    : createSideLayout(walk);
}
