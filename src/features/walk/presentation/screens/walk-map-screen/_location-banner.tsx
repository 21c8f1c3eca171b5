import { useIsFocused } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactNode, useEffect } from 'react';

import { Banner, type BannerProps } from '@/core/components/banner';
import { useNoticeStore } from '@/core/react/core-context';

import type { RecordingHealth } from '../../../domain/recording-health';
import { isLocationNotice } from '../../start-walk-session';
import { useLocationAction } from '../../use-location-action';

export function isLocationProblem(
  health: RecordingHealth
): health is 'permissionMissing' | 'approximateLocation' | 'servicesDisabled' {
  return (
    health === 'permissionMissing' ||
    health === 'approximateLocation' ||
    health === 'servicesDisabled'
  );
}

/** Replaces the general notice, which names no cause and no remedy. */
export function LocationBanner(
  props: Pick<BannerProps, 'title' | 'message'>
): ReactNode {
  const locationAction = useLocationAction();
  const isFocused = useIsFocused();
  const hasNotice = useNoticeStore(({ notice }) => isLocationNotice(notice));
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  useEffect(() => {
    if (isFocused && hasNotice) dismissNotice();
  }, [dismissNotice, hasNotice, isFocused]);

  return (
    <Banner
      {...props}
      icon={MapPinOff}
      iconColor="danger"
      actions={[locationAction]}
    />
  );
}
