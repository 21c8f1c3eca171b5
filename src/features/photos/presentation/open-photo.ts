import { router } from 'expo-router';

import { paths } from '@/core/navigation/paths';

export function openPhoto(photoId: string): void {
  router.navigate(paths.getPhoto(photoId));
}
