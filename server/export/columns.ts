import type {ExcavationSuccess} from '../../models/excavation';
import {
  type DetailValue,
  type FieldDescriptor,
  getFields,
  OBSERVATION_TYPES,
  type ObservationType,
} from '../../models/fields';
import type {CsvValue} from './csv-format';
import type {ExportedObservation} from './observation-snapshot';
import {getTaxon} from './taxa';

/** Separates the values of a list in one cell. No spreadsheet splits columns at it. */
export const LIST_SEPARATOR = '|';

interface ExportedField extends Pick<FieldDescriptor, 'name' | 'kind'> {
  unit?: string;
}

const SUCCESS_FIELDS: (ExportedField & {name: keyof ExcavationSuccess})[] = [
  {name: 'hatchingSuccessPct', kind: 'decimal', unit: '%'},
  {name: 'emergenceSuccessPct', kind: 'decimal', unit: '%'},
];

/** Lists a type's fields in `FIELDS_BY_TYPE`, then those that the server derives. */
export function listExportedFields(type: ObservationType): ExportedField[] {
  return [...getFields(type), ...(type === 'excavation' ? SUCCESS_FIELDS : [])];
}

export function formatPhotoFileName(
  observationId: string,
  sortIndex: number,
): string {
  return `${observationId}_${sortIndex + 1}.jpg`;
}

const DETAIL_COLUMN_NAMES = new Set(
  OBSERVATION_TYPES.flatMap(listExportedFields).map(field => field.name),
);

const COLUMN_GETTERS: Record<
  string,
  (observation: ExportedObservation) => CsvValue
> = {
  id: ({id}) => id,
  type: ({type}) => type,
  speciesCode: ({speciesCode}) => speciesCode,
  scientificName: ({speciesCode}) => getTaxon(speciesCode).scientificName,
  observedAt: ({observedAt}) => observedAt,
  dateSource: ({dateSource}) => dateSource,
  regionCode: ({regionCode}) => regionCode,
  locAccuracyM: ({locAccuracyM}) => locAccuracyM,
  locEncrypted: ({locEncrypted}) => locEncrypted,
  updatedAt: ({updatedAt}) => updatedAt,
  nestId: ({nestId}) => nestId,
  photos: ({id, photoIndexes}) =>
    photoIndexes
      .map(sortIndex => formatPhotoFileName(id, sortIndex))
      .sort()
      .join(LIST_SEPARATOR),
  notes: ({notes}) => notes,
};

/** The header, which is the same whatever the filter and the data. */
export const COLUMN_NAMES = [
  ...Object.keys(COLUMN_GETTERS),
  ...DETAIL_COLUMN_NAMES,
];

const COMMON_GETTERS = Object.values(COLUMN_GETTERS);
const COLUMN_INDEXES = new Map(
  COLUMN_NAMES.map((name, index) => [name, index]),
);

export function buildCsvRow(observation: ExportedObservation): CsvValue[] {
  const row = new Array<CsvValue>(COLUMN_NAMES.length).fill(null);
  COMMON_GETTERS.forEach((getValue, index) => {
    row[index] = getValue(observation);
  });
  for (const [name, value] of Object.entries<DetailValue>(
    observation.details,
  )) {
    const index = COLUMN_INDEXES.get(name);
    if (index !== undefined) {
      row[index] = Array.isArray(value) ? value.join(LIST_SEPARATOR) : value;
    }
  }
  return row;
}
