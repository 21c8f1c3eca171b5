import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/react/create-required-context';

import type { PreferenceState } from './preference-store';

const [PreferenceContext, usePreferenceStoreApi] =
  createRequiredContext<StoreApi<PreferenceState>>('PreferenceContext');

export { PreferenceContext };

export function usePreferenceStore<Slice>(
  selector: (state: PreferenceState) => Slice
): Slice {
  return useStore(usePreferenceStoreApi(), selector);
}
