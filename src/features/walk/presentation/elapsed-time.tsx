import { millisecondsInSecond } from 'date-fns/constants';
import type { ComponentProps, ReactNode } from 'react';

import { Metric } from '@/core/components/metric';
import { useTranslation } from '@/core/i18n/translation-context';
import { useClockTime } from '@/core/react/use-clock-time';

import type { Walk } from '../domain/walk';
import { getElapsedMs } from '../domain/walk-clock';

interface ElapsedTimeProps extends Pick<
  ComponentProps<typeof Metric>,
  'label' | 'variant' | 'style'
> {
  readonly walk: Walk;
}

/** A running stopwatch. A tick renders this component alone. */
export function ElapsedTime({
  walk,
  ...metricProps
}: ElapsedTimeProps): ReactNode {
  const { formatStopwatch } = useTranslation();
  const timeMs = useClockTime(millisecondsInSecond);
  return (
    <Metric
      {...metricProps}
      value={formatStopwatch(getElapsedMs(walk, timeMs))}
    />
  );
}
