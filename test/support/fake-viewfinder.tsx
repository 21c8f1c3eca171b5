import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { ViewfinderProps } from '@/features/photos/presentation/viewfinder-contract';

import { createCapturedImage } from './photo-fixtures';
import type { TestEnvironment } from './test-environment';

/** Ready on mount. A test reads its props through the test ID `viewfinder`. */
export function createFakeViewfinder(environment: TestEnvironment) {
  return function FakeViewfinder({ ref, ...props }: ViewfinderProps) {
    const reportReady = useEffectEvent(props.onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({
      captureImage: async () => createCapturedImage(environment),
    }));
    return <View testID="viewfinder" {...props} />;
  };
}
