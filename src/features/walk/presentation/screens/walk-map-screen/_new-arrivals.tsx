import type { ReactNode } from 'react';

import { joinQuantity } from '@/core/i18n/formatters';
import { useTranslation } from '@/core/i18n/translation-context';
import { getStation } from '@/features/lines/domain/line-catalog';
import { ArrivalOverlay } from '@/features/stamps/presentation/arrival-overlay';

import type { WalkSnapshot } from '../../../data/walk-snapshot';
import { getElapsedMs } from '../../../domain/walk-clock';
import { getLoopProgress } from '../../../domain/walk-progress';
import { useRouteGuidance, useWalkDependencies } from '../../walk-context';

export function NewArrivals({
  snapshot: { walk, arrivals },
}: {
  readonly snapshot: WalkSnapshot;
}): ReactNode {
  const { text, formatDistance, formatDuration, getName } = useTranslation();
  const { walkStore } = useWalkDependencies();
  const guidance = useRouteGuidance();
  // The closing arrival, which follows the last stamp, has none of its own.
  const stamps = arrivals
    .slice(walk.shownArrivalCount, walk.stampedStationIds.length)
    .map((arrival) => ({ ...arrival, station: getStation(arrival.stationId) }));

  function formatDetail(): string {
    if (guidance === null) {
      const elapsedMs = getElapsedMs(walk, walk.startedAtMs);
      return `${joinQuantity(formatDistance(walk.distanceM))} · ${formatDuration(elapsedMs)}`;
    }
    const { formatNext, formatReturn } = text.walk.sign;
    const isStartNext = guidance.stationId === walk.startStationId;
    return (isStartNext ? formatReturn : formatNext)(
      getName(getStation(guidance.stationId)),
      joinQuantity(formatDistance(guidance.distanceM))
    );
  }

  return (
    <ArrivalOverlay
      stamps={stamps}
      progress={getLoopProgress(walk)}
      detail={formatDetail()}
      onClose={() => walkStore.markArrivalsShown(walk)}
    />
  );
}
