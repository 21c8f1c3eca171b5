import type { ButtonProps } from '@/core/components/button';
import { useTranslation } from '@/core/i18n/translation-context';
import { usePermissionStore } from '@/core/react/core-context';

/** The button that prompts for location, or opens settings once it was asked. */
export function useLocationAction(): ButtonProps {
  const { text } = useTranslation();
  const status = usePermissionStore((state) => state.statuses.location);
  const resolvePermission = usePermissionStore(
    (state) => state.resolvePermission
  );
  return {
    label:
      status === 'undetermined'
        ? text.walk.allowLocation
        : text.common.openSettings,
    onPress: () => void resolvePermission('location'),
  };
}
