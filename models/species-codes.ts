export const KNOWN_SPECIES_CODES = [
  'Cm',
  'Cc',
  'Ei',
  'Lo',
  'Lk',
  'Dc',
  'Nd',
] as const;
export const SPECIES_CODES = [...KNOWN_SPECIES_CODES, 'unknown'] as const;

export type KnownSpeciesCode = (typeof KNOWN_SPECIES_CODES)[number];
export type SpeciesCode = (typeof SPECIES_CODES)[number];

/** Shared by the app's English text and the server's report. */
export const ENGLISH_SPECIES_NAMES: Record<KnownSpeciesCode, string> = {
  Cm: 'Green turtle',
  Cc: 'Loggerhead',
  Ei: 'Hawksbill',
  Lo: 'Olive ridley',
  Lk: 'Kemp’s ridley',
  Dc: 'Leatherback',
  Nd: 'Flatback',
};
