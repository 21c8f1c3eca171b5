import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStation } from '@/features/lines/domain/line-catalog';
import type { LoopProgress } from '@/features/lines/domain/loop-progress';
import { LoopDiagram } from '@/features/lines/presentation/loop-diagram';

import { StampImage } from './stamp-image';

const MAX_STAMP_SIZE_RATIO = 0.16;
const DIAGRAM_SIZE_RATIO = 0.66;
const DIAGRAM_STROKE_WIDTH = 7;

interface StampRingProps {
  readonly progress: LoopProgress;
  readonly size: number;
}

/** A walk's stamps in a circle round its loop, the first one at the top. */
export function StampRing({ progress, size }: StampRingProps): ReactNode {
  const { stampedStationIds, startStationId, direction } = progress;
  const stampCount = stampedStationIds.length;
  // The largest size at which neighbouring stamps do not overlap.
  const stampSize =
    size * Math.min(MAX_STAMP_SIZE_RATIO, Math.PI / (stampCount + Math.PI));
  const radius = (size - stampSize) / 2;
  const angleStep = ((direction === 'cw' ? 2 : -2) * Math.PI) / stampCount;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <LoopDiagram
        lineId={getStation(startStationId).lineId}
        width={size * DIAGRAM_SIZE_RATIO}
        height={size * DIAGRAM_SIZE_RATIO}
        strokeWidth={DIAGRAM_STROKE_WIDTH}
        progress={progress}
      />
      {stampedStationIds.map((stationId, index) => (
        <View
          key={stationId}
          style={{
            left: radius * (1 + Math.sin(index * angleStep)),
            position: 'absolute',
            top: radius * (1 - Math.cos(index * angleStep)),
          }}
        >
          <StampImage station={getStation(stationId)} size={stampSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
