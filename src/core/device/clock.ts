import type { Clock } from '../core-services';

export const clock: Clock = { getTimeMs: () => Date.now() };
