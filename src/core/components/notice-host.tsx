import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../i18n/translation-context';
import { useNoticeStore } from '../react/core-context';
import { createRequiredContext } from '../react/create-required-context';
import { useContentInsets } from '../react/use-content-insets';
import { spacing } from '../theme/tokens';
import { Banner } from './banner';

const NOTICE_TIMEOUT_MS = 4000;

const [OverlayCountContext, useSetOverlayCount] = createRequiredContext<
  (update: (overlayCount: number) => number) => void
>('OverlayCountContext');

/** A failure stays until it is dismissed. */
function NoticeBanner(): ReactNode {
  const { text } = useTranslation();
  const insets = useContentInsets();
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  useEffect(() => {
    if (notice === null || notice.kind === 'failure') return undefined;
    const timer = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  if (notice === null) return null;
  return (
    <View style={[styles.host, { top: insets.top }]}>
      {notice.kind === 'failure' ? (
        <Banner
          icon={TriangleAlert}
          iconColor="danger"
          title={text.failures[notice.failure.code]}
          onDismiss={dismissNotice}
        />
      ) : (
        <Banner
          icon={notice.kind === 'hint' ? Info : CircleCheck}
          title={notice.message}
          onDismiss={dismissNotice}
        />
      )}
    </View>
  );
}

/** Shows the one in-app notice above `children`, unless an overlay shows it. */
export function NoticeHost({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      {children}
      {overlayCount === 0 && <NoticeBanner />}
    </OverlayCountContext>
  );
}

/** Shows the notice instead of `NoticeHost` while it is mounted. */
export function OverlayNoticeHost(): ReactNode {
  const setOverlayCount = useSetOverlayCount();

  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <NoticeBanner />;
}

const styles = StyleSheet.create({
  host: { left: spacing.large, position: 'absolute', right: spacing.large },
});
