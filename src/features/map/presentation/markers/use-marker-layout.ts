import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { projectCoordinates } from '@/core/geo/projection';
import { useTranslation } from '@/core/i18n/translation-context';

import {
  type Bounds,
  createSquareBounds,
  expandBounds,
  hasOverlap,
  type Size,
} from '../../domain/bounds';
import {
  type Camera,
  getCameraBounds,
  getLineOrigin,
  quantizeScale,
  scalePoint,
} from '../../domain/camera';
import type { MapScene } from '../../domain/map-scene';
import { groupPhotoPins, type PhotoPin } from '../../domain/photo-pins';
import {
  placeStationLabels,
  type StationLabel,
} from '../../domain/station-labels';
import {
  createStationMarkers,
  type DetailLevel,
  getDetailLevel,
  type StationMarker,
} from '../../domain/station-markers';
import { WALKER_DIAMETER_PT } from './_walker-marker';
import { estimateLabelSize } from './label-metrics';

/** Pins this far outside the visible area are mounted, ready for a pan. */
const PIN_OVERSCAN_PT = 240;

const CREDITS_SIZE_PT = { width: 190, height: 48 };

export interface MarkerLayoutInput {
  readonly scene: MapScene;
  /** Centred on the visible area. */
  readonly camera: Camera;
  readonly visibleSize: Size;
}

interface MarkerLayout {
  readonly detailLevel: DetailLevel;
  readonly stations: readonly StationMarker[];
  readonly labels: readonly StationLabel[];
  readonly pins: readonly PhotoPin[];
}

/** The attribution, with the scale bar or logo, lies below the visible area. */
function getCreditsBounds({ left, bottom }: Bounds): Bounds {
  const { width, height } = CREDITS_SIZE_PT;
  return { left, top: bottom, right: left + width, bottom: bottom + height };
}

/** Neither depends on the camera's position, so a pan or a fix reuses both. */
function useStationsAndPins(
  { lineId, stampedStationIds, nextStationId, photos }: MapScene,
  scale: number
): { readonly stations: StationMarker[]; readonly allPins: PhotoPin[] } {
  const stations = useMemo(
    () =>
      createStationMarkers({ lineId, stampedStationIds, nextStationId }, scale),
    [lineId, stampedStationIds, nextStationId, scale]
  );
  const allPins = useMemo(
    () =>
      groupPhotoPins({
        photos,
        markers: stations,
        origin: getLineOrigin(lineId),
        scale,
      }),
    [photos, stations, lineId, scale]
  );
  return { stations, allPins };
}

export function useMarkerLayout({
  scene,
  camera,
  visibleSize,
}: MarkerLayoutInput): MarkerLayout {
  const { lineId, walker } = scene;
  const { getName } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const origin = getLineOrigin(lineId);
  const scale = quantizeScale(camera.scale);
  const detailLevel = getDetailLevel(scale);

  const { stations, allPins } = useStationsAndPins(scene, scale);

  // The layout is at the quantized scale, so the visible area shrinks with it.
  const visibleBounds = getCameraBounds(
    { ...camera, scale },
    {
      width: (visibleSize.width * scale) / camera.scale,
      height: (visibleSize.height * scale) / camera.scale,
    }
  );
  const mountedBounds = expandBounds(visibleBounds, PIN_OVERSCAN_PT);
  const pins = allPins.filter(({ bounds }) =>
    hasOverlap(mountedBounds, bounds)
  );

  const walkerPoint =
    walker && scalePoint(projectCoordinates(walker, origin), scale);
  const labels = placeStationLabels({
    markers: stations,
    detailLevel,
    measureLabel: (station) =>
      estimateLabelSize({ name: getName(station), detailLevel, fontScale }),
    obstacles: [
      getCreditsBounds(visibleBounds),
      ...pins.map(({ bounds }) => bounds),
      ...(walkerPoint
        ? [createSquareBounds(walkerPoint, WALKER_DIAMETER_PT)]
        : []),
    ],
    visibleBounds,
    walkerPoint,
  });

  return { detailLevel, stations, labels, pins };
}
