import Footprints from 'lucide-react-native/icons/footprints';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/core/components/text';
import { paths } from '@/core/navigation/paths';
import { typography } from '@/core/theme/tokens';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';
import type { CurrentWalk } from '@/features/walk/domain/walk';

import type { Destination } from '../simulator-state';
import { ButtonRow } from './field';
import { SegmentedControl } from './segmented-control';
import type { SimulatorProps } from './simulator-props';

const SPEED_OPTIONS = [
  [1, 'Real time'],
  [60, '60×'],
  [200, '200×'],
  [600, '600×'],
] as const;

function describeWalk(walk: CurrentWalk | null): string {
  if (walk === null) {
    return 'Start a walk in the app, then walk it from here. Or press Walk the loop to set off at once.';
  }
  if (walk.state === 'paused') {
    return 'The walk is paused, so the app records nothing until you resume it.';
  }
  const stationCount = getLine(walk.lineId).stationIds.length;
  const nextStation = getStation(walk.nextStationId);
  return `${walk.stampedStationIds.length} of ${stationCount} stamps. Next is ${nextStation.name}.`;
}

export function WalkControls({ simulator }: SimulatorProps): ReactNode {
  const { currentWalkStore, store } = simulator;
  const description = useStore(currentWalkStore, describeWalk);
  const isWalking = useStore(store, (state) => state.destination !== null);
  const speedFactor = useStore(store, (state) => state.speedFactor);

  async function startWalking(destination: Destination): Promise<void> {
    if (currentWalkStore.getState() === null) {
      await simulator.beginWalk();
      simulator.openPath(paths.walkMap);
    }
    store.setState({ destination });
  }

  return (
    <>
      <Text color="textSecondary" style={styles.description}>
        {description}
      </Text>
      <ButtonRow
        buttons={[
          isWalking
            ? {
                label: 'Stop walking',
                icon: Square,
                variant: 'inverse',
                onPress: () => store.setState({ destination: null }),
              }
            : {
                label: 'Walk the loop',
                icon: Footprints,
                variant: 'primary',
                onPress: () => void startWalking('loopEnd'),
              },
          {
            label: 'To next station',
            onPress: () => void startWalking('nextStation'),
          },
        ]}
      />
      <SegmentedControl<number>
        label="Walking speed"
        options={SPEED_OPTIONS}
        value={speedFactor}
        onChange={(factor) => store.setState({ speedFactor: factor })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons stay in place when the text changes length.
  description: { minHeight: 2 * typography.bodyMedium.lineHeight },
});
