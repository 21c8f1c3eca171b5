import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useTranslation } from '@/core/i18n/translation-context';
import { DIRECTION_ICONS } from '@/features/lines/presentation/direction-icons';
import type { CurrentWalk } from '@/features/walk/domain/walk';
import type { IconLabelProps } from '@/features/walk/presentation/icon-label';
import { useRecordingHealth } from '@/features/walk/presentation/use-recording-health';

/** Flags a recording problem. Walk map gives its cause and its remedy. */
export function useWalkStatus(walk: CurrentWalk): IconLabelProps {
  const { home } = useTranslation().text;

  switch (useRecordingHealth(walk)) {
    case 'good':
    case 'searching':
      return {
        icon: DIRECTION_ICONS[walk.direction],
        color: 'accent',
        label: home.walking[walk.direction],
      };
    case 'paused':
      return { icon: Pause, color: 'warning', label: home.paused };
    default:
      return {
        icon: TriangleAlert,
        color: 'warning',
        label: home.notRecording,
      };
  }
}
