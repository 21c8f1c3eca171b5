import { createRequiredContext } from '@/core/react/create-required-context';

import type { HistoryDependencies } from '../history-dependencies';

export const [HistoryContext, useHistoryDependencies] =
  createRequiredContext<HistoryDependencies>('HistoryContext');
