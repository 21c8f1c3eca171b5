import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '@/core/react/use-layout-size';
import { createThemedStyles } from '@/core/theme/create-themed-styles';

import type { Size } from '../domain/bounds';

interface MapFrameProps {
  readonly label: string;
  /** Receives the window's size until the first layout. */
  readonly children: (size: Size) => ReactNode;
}

export function MapFrame({ label, children }: MapFrameProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();

  return (
    <View
      testID="map"
      role="group"
      aria-label={label}
      onLayout={handleLayout}
      style={styles.frame}
    >
      {children(layoutSize.width > 0 ? layoutSize : { width, height })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
}));
