import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChoiceField } from './field';
import type { SimulatorProps } from './simulator-props';

export function DeviceTab({ simulator }: SimulatorProps): ReactNode {
  const { device, store } = simulator;
  const gpsSignal = useStore(store, (state) => state.gpsSignal);
  const isOnline = useStore(device, (state) => state.isOnline);
  const isScreenOn = useStore(device, (state) => state.isForeground);
  const isSongPlaying = useStore(device, (state) => state.song !== null);
  const language = useStore(device, (state) => state.language);

  return (
    <>
      <ChoiceField
        label="GPS signal"
        options={[
          ['good', 'Good'],
          ['weak', 'Weak'],
          ['lost', 'Lost'],
        ]}
        value={gpsSignal}
        onChange={simulator.setGpsSignal}
      />
      <ChoiceField
        label="Network"
        options={[
          [true, 'Online'],
          [false, 'Offline'],
        ]}
        value={isOnline}
        onChange={(value) => simulator.setDeviceState({ isOnline: value })}
      />
      <ChoiceField
        label="Screen"
        options={[
          [true, 'On'],
          [false, 'Off'],
        ]}
        value={isScreenOn}
        onChange={simulator.setScreenOn}
      />
      <ChoiceField
        label="Song"
        options={[
          [false, 'Stopped'],
          [true, 'Playing'],
        ]}
        value={isSongPlaying}
        onChange={simulator.setSongPlaying}
      />
      <ChoiceField
        label="Language"
        options={[
          ['en', 'English'],
          ['ja', '日本語'],
        ]}
        value={language}
        onChange={simulator.setLanguage}
      />
    </>
  );
}
