import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size, zero until its first layout, and its `onLayout`. */
export function useLayoutSize(): readonly [
  Size,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0) setSize({ width, height });
  }, []);

  return [size, handleLayout];
}
