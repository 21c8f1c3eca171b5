import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ResultAsync } from 'neverthrow';

import type { ButtonProps } from '@/core/components/button';
import type { Failure } from '@/core/errors/failure';
import type { Translation } from '@/core/i18n/translation';
import { getLine, getStation } from '@/features/lines/domain/line-catalog';

import { getMissedVisit, type Offer } from '../../../domain/offer';
import type { GapQuestion } from '../../../domain/recording-state';
import { getMissingStampCount, type Walk } from '../../../domain/walk';
import type { Recorder } from '../../../recording/recorder';

export type RecorderCommand = (
  recorder: Recorder
) => ResultAsync<void, Failure>;

/** A question that either a banner or the dialog shows. */
export interface Prompt {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly actions: readonly ButtonProps[];
}

export interface PromptContext {
  readonly walk: Walk;
  readonly translation: Translation;
  readonly runCommand: (command: RecorderCommand) => void;
}

export function createOfferPrompt(
  offer: Offer,
  { walk, translation: { text, getName }, runCommand }: PromptContext
): Prompt {
  const { offers, finish } = text.walk;
  const getStationName = (id: string): string => getName(getStation(id));
  const createAction = (
    label: string,
    command: RecorderCommand
  ): ButtonProps => ({ label, onPress: () => runCommand(command) });
  const createClaimAction = (label: string): ButtonProps =>
    createAction(label, (recorder) => recorder.claimMissedStamp());

  if (offer.kind === 'missedStation') {
    return {
      icon: Stamp,
      title: offers.formatMissedTitle(
        getStationName(offer.missedVisit.stationId)
      ),
      message: offers.missedMessage,
      actions: [createClaimAction(offers.claim)],
    };
  }

  const stationName = getStationName(offer.visit.stationId);
  const missedVisit = getMissedVisit(offer);
  const claimActions = missedVisit
    ? [
        createClaimAction(
          offers.formatClaim(getStationName(missedVisit.stationId))
        ),
      ]
    : [];

  switch (offer.kind) {
    case 'skip':
      return {
        icon: SkipForward,
        title: offers.formatReachedTitle(stationName),
        message: offers.formatSkipMessage(
          offer.skippedStationIds.map(getStationName)
        ),
        actions: [
          createAction(offers.formatSkip(stationName), (recorder) =>
            recorder.skipToStation()
          ),
          ...claimActions,
        ],
      };
    case 'switchDirection':
      return {
        icon: ArrowLeftRight,
        title: offers.switchTitle,
        message: offers.formatSwitchMessage(stationName),
        actions: [
          createAction(offers.switchDirection, (recorder) =>
            recorder.switchDirection()
          ),
        ],
      };
    case 'closeLoop':
      return {
        icon: Flag,
        title: offers.formatBackAtTitle(stationName),
        message: finish.formatMissingCount(getMissingStampCount(walk)),
        actions: [
          createAction(
            offers.formatCloseLoop(
              walk.stampedStationIds.length,
              getLine(walk.lineId).stationIds.length
            ),
            (recorder) => recorder.closeLoop()
          ),
          createAction(
            offers.formatGoBack(getStationName(offer.nearestMissingStationId)),
            (recorder) => recorder.goBackForStamp()
          ),
          ...claimActions,
        ],
      };
  }
}

export function createGapPrompt(
  { startMs, endMs }: GapQuestion,
  { translation, runCommand }: PromptContext
): Prompt {
  const { text, formatRelativeTime } = translation;
  const { gap } = text.walk;
  return {
    icon: Coffee,
    title: gap.title,
    message: gap.formatMessage(
      formatRelativeTime(startMs, endMs),
      formatRelativeTime(endMs, startMs)
    ),
    actions: (['walking', 'resting'] as const).map((answer) => ({
      label: gap[answer],
      onPress: () =>
        runCommand((recorder) => recorder.answerGapQuestion(answer)),
    })),
  };
}
