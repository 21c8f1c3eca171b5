import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { errAsync, type ResultAsync } from 'neverthrow';
import { type ReactNode, useRef, useState } from 'react';

import { StateMessage } from '@/core/components/state-message';
import type { Failure } from '@/core/errors/failure';
import { useTranslation } from '@/core/i18n/translation-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import {
  useViewfinderComponent,
  type ViewfinderHandle,
  type ViewfinderProps,
} from '@/features/photos/presentation/viewfinder-contract';

import { CameraFrame } from './_camera-frame';
import { PillButton } from './_pill-button';
import { ShutterRow } from './_shutter-row';

const NEXT_FLASH_MODE = { off: 'auto', auto: 'on', on: 'off' } as const;

export type CameraSettings = Pick<ViewfinderProps, 'facing' | 'flash'>;

interface CaptureViewProps {
  readonly settings: CameraSettings;
  readonly onSettingsChange: (settings: CameraSettings) => void;
  readonly onCapture: (
    viewfinder: ViewfinderHandle
  ) => ResultAsync<unknown, Failure>;
}

export function CaptureView({
  settings,
  onSettingsChange,
  onCapture,
}: CaptureViewProps): ReactNode {
  const { text } = useTranslation();
  const { camera } = text.photos;
  const { Viewfinder } = useViewfinderComponent();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>(
    'starting'
  );
  const capture = useAsyncAction(() =>
    viewfinderRef.current
      ? onCapture(viewfinderRef.current)
      : errAsync({ code: 'photoCaptureFailed' } as const)
  );
  const { facing, flash } = settings;

  function restartCamera(): void {
    // The failure may be specific to the front camera.
    onSettingsChange({ flash, facing: 'back' });
    setStatus('starting');
  }

  if (status === 'failed') {
    return (
      <CameraFrame>
        <StateMessage
          icon={CameraOff}
          title={camera.unavailableTitle}
          message={camera.unavailableMessage}
          actions={[{ label: text.common.tryAgain, onPress: restartCamera }]}
        />
      </CameraFrame>
    );
  }
  return (
    <CameraFrame
      background={
        isFocused && (
          <Viewfinder
            ref={viewfinderRef}
            {...settings}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )
      }
      trailingControl={
        <PillButton
          icon={flash === 'off' ? ZapOff : Zap}
          label={camera.flashModes[flash]}
          aria-label={camera.flashLabels[flash]}
          onPress={() =>
            onSettingsChange({ facing, flash: NEXT_FLASH_MODE[flash] })
          }
        />
      }
    >
      <ShutterRow
        facing={facing}
        isDisabled={status !== 'ready' || capture.isRunning}
        onCapture={() => capture.runAction()}
        onFacingChange={(nextFacing) =>
          onSettingsChange({ flash, facing: nextFacing })
        }
      />
    </CameraFrame>
  );
}
