import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/core/components/dialog';
import { useIsForeground } from '@/core/react/core-context';

import {
  hasUnshownArrivals,
  type WalkSnapshot,
} from '../../../data/walk-snapshot';
import { NewArrivals } from './_new-arrivals';
import type { DialogProps } from './_use-walk-dialog';

/** iOS cannot present a modal while the previous one is being dismissed. */
const DISMISSAL_MS = 300;
/** In order of priority. An open overlay is never displaced. */
const OVERLAY_KINDS = ['arrivals', 'dialog', 'photoChooser'] as const;

type OverlayPhase = (typeof OVERLAY_KINDS)[number] | 'idle' | 'dismissing';

interface WalkOverlaysProps {
  readonly snapshot: WalkSnapshot;
  readonly dialogProps: DialogProps | null;
  readonly photoChooser: ReactNode;
}

/** Shows one overlay at a time, and only while the walker can see the screen. */
export function WalkOverlays({
  snapshot,
  dialogProps,
  photoChooser,
}: WalkOverlaysProps): ReactNode {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [phase, setPhase] = useState<OverlayPhase>('idle');

  const overlays = {
    arrivals: hasUnshownArrivals(snapshot.walk) ? (
      <NewArrivals snapshot={snapshot} />
    ) : null,
    dialog: dialogProps && <Dialog {...dialogProps} />,
    photoChooser,
  };
  const requestedKinds = OVERLAY_KINDS.filter(
    (kind) => isFocused && isForeground && overlays[kind] !== null
  );

  useEffect(() => {
    if (phase !== 'dismissing') return undefined;
    const timer = setTimeout(() => setPhase('idle'), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  if (phase === 'dismissing') {
    // Absorbs the second tap of a double tap, which would land on Pause.
    return <View style={StyleSheet.absoluteFill} />;
  }
  if (phase === 'idle') {
    if (requestedKinds[0] !== undefined) setPhase(requestedKinds[0]);
    return null;
  }
  if (!requestedKinds.includes(phase)) setPhase('dismissing');
  return overlays[phase];
}
