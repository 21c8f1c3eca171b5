import type { ReactNode } from 'react';
import { Circle, G, type GProps } from 'react-native-svg';

import { projectCoordinates } from '@/core/geo/projection';
import { useTheme } from '@/core/theme/theme-scope';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import {
  ARRIVAL_RADIUS_M,
  getArrivalPoints,
} from '@/features/lines/domain/station-distance';

import { getLineOrigin, quantizeScale } from '../../domain/camera';
import { getDashPatternM } from '../../domain/dash-pattern';
import type { MapScene } from '../../domain/map-scene';
import { getDetailLevel } from '../../domain/station-markers';
import {
  createStrokes,
  getArrivalFillColor,
  ROUTE_DASH_PATTERN_PT,
  type Stroke,
} from '../strokes';
import { PolylinePath } from './_polyline-path';

const INTERIOR_OPACITY = 0.07;

interface OverlaysProps {
  readonly scene: MapScene;
  readonly scale: number;
}

/** The railway, arrival circles, track and route, in metres from the origin. */
export function Overlays({ scene, scale }: OverlaysProps): ReactNode {
  const { lineId, nextStationId, track, route } = scene;
  const theme = useTheme();
  // Dashes would creep along a line if every slight zoom changed their length.
  const dashScale = quantizeScale(scale);
  const strokes = createStrokes(theme, getDetailLevel(dashScale));

  const getStrokeProps = ({
    color,
    widthPt,
    dashPatternPt,
  }: Stroke): GProps => ({
    stroke: color,
    strokeWidth: widthPt / scale,
    strokeDasharray: dashPatternPt?.map((lengthPt) => lengthPt / dashScale),
  });
  const renderTrack = (isGap: boolean): ReactNode =>
    track
      .filter((polyline) => polyline.isGap === isGap)
      .map(({ id, points }) => <PolylinePath key={id} points={points} />);

  const railwayPath = <PolylinePath points={getLine(lineId).railway} />;
  const trackPaths = renderTrack(false);
  const arrivalPoints =
    nextStationId === null ? [] : getArrivalPoints(getStation(nextStationId));

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <G fill={theme.colors.line} fillOpacity={INTERIOR_OPACITY}>
        {railwayPath}
      </G>
      <G {...getStrokeProps(strokes.railway)}>{railwayPath}</G>
      <G {...getStrokeProps(strokes.railwayDashes)} strokeLinecap="butt">
        {railwayPath}
      </G>
      <G
        {...getStrokeProps(strokes.arrivalCircle)}
        fill={getArrivalFillColor(theme)}
      >
        {arrivalPoints.map((point, index) => {
          const { x, y } = projectCoordinates(point, getLineOrigin(lineId));
          return (
            <Circle
              key={index}
              testID="map-arrival-circle"
              cx={x}
              cy={y}
              r={ARRIVAL_RADIUS_M}
            />
          );
        })}
      </G>
      <G testID="map-track-gaps" {...getStrokeProps(strokes.gap)}>
        {renderTrack(true)}
      </G>
      <G {...getStrokeProps(strokes.trackCasing)}>{trackPaths}</G>
      <G testID="map-track" {...getStrokeProps(strokes.track)}>
        {trackPaths}
      </G>
      {route?.isApproximate === true && (
        <G
          testID="map-route-dashed"
          {...getStrokeProps(strokes.approximateRoute)}
          strokeDasharray={getDashPatternM({
            patternPt: ROUTE_DASH_PATTERN_PT,
            points: route.points,
            scale: dashScale,
          })}
        >
          <PolylinePath points={route.points} />
        </G>
      )}
      {route?.isApproximate === false && (
        <G testID="map-route-solid">
          <G {...getStrokeProps(strokes.routeCasing)}>
            <PolylinePath points={route.points} />
          </G>
          <G {...getStrokeProps(strokes.route)}>
            <PolylinePath points={route.points} />
          </G>
        </G>
      )}
    </G>
  );
}
