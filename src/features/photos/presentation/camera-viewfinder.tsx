import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { ViewfinderProps } from './viewfinder-contract';

const JPEG_QUALITY = 0.8;

export function CameraViewfinder({
  ref,
  facing,
  flash,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    captureImage: async () => {
      if (cameraRef.current === null)
        throw new Error('CameraView is unmounted');
      return cameraRef.current.takePictureAsync({ quality: JPEG_QUALITY });
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      flash={flash}
      mode="picture"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
