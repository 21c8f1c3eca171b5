import { Fragment, memo, type ReactNode, useMemo } from 'react';
import { Circle } from 'react-native-maps';

import { useTheme } from '@/core/theme/theme-scope';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import {
  ARRIVAL_RADIUS_M,
  getArrivalPoints,
} from '@/features/lines/domain/station-distance';

import type { MapScene } from '../../domain/map-scene';
import { getDetailLevel } from '../../domain/station-markers';
import { createStrokes, getArrivalFillColor } from '../strokes';
import { GooglePolyline } from './_google-polyline';
import { convertToLatLng } from './lat-lng';

const Z_INDEXES = {
  railway: 1,
  railwayDashes: 2,
  arrivalCircle: 3,
  trackCasing: 4,
  track: 5,
  routeCasing: 6,
  route: 7,
};

const ArrivalCircles = memo(function ArrivalCircles({
  stationId,
}: {
  readonly stationId: string;
}): ReactNode {
  const theme = useTheme();
  const { color, widthPt } = createStrokes(theme, 'street').arrivalCircle;
  return getArrivalPoints(getStation(stationId)).map((point, index) => (
    <Circle
      key={index}
      center={convertToLatLng(point)}
      radius={ARRIVAL_RADIUS_M}
      fillColor={getArrivalFillColor(theme)}
      strokeColor={color}
      strokeWidth={widthPt}
      zIndex={Z_INDEXES.arrivalCircle}
    />
  ));
});

interface OverlaysProps {
  readonly scene: MapScene;
  /** Quantized, since each change rebuilds the dashed lines. */
  readonly scale: number;
}

export function Overlays({ scene, scale }: OverlaysProps): ReactNode {
  const { lineId, nextStationId, track, route } = scene;
  const { railway } = getLine(lineId);
  const theme = useTheme();
  const detailLevel = getDetailLevel(scale);
  const strokes = useMemo(
    () => createStrokes(theme, detailLevel),
    [theme, detailLevel]
  );

  return (
    <>
      <GooglePolyline
        points={railway}
        stroke={strokes.railway}
        zIndex={Z_INDEXES.railway}
      />
      <GooglePolyline
        points={railway}
        stroke={strokes.railwayDashes}
        zIndex={Z_INDEXES.railwayDashes}
        scale={scale}
      />
      {nextStationId !== null && <ArrivalCircles stationId={nextStationId} />}
      {route?.isApproximate === true && (
        <GooglePolyline
          testID="map-route-dashed"
          points={route.points}
          stroke={strokes.approximateRoute}
          zIndex={Z_INDEXES.route}
          scale={scale}
        />
      )}
      {route?.isApproximate === false && (
        <>
          <GooglePolyline
            points={route.points}
            stroke={strokes.routeCasing}
            zIndex={Z_INDEXES.routeCasing}
          />
          <GooglePolyline
            testID="map-route-solid"
            points={route.points}
            stroke={strokes.route}
            zIndex={Z_INDEXES.route}
          />
        </>
      )}
      {track.map(({ id, points, isGap }) =>
        isGap ? (
          <GooglePolyline
            key={id}
            points={points}
            stroke={strokes.gap}
            zIndex={Z_INDEXES.track}
            scale={scale}
          />
        ) : (
          <Fragment key={id}>
            <GooglePolyline
              points={points}
              stroke={strokes.trackCasing}
              zIndex={Z_INDEXES.trackCasing}
            />
            <GooglePolyline
              testID="map-track"
              points={points}
              stroke={strokes.track}
              zIndex={Z_INDEXES.track}
            />
          </Fragment>
        )
      )}
    </>
  );
}
