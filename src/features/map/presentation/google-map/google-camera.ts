import type { Camera as GoogleCamera, Region } from 'react-native-maps';

import type { Coordinates } from '@/core/geo/coordinates';
import { projectCoordinates, unprojectPoint } from '@/core/geo/projection';

import type { Camera } from '../../domain/camera';
import { convertToLatLng } from './lat-lng';

/** Google's zoom 0 shows all 360 degrees of longitude across this width. */
const ZOOM_ZERO_WIDTH_PT = 256;

function getEastwardDistanceM(origin: Coordinates, degrees: number): number {
  return projectCoordinates({ ...origin, lon: origin.lon + degrees }, origin).x;
}

function getZoomZeroScale(origin: Coordinates): number {
  return ZOOM_ZERO_WIDTH_PT / getEastwardDistanceM(origin, 360);
}

/** Lite mode shows only whole zoom levels. Rounding down keeps a fit intact. */
export function floorToZoomLevel(camera: Camera, origin: Coordinates): Camera {
  const zoomZeroScale = getZoomZeroScale(origin);
  const zoomLevel = Math.floor(Math.log2(camera.scale / zoomZeroScale));
  return { ...camera, scale: zoomZeroScale * 2 ** zoomLevel };
}

export function convertToGoogleCamera(
  camera: Camera,
  origin: Coordinates
): GoogleCamera {
  return {
    center: convertToLatLng(unprojectPoint(camera, origin)),
    zoom: Math.log2(camera.scale / getZoomZeroScale(origin)),
    heading: 0,
    pitch: 0,
  };
}

export function convertRegionToCamera({
  region,
  width,
  origin,
}: {
  readonly region: Region;
  readonly width: number;
  readonly origin: Coordinates;
}): Camera {
  return {
    ...projectCoordinates(
      { lat: region.latitude, lon: region.longitude },
      origin
    ),
    scale: width / getEastwardDistanceM(origin, region.longitudeDelta),
  };
}
