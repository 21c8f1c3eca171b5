export interface Song {
  readonly title: string;
  readonly artist: string | null;
}

export interface NowPlaying {
  /** Resolves to null when access is not granted or nothing is playing. */
  get(): Promise<Song | null>;
}

export interface ImageResizer {
  /** Resolves to the URI of a temporary JPEG with the same aspect ratio. */
  resizeImage(sourceUri: string, targetWidth: number): Promise<string>;
}

export interface PhotoLibrary {
  /** Requires the `photoLibrary` permission. */
  addPhoto(uri: string): Promise<void>;
}

export interface PhotoServices {
  readonly imageResizer: ImageResizer;
  readonly nowPlaying: NowPlaying;
  readonly photoLibrary: PhotoLibrary;
}
