import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/core/components/banner';
import { useTranslation } from '@/core/i18n/translation-context';
import { getStation } from '@/features/lines/domain/line-catalog';

import { findSegmentHintId } from '../../../domain/segment-hints';
import { type CurrentWalk, getMissingStampCount } from '../../../domain/walk';
import { useRecordingHealth } from '../../use-recording-health';
import { isLocationProblem, LocationBanner } from './_location-banner';
import { createGapPrompt, createOfferPrompt } from './_prompts';
import { useRecorderCommand } from './_use-recorder-command';

interface StatusBannerProps {
  readonly walk: CurrentWalk;
  /** True behind the dialog, which may be asking the same question. */
  readonly isHidden: boolean;
}

/** Shows only the most urgent message, so that the map stays visible. */
export function StatusBanner({ walk, isHidden }: StatusBannerProps): ReactNode {
  const translation = useTranslation();
  const { text, formatShortDate, formatTime, getName } = translation;
  const { allStamps, healthProblems, paused, segmentHints } = text.walk;
  const health = useRecordingHealth(walk);
  const runCommand = useRecorderCommand();
  const [dismissedHintId, setDismissedHintId] = useState<string | null>(null);
  const { offer, gapQuestion, interval } = walk.recording;
  const promptContext = { walk, translation, runCommand };
  const hintId = findSegmentHintId(walk);

  if (isHidden) return null;
  if (isLocationProblem(health)) {
    return <LocationBanner {...healthProblems[health]} />;
  }
  if (offer !== null) {
    return (
      <Banner
        {...createOfferPrompt(offer, promptContext)}
        onDismiss={() => runCommand((recorder) => recorder.dismissOffer())}
      />
    );
  }
  if (gapQuestion !== null) {
    return <Banner {...createGapPrompt(gapQuestion, promptContext)} />;
  }
  if (interval.endedAtMs !== null) {
    return (
      <Banner
        icon={CirclePause}
        iconColor="warning"
        title={paused.formatTitle(
          formatShortDate(interval.endedAtMs),
          formatTime(interval.endedAtMs)
        )}
        message={paused.message}
      />
    );
  }
  if (health === 'weakSignal' || health === 'noSignal') {
    return (
      <Banner
        icon={SatelliteDish}
        iconColor="warning"
        {...healthProblems[health]}
      />
    );
  }
  if (hintId !== null && hintId !== dismissedHintId) {
    return (
      <Banner
        icon={Signpost}
        {...segmentHints[hintId]}
        onDismiss={() => setDismissedHintId(hintId)}
      />
    );
  }
  if (getMissingStampCount(walk) > 0) return null;
  return (
    <Banner
      icon={Flag}
      title={allStamps.title}
      message={allStamps.formatMessage(
        getName(getStation(walk.startStationId))
      )}
    />
  );
}
