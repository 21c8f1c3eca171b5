import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';
import type { Line } from '@/features/lines/domain/line';
import { getLineStations } from '@/features/lines/domain/line-catalog';
import {
  ARRIVAL_RADIUS_M,
  findNearestExit,
} from '@/features/lines/domain/station-distance';

import { Field } from './field';
import type { SimulatorProps } from './simulator-props';

export function StationPicker({
  simulator,
  line,
}: SimulatorProps & { readonly line: Line }): ReactNode {
  const styles = useStyles();
  const stations = getLineStations(line.id);
  const currentStation = useStore(simulator.store, ({ position }) =>
    stations.find(
      (station) =>
        findNearestExit(station, position).distanceM <= ARRIVAL_RADIUS_M
    )
  );

  return (
    <Field label={`Move to a station on the ${line.name}`}>
      <View style={styles.chips}>
        {stations.map((station) => (
          <Touchable
            key={station.id}
            onPress={() => void simulator.moveToStation(station.id)}
            style={[styles.chip, station === currentStation && styles.current]}
          >
            <Text
              variant="labelMedium"
              color={station === currentStation ? 'surface' : 'textPrimary'}
            >
              {station.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xSmall },
  chip: {
    backgroundColor: colors.surfaceSecondary,
    borderRadius: radii.full,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  current: { backgroundColor: colors.textPrimary },
}));
