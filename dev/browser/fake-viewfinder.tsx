import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ViewfinderProps } from '@/features/photos/presentation/viewfinder-contract';

import { getSamplePhoto } from '../sample-photos/sample-photos';
import type { SimulatorStore } from '../simulator/simulator-state';

/** Shows a sample photo, and moves on to the next one after each capture. */
export function createFakeViewfinder(
  store: SimulatorStore
): ComponentType<ViewfinderProps> {
  return function FakeViewfinder({ ref, facing, onReady, onError }) {
    const photoIndex = useStore(store, (state) => state.samplePhotoIndex);
    const fault = useStore(store, (state) => state.faults.camera);
    const { asset, width, height } = getSamplePhoto(photoIndex);

    const reportStatus = useEffectEvent(() => {
      if (fault === null) onReady();
      if (fault === 'error') onError(new Error('Simulated camera failure'));
    });
    useEffect(() => reportStatus(), [facing, fault]);

    useImperativeHandle(ref, () => ({
      captureImage: async () => {
        store.setState({ samplePhotoIndex: photoIndex + 1 });
        return { uri: Asset.fromModule(asset).uri, width, height };
      },
    }));

    if (fault !== null) return null;
    return (
      <Image
        accessibilityLabel=""
        source={asset}
        style={StyleSheet.absoluteFill}
      />
    );
  };
}
