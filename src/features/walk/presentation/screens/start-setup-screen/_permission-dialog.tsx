import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { ListRow } from '@/core/components/list-row';
import { useTranslation } from '@/core/i18n/translation-context';

import type { BeginWalk } from './_use-begin-walk';

const PERMISSION_ICONS = {
  location: MapPin,
  motion: Footprints,
  notifications: Bell,
};

/** Says why each permission is needed, before the system's prompts. */
export function PermissionDialog({
  isBeginning,
  pendingKinds,
  confirmBegin,
  cancelBegin,
}: BeginWalk): ReactNode {
  const { setup } = useTranslation().text.walk;
  return (
    <Dialog
      icon={ShieldCheck}
      title={setup.permissionsTitle}
      message={setup.permissionsMessage}
      actions={[
        { label: setup.continue, isBusy: isBeginning, onPress: confirmBegin },
      ]}
      onClose={cancelBegin}
    >
      <View>
        {pendingKinds.map((kind) => (
          <ListRow
            key={kind}
            icon={PERMISSION_ICONS[kind]}
            {...setup.permissions[kind]}
          />
        ))}
      </View>
    </Dialog>
  );
}
