import {z} from 'zod';

export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});

/** A WGS 84 position in decimal degrees. */
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A position with the radius of its uncertainty, null when unknown. */
export interface MeasuredLocation {
  coordinates: Coordinates;
  accuracyM: number | null;
}

/** The JSON document that `locEncrypted` encrypts. `id` is the observation's. */
export const locationPlaintextSchema = z.object({
  version: z.literal(1),
  id: z.string(),
  ...coordinatesSchema.shape,
});

export type LocationPlaintext = z.infer<typeof locationPlaintextSchema>;

/** One RSA-OAEP block of 3072 bits in base64. */
export const locationCiphertextSchema = z
  .string()
  .regex(/^[A-Za-z0-9+/]{512}$/, 'must be 512 base64 characters');
