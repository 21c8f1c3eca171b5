import * as v from 'valibot';

import type { Coordinates } from '@/core/geo/coordinates';

export const ENTRANCE_RAILWAY_TAGS = [
  'train_station_entrance',
  'subway_entrance',
];
const RESTRICTED_ACCESS_TAGS = ['no', 'private'];
const RESTRICTED_ENTRANCE_TAGS = ['emergency', 'service'];

const nodeSchema = v.object({
  type: v.literal('node'),
  id: v.number(),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  tags: v.optional(v.record(v.string(), v.string()), {}),
});

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    remark: v.optional(v.string()),
    elements: v.array(
      v.variant('type', [
        nodeSchema,
        v.object({ type: v.picklist(['way', 'relation', 'area']) }),
      ])
    ),
  })
);

export interface Entrance extends Coordinates {
  readonly nodeId: number;
}

function isPublicEntrance({ tags }: v.InferOutput<typeof nodeSchema>): boolean {
  return (
    ENTRANCE_RAILWAY_TAGS.includes(tags.railway ?? '') &&
    !RESTRICTED_ACCESS_TAGS.includes(tags.access ?? '') &&
    !RESTRICTED_ENTRANCE_TAGS.includes(tags.entrance ?? '')
  );
}

/** Returns the public entrances of an Overpass JSON response, by node ID. */
export function parseEntrances(responseText: string): Entrance[] {
  const result = v.safeParse(responseSchema, responseText, {
    abortEarly: true,
  });
  if (!result.success) {
    throw new Error(
      `Invalid Overpass response:\n${v.summarize(result.issues)}`
    );
  }

  // Overpass reports a timeout as status 200 with a remark and partial data.
  const { remark, elements } = result.output;
  if (remark !== undefined) {
    throw new Error(`Incomplete Overpass response: ${remark}`);
  }

  return elements
    .filter((element) => element.type === 'node')
    .filter(isPublicEntrance)
    .map(({ id, lat, lon }) => ({ nodeId: id, lat, lon }))
    .sort((first, second) => first.nodeId - second.nodeId);
}
