import BatteryFull from 'lucide-react-native/icons/battery-full';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/core/components/icon';
import { createThemedStyles } from '@/core/theme/create-themed-styles';
import { borderWidths, radii, spacing } from '@/core/theme/tokens';

import type { Simulator } from '../simulator/create-simulator';
import { ClockText } from '../simulator/panel/clock-text';
import { formatTime } from '../simulator/panel/formatters';
import { APP_FRAME_NAME } from './preview-window';

const SCREEN_WIDTH = 390;
const STATUS_BAR_HEIGHT = 36;
const PATH_POLL_INTERVAL_MS = 200;

/** An iframe gives the app a phone-sized window, which `Modal` also fills. */
export function PhoneFrame({
  simulator,
}: {
  readonly simulator: Simulator | undefined;
}): ReactNode {
  const styles = useStyles();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.href);

  // The address bar follows the app, so that a reload keeps the screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const url = frameRef.current?.contentWindow?.location.href;
      if (url?.startsWith(window.origin) && url !== window.location.href) {
        window.history.replaceState(null, '', url);
      }
    }, PATH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.bezel}>
      <View style={styles.statusBar}>
        <Icon icon={BatteryFull} color="white" />
        {simulator && (
          <ClockText
            simulator={simulator}
            format={formatTime}
            variant="bodyMediumStrong"
            color="white"
          />
        )}
      </View>
      <View style={styles.screen}>
        <iframe
          ref={frameRef}
          name={APP_FRAME_NAME}
          src={initialUrl}
          title="Ekiwa"
          style={{ border: 0, flex: 1 }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bezel: {
    backgroundColor: colors.black,
    borderColor: colors.progressTrack,
    borderRadius: radii.sheet + spacing.small,
    borderWidth: borderWidths.thin,
    boxShadow: shadows.panel,
    padding: spacing.small,
    paddingTop: 0,
  },
  statusBar: {
    alignItems: 'center',
    flexDirection: 'row-reverse',
    height: STATUS_BAR_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxLarge,
  },
  screen: {
    borderRadius: radii.sheet,
    flex: 1,
    overflow: 'hidden',
    width: SCREEN_WIDTH,
  },
}));
