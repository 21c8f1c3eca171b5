import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/core/components/switch-row';
import { useTranslation } from '@/core/i18n/translation-context';
import { usePermissionStore } from '@/core/react/core-context';
import { useAsyncAction } from '@/core/react/use-async-action';
import { usePreferenceStore } from '@/features/preferences/presentation/preference-context';
import { useWalkDependencies } from '@/features/walk/presentation/walk-context';

import { InlineNote } from './_inline-note';

export function NotificationSwitch(): ReactNode {
  const { notifications } = useTranslation().text.settings;
  const { recorder } = useWalkDependencies();
  const isOn = usePreferenceStore((state) => state.notificationsEnabled);
  const setPreference = usePreferenceStore((state) => state.setPreference);
  const status = usePermissionStore((state) => state.statuses.notifications);
  const requestPermission = usePermissionStore(
    (state) => state.requestPermission
  );

  const { runAction: setEnabled } = useAsyncAction(
    async (isEnabled: boolean) => {
      const result = await setPreference('notificationsEnabled', isEnabled);
      if (result.isOk() && isEnabled && status === 'undetermined') {
        await requestPermission('notifications');
      }
      // Cancels a pause reminder that is already scheduled.
      return isEnabled
        ? result
        : result.asyncAndThen(recorder.synchronizeRecording);
    }
  );

  return (
    <>
      <SwitchRow
        icon={BellRing}
        title={notifications.title}
        detail={notifications.detail}
        isOn={isOn}
        onChange={setEnabled}
      />
      {isOn && status === 'denied' && (
        <InlineNote message={notifications.blocked} />
      )}
    </>
  );
}
