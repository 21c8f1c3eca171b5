import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/core/errors/failure';

export type Notice =
  | { readonly kind: 'failure'; readonly failure: Failure }
  | { readonly kind: 'confirmation' | 'hint'; readonly message: string };

export interface NoticeState {
  readonly notice: Notice | null;
  readonly showFailure: (failure: Failure) => void;
  readonly showConfirmation: (message: string) => void;
  readonly showHint: (message: string) => void;
  readonly dismissNotice: () => void;
}

/** Holds the one in-app notice. A new notice replaces the previous one. */
export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>()((set) => ({
    notice: null,
    showFailure: (failure) => set({ notice: { kind: 'failure', failure } }),
    showConfirmation: (message) =>
      set({ notice: { kind: 'confirmation', message } }),
    showHint: (message) => set({ notice: { kind: 'hint', message } }),
    dismissNotice: () => set({ notice: null }),
  }));
}
