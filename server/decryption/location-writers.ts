import {formatCsvHeader, formatCsvRows} from '../export/csv-format';
import type {CsvRow} from '../export/csv-reader';
import type {DecryptedRow} from './decrypt-rows';

export type LocationFormat = 'csv' | 'geojson';

type RowBatches = AsyncIterable<DecryptedRow<CsvRow>[]>;

export const POSITION_COLUMN_NAMES = ['latitude', 'longitude'] as const;

async function* generateCsv(
  columnNames: string[],
  batches: RowBatches,
): AsyncGenerator<string> {
  yield formatCsvHeader([...columnNames, ...POSITION_COLUMN_NAMES]);
  for await (const batch of batches) {
    yield formatCsvRows(
      batch.map(({row, position}) => [
        ...row.cells,
        ...POSITION_COLUMN_NAMES.map(name => position?.[name] ?? null),
      ]),
    );
  }
}

/** A row without a position is a feature whose geometry is null. */
async function* generateGeoJson(
  columnNames: string[],
  batches: RowBatches,
): AsyncGenerator<string> {
  const propertyNames = columnNames.map((name, index) =>
    name && columnNames.indexOf(name) === index
      ? name
      : `${name || 'column'}_${index + 1}`,
  );
  let featureCount = 0;
  const formatFeature = ({row, position}: DecryptedRow<CsvRow>): string =>
    (featureCount++ === 0 ? '\n' : ',\n') +
    JSON.stringify({
      type: 'Feature',
      geometry: position
        ? {type: 'Point', coordinates: [position.longitude, position.latitude]}
        : null,
      properties: Object.fromEntries(
        propertyNames.map((name, index) => [name, row.cells[index]]),
      ),
    });

  yield '{"type":"FeatureCollection","features":[';
  for await (const batch of batches) {
    yield batch.map(formatFeature).join('');
  }
  yield '\n]}\n';
}

export const LOCATION_WRITERS = {csv: generateCsv, geojson: generateGeoJson};
