import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { ButtonRow, Field } from './field';
import type { SimulatorProps } from './simulator-props';

export function DataTab({ simulator }: SimulatorProps): ReactNode {
  const hasWalk = useStore(simulator.currentWalkStore, (walk) => walk !== null);
  const [isLoading, setIsLoading] = useState(false);

  async function loadSampleHistory(): Promise<void> {
    setIsLoading(true);
    await simulator.seedSampleHistory();
    simulator.restartApp();
  }

  return (
    <>
      <Field
        label={
          hasWalk
            ? 'Finish the walk in progress to add sample walks'
            : 'Six past walks, from both full loops to a single stamp'
        }
      >
        <ButtonRow
          buttons={[
            {
              label: 'Load sample history',
              isBusy: isLoading,
              isDisabled: hasWalk || isLoading,
              onPress: () => void loadSampleHistory(),
            },
          ]}
        />
      </Field>
      <Field label="As after the system ends the app. Nothing is deleted">
        <ButtonRow
          buttons={[{ label: 'Restart app', onPress: simulator.restartApp }]}
        />
      </Field>
      <Field label="Deletes every simulated walk, photo and setting">
        <ButtonRow
          buttons={[
            {
              label: 'Reset to a fresh install',
              variant: 'danger',
              onPress: () => void simulator.resetApp(),
            },
          ]}
        />
      </Field>
    </>
  );
}
