import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/core/react/use-layout-size';
import { spacing } from '@/core/theme/tokens';

import type { StampSlot } from '../../domain/stamp-slot';
import { StampDetail } from '../stamp-detail';
import { StampCell } from './_stamp-cell';

const COLUMN_COUNT = 3;
const DEFAULT_STAMP_SIZE = 96;

/** Three columns on paper. A tap opens the stamp large. */
export function StampGrid({
  slots,
}: {
  readonly slots: readonly StampSlot[];
}): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const [openedSlot, setOpenedSlot] = useState<StampSlot | null>(null);
  const stampSize =
    width > 0 ? width / COLUMN_COUNT - spacing.medium : DEFAULT_STAMP_SIZE;

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      {slots.map((slot) => (
        <View key={slot.station.id} style={styles.cell}>
          <StampCell
            slot={slot}
            stampSize={stampSize}
            onPress={() => setOpenedSlot(slot)}
          />
        </View>
      ))}
      {openedSlot && (
        <StampDetail slot={openedSlot} onClose={() => setOpenedSlot(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.large },
  // Rounded down, so that three cells never exceed the row.
  cell: { width: '33.33%' },
});
