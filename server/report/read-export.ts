import {z} from 'zod';
import {createTypedSchema} from '../../models/field-schemas';
import {
  type DetailValue,
  type FieldDescriptor,
  getFields,
  OBSERVATION_TYPES,
} from '../../models/fields';
import {parseNumber} from '../../models/numbers';
import {idSchema, observationContentShape} from '../../models/observation';
import type {ObservationSummary} from '../../models/observation-summary';
import {regionCodeSchema} from '../../models/region';
import {SPECIES_CODES} from '../../models/species-codes';
import type {EncryptedRow} from '../decryption/decrypt-rows';
import {LIST_SEPARATOR} from '../export/columns';
import {type CsvRow, type CsvTable, readCsvTable} from '../export/csv-reader';
import {findChoice} from '../operations/find-choice';
import {OperatorError} from '../operator-error';

export type ReportObservation = ObservationSummary &
  EncryptedRow & {regionCode: string};

const commonShape = {
  id: idSchema,
  speciesCode: observationContentShape.speciesCode,
  observedAt: observationContentShape.observedAt,
  nestId: observationContentShape.nestId,
  regionCode: regionCodeSchema,
};

const rowSchema = createTypedSchema(commonShape, {
  createObjectSchema: z.object,
});

/** A spreadsheet saves booleans in the language of its locale. */
const booleanSchema = z.stringbool({
  truthy: ['true', 'vrai', 'verdadero', 'yes', '1'],
  falsy: ['false', 'faux', 'falso', 'no', '0'],
});

/** Optional fields too: without `depredatedEggs`, for one, success would be overstated. */
const REQUIRED_COLUMN_NAMES = [
  'type',
  ...Object.keys(commonShape),
  ...OBSERVATION_TYPES.flatMap(getFields).map(field => field.name),
];

/** In V8 a substring retains its source, which for a cell is a chunk of the file. */
function detachCell(text: string): string {
  return Buffer.from(text).toString();
}

/** Returns unparsable text unchanged, for the schema to refuse. */
function parseDetailCell(field: FieldDescriptor, text: string): DetailValue {
  switch (field.kind) {
    case 'choice':
      return findChoice(field.options, text) ?? text;
    case 'multipleChoice':
      return text
        .split(LIST_SEPARATOR)
        .map(option => findChoice(field.options, option) ?? option);
    case 'decimal':
    case 'integer': {
      // `1.125` is ambiguous when typed, but an export has no group separator.
      if (/^\d+(?:\.\d+)?$/.test(text)) {
        return Number(text);
      }
      const result = parseNumber(text, field);
      return result.success ? result.data : text;
    }
    case 'boolean':
      return booleanSchema.safeParse(text).data ?? text;
    case 'date':
    case 'text':
      return text;
  }
}

function parseObservation(
  table: CsvTable,
  row: CsvRow,
  inputPath: string,
  requiresCiphertext: boolean,
): ReportObservation {
  const getCell = (columnName: string): string =>
    detachCell(table.getCell(row, columnName));
  const type = findChoice(OBSERVATION_TYPES, getCell('type'));
  const filledFields = (type ? getFields(type) : []).filter(({name}) =>
    table.getCell(row, name),
  );
  const result = rowSchema.safeParse({
    id: getCell('id'),
    type,
    speciesCode: findChoice(SPECIES_CODES, getCell('speciesCode')),
    observedAt: getCell('observedAt').toUpperCase(),
    nestId: getCell('nestId') || null,
    regionCode: getCell('regionCode').toUpperCase(),
    details: Object.fromEntries(
      filledFields.map(field => [
        field.name,
        parseDetailCell(field, getCell(field.name)),
      ]),
    ),
  });
  if (!result.success) {
    const causes = result.error.issues.map(({path, message}) => {
      const columnName = String(path[path[0] === 'details' ? 1 : 0]);
      return `${columnName} is ${JSON.stringify(getCell(columnName))} (${message})`;
    });
    throw new OperatorError(
      `Row ${row.rowNumber} of "${inputPath}" is invalid: ${causes.join('; ')}`,
    );
  }
  return Object.assign(result.data, {
    rowNumber: row.rowNumber,
    locEncrypted: requiresCiphertext ? getCell('locEncrypted') : '',
  });
}

/** Throws for an invalid or repeated row, since skipping or counting it would skew totals. */
export function readExport(
  inputPath: string,
  {requiresCiphertext}: {requiresCiphertext: boolean},
): Promise<ReportObservation[]> {
  const requiredColumnNames = requiresCiphertext
    ? [...REQUIRED_COLUMN_NAMES, 'locEncrypted']
    : REQUIRED_COLUMN_NAMES;
  return readCsvTable(
    {inputPath, requiredColumnNames, progressLabel: 'Reading observations'},
    async table => {
      const observationsById = new Map<string, ReportObservation>();
      for await (const rows of table.rowBatches) {
        for (const row of rows) {
          const observation = parseObservation(
            table,
            row,
            inputPath,
            requiresCiphertext,
          );
          const duplicate = observationsById.get(observation.id);
          if (duplicate) {
            throw new OperatorError(
              `Rows ${duplicate.rowNumber} and ${row.rowNumber} of "${inputPath}" have the same id ${observation.id}`,
            );
          }
          observationsById.set(observation.id, observation);
        }
      }
      return [...observationsById.values()];
    },
  );
}
