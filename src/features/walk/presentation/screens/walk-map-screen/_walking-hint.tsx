import Hand from 'lucide-react-native/icons/hand';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { FadeIn } from '@/core/components/fade-in';
import { useTranslation } from '@/core/i18n/translation-context';
import { useCore } from '@/core/react/core-context';
import { useAnnouncement } from '@/core/react/use-announcement';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { radii, spacing } from '@/core/theme/tokens';

import { isWalkerMoving } from '../../../domain/recording-health';
import { IconLabel } from '../../icon-label';
import { useWalkDependencies } from '../../walk-context';
import { selectCurrentWalk } from '../../walk-store';

const HINT_TIMEOUT_MS = 4000;

interface WalkingHintState {
  readonly isHintVisible: boolean;
  /** Its identity is stable. */
  readonly reportMapTouch: () => void;
}

export function useWalkingHint(): WalkingHintState {
  const { clock } = useCore();
  const { walkStore } = useWalkDependencies();
  const [isHintVisible, setIsHintVisible] = useState(false);

  useEffect(() => {
    if (!isHintVisible) return undefined;
    const timer = setTimeout(() => setIsHintVisible(false), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isHintVisible]);

  const reportMapTouch = useCallback(() => {
    const walk = selectCurrentWalk(walkStore.getState());
    if (walk?.state === 'active' && isWalkerMoving(walk, clock.getTimeMs())) {
      setIsHintVisible(true);
    }
  }, [clock, walkStore]);

  return { isHintVisible, reportMapTouch };
}

export function WalkingHint(): ReactNode {
  const styles = useStyles();
  const { walkingHint } = useTranslation().text.walk.map;
  useAnnouncement(walkingHint);

  return (
    <FadeIn style={styles.hint}>
      <IconLabel
        icon={Hand}
        label={walkingHint}
        color="surface"
        variant="bodyMediumStrong"
      />
    </FadeIn>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  hint: {
    alignSelf: 'center',
    backgroundColor: colors.textPrimary,
    borderRadius: radii.panel,
    boxShadow: shadows.panel,
    marginHorizontal: spacing.large,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
}));
