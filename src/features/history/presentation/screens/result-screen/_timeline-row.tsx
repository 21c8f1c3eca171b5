import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useLayoutSize } from '@/core/react/use-layout-size';
import { useTheme } from '@/core/theme/theme-scope';
import { spacing } from '@/core/theme/tokens';

export const MARKER_SIZE = 40;
const DOT_SIZE = 3;
const DOT_PITCH = 8;
/** A round cap turns a dash this short into a dot. */
const DASH_LENGTH = 0.01;

/** A whole number of dots, so that the connectors of adjacent rows join evenly. */
function Connector(): ReactNode {
  const { colors } = useTheme();
  const [{ height }, handleLayout] = useLayoutSize();
  const pitch = height / Math.max(1, Math.round(height / DOT_PITCH));

  return (
    <View onLayout={handleLayout} style={styles.connector}>
      {height > 0 && (
        <Svg
          width={MARKER_SIZE}
          height={height}
          style={StyleSheet.absoluteFill}
        >
          <Line
            x1={MARKER_SIZE / 2}
            x2={MARKER_SIZE / 2}
            y1={pitch / 2}
            y2={height}
            stroke={colors.controlBorder}
            strokeDasharray={[DASH_LENGTH, pitch - DASH_LENGTH]}
            strokeLinecap="round"
            strokeWidth={DOT_SIZE}
          />
        </Svg>
      )}
    </View>
  );
}

interface TimelineRowProps {
  readonly marker?: ReactNode;
  /** Whether a connector continues to the next row. */
  readonly isConnected?: boolean;
  /** Makes the row one element for a screen reader. */
  readonly label?: string;
  readonly children?: ReactNode;
}

/** A marker or a dotted connector, with the row's content beside it. */
export function TimelineRow({
  marker,
  isConnected = true,
  label,
  children,
}: TimelineRowProps): ReactNode {
  const isLabeled = label !== undefined;
  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'group' : undefined}
      aria-label={label}
      style={styles.row}
    >
      <View aria-hidden style={styles.rail}>
        {marker}
        {isConnected && <Connector />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: spacing.xxLarge,
  },
  rail: { width: MARKER_SIZE },
  connector: { flex: 1 },
  content: { flex: 1, justifyContent: 'center' },
});
