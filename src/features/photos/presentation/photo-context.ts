import { createRequiredContext } from '@/core/react/create-required-context';

import type { PhotoDependencies } from '../photo-dependencies';

export const [PhotoContext, usePhotoDependencies] =
  createRequiredContext<PhotoDependencies>('PhotoContext');
