import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';

import { StateMessage } from '@/core/components/state-message';
import { useTranslation } from '@/core/i18n/translation-context';
import { usePermissionStore } from '@/core/react/core-context';

import { CameraFrame } from './_camera-frame';

/** Renders `children` only while the camera permission is granted. */
export function PermissionGate({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const { text } = useTranslation();
  const { camera } = text.photos;
  const status = usePermissionStore((state) => state.statuses.camera);
  const resolvePermission = usePermissionStore(
    (state) => state.resolvePermission
  );
  const onPress = (): void => void resolvePermission('camera');

  if (status === 'granted') return children;
  return (
    <CameraFrame>
      {status === 'undetermined' && (
        <StateMessage
          icon={Camera}
          title={camera.permissionTitle}
          message={camera.permissionMessage}
          actions={[{ label: camera.allow, onPress }]}
        />
      )}
      {status === 'denied' && (
        <StateMessage
          icon={CameraOff}
          title={camera.deniedTitle}
          message={camera.deniedMessage}
          actions={[{ label: text.common.openSettings, onPress }]}
        />
      )}
    </CameraFrame>
  );
}
