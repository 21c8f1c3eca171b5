import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../core-services';

export const idGenerator: IdGenerator = { createId: () => randomUUID() };
