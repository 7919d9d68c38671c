import {z} from 'zod';

/** The licences that GBIF and OBIS accept, by SPDX id. */
const LICENSE_IDS = ['CC0-1.0', 'CC-BY-4.0', 'CC-BY-NC-4.0'] as const;

export const LICENSES: Record<
  (typeof LICENSE_IDS)[number],
  {name: string; url: string}
> = {
  'CC0-1.0': {
    name: 'Public Domain (CC0 1.0)',
    url: 'http://creativecommons.org/publicdomain/zero/1.0/legalcode',
  },
  'CC-BY-4.0': {
    name: 'Creative Commons Attribution (CC-BY) 4.0 License',
    url: 'http://creativecommons.org/licenses/by/4.0/legalcode',
  },
  'CC-BY-NC-4.0': {
    name: 'Creative Commons Attribution Non Commercial (CC-BY-NC) 4.0 License',
    url: 'http://creativecommons.org/licenses/by-nc/4.0/legalcode',
  },
};

const xmlTextSchema = z
  .string()
  .trim()
  .min(1, 'must not be empty')
  .regex(
    /^[\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]*$/u,
    'must not contain control characters',
  );

/** The content of `--metadata-file`. */
export const datasetMetadataSchema = z.object({
  title: xmlTextSchema,
  abstract: xmlTextSchema,
  organization: xmlTextSchema,
  contactEmail: z.string().trim().pipe(z.email()),
  license: z.string().trim().toUpperCase().pipe(z.enum(LICENSE_IDS)),
});

export type DatasetMetadata = z.infer<typeof datasetMetadataSchema>;
