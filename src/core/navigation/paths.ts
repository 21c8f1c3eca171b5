/** The path of each route in src/app. */
export const paths = {
  startSetup: '/start',
  walkMap: '/walk',
  camera: '/camera',
  stampBook: '/stamps',
  stampCollection: '/collection',
  settings: '/settings',
  about: '/about',
  getResult: (walkId: string): string => `/walks/${walkId}`,
  getResultMap: (walkId: string): string => `/walks/${walkId}/map`,
  getShare: (walkId: string): string => `/walks/${walkId}/share`,
  getPhoto: (photoId: string): string => `/photos/${photoId}`,
} as const;
