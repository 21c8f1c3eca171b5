import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import { ListRow } from '@/core/components/list-row';
import type { Dictionary } from '@/core/i18n/dictionary';
import { useTranslation } from '@/core/i18n/translation-context';
import type {
  PermissionKind,
  PermissionStatus,
} from '@/core/permissions/permissions';

import { ActionRow } from './_action-row';
import { StatusBadge } from './_status-badge';

/** Above it, a badge leaves the title too little width on a small phone. */
const MAX_BADGE_FONT_SCALE = 1.35;

const ICONS: Record<PermissionKind, LucideIcon> = {
  location: MapPin,
  motion: Footprints,
  notifications: Bell,
  camera: Camera,
  photoLibrary: Images,
  music: Music,
};

interface PermissionRowProps {
  readonly kind: PermissionKind;
  /** Undefined until it has been read. */
  readonly status: PermissionStatus | undefined;
  readonly onPress: () => void;
}

function getDetail(
  settings: Dictionary['settings'],
  kind: PermissionKind,
  status: PermissionStatus | undefined
): string {
  switch (status) {
    case 'approximate':
    case 'servicesDisabled':
    case 'unavailable':
      return settings.statusDetails[status];
    default:
      return kind === 'music' && Platform.OS === 'android'
        ? settings.songAccess.purpose
        : settings.permissions[kind].purpose;
  }
}

export function PermissionRow({
  kind,
  status,
  onPress,
}: PermissionRowProps): ReactNode {
  const { settings } = useTranslation().text;
  const { fontScale } = useWindowDimensions();
  const rowProps = {
    icon: ICONS[kind],
    title: settings.permissions[kind].title,
    detail: getDetail(settings, kind, status),
  };

  if (status === undefined || status === 'unavailable') {
    return <ListRow {...rowProps} />;
  }
  if (fontScale > MAX_BADGE_FONT_SCALE) {
    const detail = `${settings.statuses[status]} · ${rowProps.detail}`;
    return (
      <ActionRow
        {...rowProps}
        detail={detail}
        trailing={null}
        onPress={onPress}
      />
    );
  }
  return (
    <ActionRow
      {...rowProps}
      trailing={<StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}
