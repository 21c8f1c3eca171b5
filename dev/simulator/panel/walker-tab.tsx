import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LINES } from '@/features/lines/domain/line-catalog';

import { ButtonRow, Field } from './field';
import type { SimulatorProps } from './simulator-props';
import { StationPicker } from './station-picker';

const REST_MS = 15 * millisecondsInMinute;
const TIME_SKIPS = [
  ['10 min', 10 * millisecondsInMinute],
  ['1 hour', millisecondsInHour],
  ['1 day', millisecondsInDay],
] as const;

export function WalkerTab({ simulator }: SimulatorProps): ReactNode {
  const hasWalk = useStore(simulator.currentWalkStore, (walk) => walk !== null);

  function stopAndRun(command: () => Promise<void>): void {
    simulator.store.setState({ destination: null });
    void command();
  }

  async function skipTime(durationMs: number): Promise<void> {
    await simulator.jumpClock(durationMs);
    simulator.reopenApp();
  }

  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: 'Miss next stamp',
            isDisabled: !hasWalk,
            onPress: () => stopAndRun(simulator.passNextStation),
          },
          {
            label: 'Rest 15 min',
            onPress: () => stopAndRun(() => simulator.advanceClock(REST_MS)),
          },
        ]}
      />
      <Field label="Skip time, with no GPS fixes">
        <ButtonRow
          buttons={TIME_SKIPS.map(([label, durationMs]) => ({
            label,
            onPress: () => stopAndRun(() => skipTime(durationMs)),
          }))}
        />
      </Field>
      {LINES.map((line) => (
        <StationPicker key={line.id} simulator={simulator} line={line} />
      ))}
    </>
  );
}
