import { useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { OverlayNoticeHost } from './notice-host';
import { Overlay } from './overlay';

/**
 * An `Overlay` that belongs to a route. A native modal covers all routes and
 * the root notice, so this one hides with its route and shows the notice itself.
 */
export function ScreenOverlay({
  children,
  ...overlayProps
}: ComponentProps<typeof Overlay>): ReactNode {
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <Overlay {...overlayProps}>
      {children}
      <OverlayNoticeHost />
    </Overlay>
  );
}
