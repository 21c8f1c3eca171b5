import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FontScaleLimit } from '@/core/components/text';
import { useLayoutSize } from '@/core/react/use-layout-size';
import { spacing } from '@/core/theme/tokens';

import type { StampSlot } from '../../domain/stamp-slot';
import { StampDetail } from '../stamp-detail';
import { StampCell } from './_stamp-cell';

const COLUMN_COUNT = 3;
const DEFAULT_STAMP_SIZE = 96;
/** Three names share one row. The opened stamp repeats them at full size. */
const MAX_CELL_FONT_SCALE = 1.3;

interface StampGridProps {
  readonly slots: readonly StampSlot[];
  /** Expands a caption for the opened stamp. The default takes an arrival time. */
  readonly formatDetailCaption?: (caption: string) => string;
}

/** Three columns on paper. A tap opens the stamp large. */
export function StampGrid({
  slots,
  formatDetailCaption,
}: StampGridProps): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const [openedStationId, setOpenedStationId] = useState<string | null>(null);
  const openedSlot = slots.find(
    ({ station }) => station.id === openedStationId
  );
  const stampSize =
    width > 0 ? width / COLUMN_COUNT - spacing.medium : DEFAULT_STAMP_SIZE;

  return (
    <View style={styles.grid} onLayout={handleLayout}>
      <FontScaleLimit value={MAX_CELL_FONT_SCALE}>
        {slots.map((slot) => (
          <View key={slot.station.id} style={styles.cell}>
            <StampCell
              slot={slot}
              stampSize={stampSize}
              onPress={() => setOpenedStationId(slot.station.id)}
            />
          </View>
        ))}
      </FontScaleLimit>
      {openedSlot && (
        <StampDetail
          slot={openedSlot}
          formatCaption={formatDetailCaption}
          onClose={() => setOpenedStationId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.large },
  // Rounded down, so that three cells never exceed the row.
  cell: { paddingHorizontal: spacing.xxSmall, width: '33.33%' },
});
