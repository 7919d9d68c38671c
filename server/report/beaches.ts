import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {z} from 'zod';
import type {Coordinates} from '../../models/location';
import {readJsonFile} from '../operations/read-json-file';

const positionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(
    ([longitude, latitude]) =>
      Math.abs(longitude) <= 180 && Math.abs(latitude) <= 90,
    'must be [longitude, latitude] in WGS 84 degrees',
  );

const polygonSchema = z
  .array(
    z
      .array(positionSchema)
      .min(4)
      .refine(
        ring => String(ring[0]) === String(ring.at(-1)),
        'must end at its first position',
      ),
  )
  .min(1);

/** A conversion from KML or a shapefile gives `Name` or `NAME`. */
const propertiesSchema = z
  .record(z.string(), z.unknown())
  .transform(properties => ({
    name: properties.name ?? properties.Name ?? properties.NAME,
  }))
  .pipe(z.object({name: z.string().trim().normalize().min(1)}));

const beachSchema = z.object({
  properties: propertiesSchema,
  geometry: z.discriminatedUnion(
    'type',
    [
      z.object({type: z.literal('Polygon'), coordinates: polygonSchema}),
      z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(polygonSchema),
      }),
    ],
    'must be a Polygon or a MultiPolygon',
  ),
});

const beachCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(beachSchema).min(1),
});

export type Beach = z.infer<typeof beachSchema>;

export function readBeaches(filePath: string): Beach[] {
  return readJsonFile(filePath, beachCollectionSchema).features;
}

/** Where polygons overlap, the first in the file wins. */
export function findBeachName(
  beaches: Beach[],
  {latitude, longitude}: Coordinates,
): string | undefined {
  return beaches.find(({geometry}) =>
    booleanPointInPolygon([longitude, latitude], geometry),
  )?.properties.name;
}
