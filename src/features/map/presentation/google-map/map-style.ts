import type { MapStyleElement } from 'react-native-maps';

import type { Theme } from '@/core/theme/theme';

const HIDDEN = [{ visibility: 'off' }];

/** Hides Google's stations and railways, since the overlays draw the line's. */
export function createMapStyle({ colors }: Theme): MapStyleElement[] {
  const fillFeature = (
    featureType: string,
    color: string
  ): MapStyleElement => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    fillFeature('all', colors.mapLand),
    fillFeature('poi.park', colors.mapPark),
    fillFeature('water', colors.mapWater),
    fillFeature('road', colors.mapRoad),
    { elementType: 'labels.icon', stylers: HIDDEN },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.textSecondary }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}
