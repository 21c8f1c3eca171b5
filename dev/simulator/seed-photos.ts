import { Asset } from 'expo-asset';

import { listTrackPoints } from '@/features/walk/data/track-point-table';

import { getSamplePhoto } from '../sample-photos/sample-photos';
import { unwrapResult } from '../tracks/unwrap-result';
import type { SimulatorContext } from './simulator-context';

/** In the order of the sample photos. */
const CAPTIONS = [
  {
    comment: 'The monorail slid right over the cherry trees. Worth the wait.',
    song: { title: 'Morning Local', artist: 'Aoi Terrace' },
  },
  { comment: 'Lanterns still lit under the arches.', song: null },
  { comment: '', song: null },
  { comment: 'Water break by the pond.', song: null },
  {
    comment: '路地の提灯がきれい。焼き鳥のいい匂い 🏮',
    song: { title: '夕暮れの外回り', artist: 'Aoi Terrace' },
  },
];

/** Saves `photoCount` sample photos at even intervals along a walk's track. */
export async function seedPhotos(
  { dependencies: { core, photos } }: SimulatorContext,
  walkId: string,
  photoCount: number
): Promise<void> {
  const points = await unwrapResult(
    core.database.read((connection) => listTrackPoints(connection, walkId))
  );
  for (let index = 0; index < photoCount; index++) {
    const fraction = (index + 1) / (photoCount + 1);
    const point = points[Math.floor(points.length * fraction)];
    if (point === undefined) return;

    const { asset, width, height } = getSamplePhoto(index);
    const caption = CAPTIONS[index % CAPTIONS.length];
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    await unwrapResult(
      photos
        .createDraft({
          walkId,
          uri: localUri ?? uri,
          width,
          height,
          takenAtMs: point.timeMs,
          position: { lat: point.lat, lon: point.lon },
          song: caption?.song ?? null,
        })
        .andThen((draft) => photos.savePhoto(draft, caption?.comment ?? ''))
    );
  }
  await unwrapResult(photos.deleteDrafts());
}
