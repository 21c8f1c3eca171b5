import type { ComponentType, Ref } from 'react';

import { createRequiredContext } from '@/core/react/create-required-context';

export interface CapturedImage {
  /** A temporary JPEG, upright. */
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

export interface ViewfinderHandle {
  captureImage(): Promise<CapturedImage>;
}

/** A viewfinder fills its parent. It captures only after `onReady`. */
export interface ViewfinderProps {
  readonly ref: Ref<ViewfinderHandle>;
  readonly facing: 'back' | 'front';
  readonly flash: 'off' | 'auto' | 'on';
  readonly onReady: () => void;
  readonly onError: (cause: unknown) => void;
}

export const [ViewfinderContext, useViewfinderComponent] =
  createRequiredContext<{
    readonly Viewfinder: ComponentType<ViewfinderProps>;
  }>('ViewfinderContext');
