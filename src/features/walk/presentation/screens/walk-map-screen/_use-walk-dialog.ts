import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { type ComponentProps, useState } from 'react';

import type { ButtonProps } from '@/core/components/button';
import type { Dialog } from '@/core/components/dialog';
import { useTranslation } from '@/core/i18n/translation-context';
import { getStation } from '@/features/lines/domain/line-catalog';

import { getMissingStampCount, type Walk } from '../../../domain/walk';
import {
  createGapPrompt,
  createOfferPrompt,
  type Prompt,
  type PromptContext,
  type RecorderCommand,
} from './_prompts';
import { useRecorderCommand } from './_use-recorder-command';

export type DialogProps = ComponentProps<typeof Dialog>;

/** Finish begins with a pending offer, since stamps may wait behind it. */
type FinishStep = 'offer' | 'confirmFinish' | 'confirmAbandon';

interface StepContext extends PromptContext {
  readonly setStep: (step: FinishStep | null) => void;
}

interface WalkDialog {
  /** Null while closed. One `Dialog` shows every step in turn. */
  readonly dialogProps: DialogProps | null;
  readonly requestFinish: () => void;
}

function rankActions({ actions }: Prompt): ButtonProps[] {
  return actions.map((action, index) => ({
    ...action,
    variant: index === 0 ? 'primary' : 'secondary',
  }));
}

function createFinishPrompt(context: StepContext): Prompt {
  const { walk, translation, runCommand, setStep } = context;
  const { finish } = translation.text.walk;
  const missingCount = getMissingStampCount(walk);
  const startName = translation.getName(getStation(walk.startStationId));
  const progress =
    missingCount > 0
      ? finish.formatMissingCount(missingCount)
      : finish.formatLoopOpen(startName);
  const pauseAction: ButtonProps = {
    label: finish.pause,
    variant: 'secondary',
    onPress: () => runCommand((recorder) => recorder.pauseWalk()),
  };

  return {
    icon: Flag,
    title: finish.title,
    message: `${progress}\n${finish.finalNote}`,
    actions: [
      {
        label: finish.confirm,
        onPress: () => runCommand((recorder) => recorder.finishWalk()),
      },
      ...(walk.state === 'active' ? [pauseAction] : []),
      {
        label: finish.abandon,
        variant: 'plainDanger',
        onPress: () => setStep('confirmAbandon'),
      },
    ],
  };
}

/** Actions are ordered so that the second tap of a double tap ends nothing. */
function createStepDialog(step: FinishStep, context: StepContext): DialogProps {
  const { walk, translation, runCommand, setStep } = context;
  const { common, walk: walkText } = translation.text;
  const { finish } = walkText;
  const onClose = (): void => setStep(null);

  if (step === 'confirmAbandon') {
    return {
      icon: FlagOff,
      isDestructive: true,
      title: finish.abandonTitle,
      message: finish.abandonMessage,
      actions: [
        { label: finish.keepWalk, variant: 'secondary', onPress: onClose },
        {
          label: finish.abandon,
          variant: 'danger',
          onPress: () => runCommand((recorder) => recorder.abandonWalk()),
        },
      ],
      onClose,
    };
  }

  const cancelAction: ButtonProps = {
    label: common.cancel,
    variant: 'plain',
    onPress: onClose,
  };
  const offer = step === 'offer' ? walk.recording?.offer : null;
  if (offer) {
    const prompt = createOfferPrompt(offer, context);
    const ignoreAction: ButtonProps = {
      label: finish.ignoreOffer,
      variant: 'plain',
      onPress: () => setStep('confirmFinish'),
    };
    const actions = [...rankActions(prompt), ignoreAction, cancelAction];
    return { ...prompt, actions, onClose };
  }
  const prompt = createFinishPrompt(context);
  return { ...prompt, actions: [...prompt.actions, cancelAction], onClose };
}

export function useWalkDialog(walk: Walk): WalkDialog {
  const translation = useTranslation();
  const runRecorderCommand = useRecorderCommand();
  const [step, setStep] = useState<FinishStep | null>(null);
  const [postponedGapMs, setPostponedGapMs] = useState<number | null>(null);

  function runCommand(command: RecorderCommand): void {
    setStep(null);
    runRecorderCommand(command);
  }

  function findDialogProps(): DialogProps | null {
    if (walk.recording === null) return null;
    const context = { walk, translation, runCommand, setStep };
    if (step !== null) return createStepDialog(step, context);

    const { gapQuestion } = walk.recording;
    if (gapQuestion === null || gapQuestion.startMs === postponedGapMs) {
      return null;
    }
    const onClose = (): void => setPostponedGapMs(gapQuestion.startMs);
    const prompt = createGapPrompt(gapQuestion, {
      ...context,
      runCommand: (command) => {
        onClose();
        runCommand(command);
      },
    });
    return { ...prompt, actions: rankActions(prompt), onClose };
  }

  return {
    dialogProps: findDialogProps(),
    requestFinish: () => setStep('offer'),
  };
}
