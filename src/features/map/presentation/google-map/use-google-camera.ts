import {
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import type MapView from 'react-native-maps';
import type { Camera as GoogleCamera, Region } from 'react-native-maps';

import type { Coordinates } from '@/core/geo/coordinates';

import type { Camera } from '../../domain/camera';
import { convertRegionToCamera, convertToGoogleCamera } from './google-camera';

const CAMERA_MOVE_MS = 600;

interface GoogleCameraInput {
  readonly target: Camera;
  readonly origin: Coordinates;
  readonly width: number;
  readonly isFollowing: boolean;
  readonly readyCount: number;
  readonly isAnimated: boolean;
}

interface GoogleCameraControl {
  readonly mapRef: RefObject<MapView | null>;
  readonly initialCamera: GoogleCamera;
  /** Where the map is, or where it is moving to. */
  readonly camera: Camera;
  /** Moves to `target`, unless `isFollowing` is false. */
  readonly followTarget: () => void;
  readonly handleRegionChange: (region: Region) => void;
}

/** Starts at `target`, and moves to it when it changes while `isFollowing`. */
export function useGoogleCamera({
  target,
  origin,
  width,
  isFollowing,
  readyCount,
  isAnimated,
}: GoogleCameraInput): GoogleCameraControl {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => convertToGoogleCamera(target, origin));
  const [report, setReport] = useState({ target, camera: target });

  const followTarget = useCallback(() => {
    if (readyCount === 0 || !isFollowing) return;
    const googleCamera = convertToGoogleCamera(target, origin);
    if (isAnimated) {
      mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_MOVE_MS });
    } else {
      mapRef.current?.setCamera(googleCamera);
    }
  }, [readyCount, isFollowing, isAnimated, target, origin]);
  useEffect(followTarget, [followTarget]);

  function handleRegionChange(region: Region): void {
    // A view without a layout reports an empty region.
    if (region.longitudeDelta <= 0) return;
    setReport({
      target,
      camera: convertRegionToCamera({ region, width, origin }),
    });
  }

  const isMoving = isFollowing && report.target !== target;
  return {
    mapRef,
    initialCamera,
    camera: isMoving ? target : report.camera,
    followTarget,
    handleRegionChange,
  };
}
