export const OBSERVATION_TYPES = [
  'live',
  'track',
  'nest',
  'excavation',
  'emergence',
  'predator',
] as const;

export type ObservationType = (typeof OBSERVATION_TYPES)[number];

/** One of `options`. Null is valid unless `isRequired` is set. */
export interface ChoiceField {
  kind: 'choice';
  name: string;
  options: readonly [string, ...string[]];
  isRequired?: true;
  /** The option that a new form preselects. */
  initialOption?: string;
}

/** Any subset of `options`. */
export interface MultipleChoiceField {
  kind: 'multipleChoice';
  name: string;
  options: readonly [string, ...string[]];
}

/** A number from `min` to `max`. Null is valid unless `isRequired` is set. */
export interface NumberField {
  kind: 'decimal' | 'integer';
  name: string;
  min: number;
  max: number;
  unit?: 'cm' | 'm' | 'days';
  isRequired?: true;
}

/** Free text or null. */
export interface TextField {
  kind: 'text';
  name: string;
  maxLength: number;
}

export interface BooleanField {
  kind: 'boolean';
  name: string;
}

/** A calendar date (`YYYY-MM-DD`), or null when unknown. */
export interface DateField {
  kind: 'date';
  name: string;
}

export type FieldDescriptor =
  | ChoiceField
  | MultipleChoiceField
  | NumberField
  | TextField
  | BooleanField
  | DateField;

const OPTIONAL_COUNT = {kind: 'integer', min: 0, max: 300} as const;
const REQUIRED_COUNT = {...OPTIONAL_COUNT, isRequired: true} as const;

/**
 * The type-specific fields, in display order. This table drives the form, the
 * detail screen, validation on the device and the server, and export columns.
 */
export const FIELDS_BY_TYPE = {
  live: [
    {
      name: 'behaviour',
      kind: 'choice',
      options: [
        'swimming',
        'basking',
        'feeding',
        'nesting',
        'stranded',
        'dead',
        'other',
      ],
      isRequired: true,
    },
    {name: 'ccl_cm', kind: 'decimal', min: 10, max: 200, unit: 'cm'},
    {name: 'sizeClass', kind: 'choice', options: ['small', 'medium', 'large']},
    {name: 'tagId', kind: 'text', maxLength: 200},
    {
      name: 'injuries',
      kind: 'multipleChoice',
      options: [
        'fishing_line',
        'boat_strike',
        'fibropapilloma',
        'missing_flipper',
        'other',
      ],
    },
    {name: 'feedingItem', kind: 'text', maxLength: 200},
  ],
  track: [
    {name: 'widthCm', kind: 'decimal', min: 20, max: 250, unit: 'cm'},
    {
      name: 'pattern',
      kind: 'choice',
      options: ['symmetric', 'asymmetric'],
      isRequired: true,
    },
    {
      name: 'outcome',
      kind: 'choice',
      options: ['nested', 'false_crawl', 'unknown'],
      isRequired: true,
      initialOption: 'unknown',
    },
  ],
  nest: [
    {
      name: 'status',
      kind: 'choice',
      options: ['intact', 'predated', 'washed', 'poached'],
      isRequired: true,
    },
    {name: 'laidOn', kind: 'date'},
    {name: 'marked', kind: 'boolean'},
    {name: 'markerCode', kind: 'text', maxLength: 40},
    {name: 'distanceToSeaM', kind: 'decimal', min: 0, max: 5000, unit: 'm'},
  ],
  excavation: [
    {name: 'hatchedShells', ...REQUIRED_COUNT},
    {name: 'liveInNest', ...REQUIRED_COUNT},
    {name: 'deadInNest', ...REQUIRED_COUNT},
    {name: 'unhatchedNoEmbryo', ...REQUIRED_COUNT},
    {name: 'unhatchedEmbryo', ...REQUIRED_COUNT},
    {name: 'pippedLive', ...REQUIRED_COUNT},
    {name: 'pippedDead', ...REQUIRED_COUNT},
    {name: 'depredatedEggs', ...OPTIONAL_COUNT},
    {name: 'incubationDays', ...OPTIONAL_COUNT, unit: 'days'},
  ],
  emergence: [
    {name: 'countToSea', ...OPTIONAL_COUNT},
    {name: 'disoriented', ...OPTIONAL_COUNT},
    {name: 'lightPollution', kind: 'boolean'},
  ],
  predator: [
    {
      name: 'predator',
      kind: 'choice',
      options: ['dog', 'crab', 'bird', 'pig', 'rat', 'human', 'other'],
      isRequired: true,
    },
    {
      name: 'evidence',
      kind: 'choice',
      options: ['seen', 'tracks', 'dug_nest'],
      isRequired: true,
    },
  ],
} as const satisfies Record<ObservationType, readonly FieldDescriptor[]>;

type FieldOfType<Type extends ObservationType> =
  (typeof FIELDS_BY_TYPE)[Type][number];

type NullableUnlessRequired<Field, Value> = Field extends {isRequired: true}
  ? Value
  : Value | null;

type FieldValue<Field extends FieldDescriptor> = Field extends ChoiceField
  ? NullableUnlessRequired<Field, Field['options'][number]>
  : Field extends MultipleChoiceField
    ? Field['options'][number][]
    : Field extends NumberField
      ? NullableUnlessRequired<Field, number>
      : Field extends BooleanField
        ? boolean
        : string | null;

/** The `details` object of one observation type. */
export type Details<Type extends ObservationType> = {
  [Field in FieldOfType<Type> as Field['name']]: FieldValue<Field>;
};

/** `type` and `details` as a union discriminated by `type`. */
export type TypedDetails = {
  [Type in ObservationType]: {type: Type; details: Details<Type>};
}[ObservationType];

export type DetailValue = string | number | boolean | string[] | null;

export function getFields(type: ObservationType): readonly FieldDescriptor[] {
  return FIELDS_BY_TYPE[type];
}

/** Reads a field by descriptor, for code that handles every type alike. */
export function getDetailValue(
  details: Readonly<Record<string, DetailValue>>,
  field: FieldDescriptor,
): DetailValue {
  return details[field.name] ?? null;
}
